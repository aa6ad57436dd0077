import { Directory, File, Paths } from 'expo-file-system';

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
}

/** Moves `source` into the cache directory `directoryName`, as the only file in it. */
export async function replaceCachedFile(
  directoryName: string,
  fileName: string,
  source: File
): Promise<File> {
  deleteCacheDirectory(directoryName);
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const destination = new File(directory, fileName);
  await source.move(destination);
  return destination;
}
