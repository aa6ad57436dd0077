import type { PickedDirectory } from './documents';

/** Resolves to true only if the new file reads back as `text`. It never rejects. */
export async function writeVerifiedFile(
  directory: PickedDirectory,
  fileName: string,
  text: string
): Promise<boolean> {
  try {
    const file = await directory.writeTextFile(fileName, text);
    return (await file.readText()) === text;
  } catch {
    return false;
  }
}
