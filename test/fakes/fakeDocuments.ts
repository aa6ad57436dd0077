import type { Documents, PickedDirectory, PickedFile } from '@services/documents';

export interface FakeDocuments extends Documents {
  /** What `pickFile` resolves to. `null` is a cancelled picker. */
  fileToPick: PickedFile | null;
  /** What `pickDirectory` resolves to. The default writes to `writtenFiles`. */
  directoryToPick: PickedDirectory | null;
  writtenFiles: { fileName: string; text: string }[];
  temporaryFileCount: number;
}

export function createFakeFile(text: string): PickedFile {
  return { byteCount: new TextEncoder().encode(text).byteLength, readText: async () => text };
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    fileToPick: null,
    directoryToPick: {
      async writeTextFile(fileName, text) {
        documents.writtenFiles.push({ fileName, text });
        return createFakeFile(text);
      },
    },
    writtenFiles: [],
    temporaryFileCount: 0,
    async pickFile() {
      if (documents.fileToPick) {
        documents.temporaryFileCount += 1;
      }
      return documents.fileToPick;
    },
    pickDirectory: async () => documents.directoryToPick,
    async deleteTemporaryFiles() {
      documents.temporaryFileCount = 0;
    },
  };
  return documents;
}
