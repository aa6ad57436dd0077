export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface PickedDirectory {
  /** Creates a new JSON file without overwriting one, and returns it for reading back. */
  writeTextFile(fileName: string, text: string): Promise<PickedFile>;
}

/** The system's file pickers. Each method resolves to `null` when the user cancels. */
export interface Documents {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Deletes the copies that the file picker made in the app's temporary directories. */
  deleteTemporaryFiles(): Promise<void>;
}
