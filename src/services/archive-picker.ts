export interface PickedArchive {
  name: string;
  /** In bytes, or null when the file's provider does not report it. */
  size: number | null;
  /** Copies the file to `path` in the `FileStore`. */
  copyToStore(path: string): Promise<void>;
  /** Deletes the picker's own copy, if it made one. */
  release(): void;
}

export interface ArchivePicker {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickArchive(): Promise<PickedArchive | null>;
}
