import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Documents, PickedDirectory, PickedFile } from '../documents';
import { deleteCacheDirectory, replaceCachedFile } from './cacheDirectory';

const CACHE_DIRECTORY_NAME = 'picked-files';
const CANCELLATION_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED', // iOS
  'ERR_PICKER_CANCELLED', // Android
];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

function toPickedFile(file: File): PickedFile {
  return { byteCount: file.size, readText: () => file.text() };
}

/** Numbers `fileName` as in `backup-2.json` until `directory` has no file of that name. */
function findUnusedFileName(directory: Directory, fileName: string): string {
  let candidate = fileName;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    async writeTextFile(fileName, text) {
      // Android's directory is a content:// URI: it has no child paths, and its provider numbers
      // duplicate names itself. On iOS `createFile` throws for a duplicate name.
      const unusedName = Platform.OS === 'ios' ? findUnusedFileName(directory, fileName) : fileName;
      const file = directory.createFile(unusedName, 'application/json');
      await file.write(text);
      return toPickedFile(file);
    },
  };
}

export function createDeviceDocuments(): Documents {
  return {
    async pickFile() {
      // No MIME filter: Android providers often label a JSON file as binary or plain text.
      const { result: file } = await File.pickFileAsync();
      if (!file) {
        return null;
      }
      // iOS returns a copy in a system directory. Android returns the user's own file.
      return toPickedFile(
        Platform.OS === 'ios'
          ? await replaceCachedFile(CACHE_DIRECTORY_NAME, file.name, file)
          : file
      );
    },
    async pickDirectory() {
      try {
        return toPickedDirectory(await Directory.pickDirectoryAsync());
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
    deleteTemporaryFiles: async () => deleteCacheDirectory(CACHE_DIRECTORY_NAME),
  };
}
