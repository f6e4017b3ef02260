export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's private files. Paths are relative, such as `media/<id>.jpg`, because the iOS container
 * moves on update. Writes create parent directories. A write that does not fit rejects with code
 * `diskFull`, and reading a path that does not exist rejects with code `fileMissing`.
 */
export interface FileStore {
  /** Returns a URI for image views, players and native modules, whether or not the file exists. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** A `range` that passes the end of the file returns the bytes up to the end. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces bytes of an existing file in place, so it needs no free space. */
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Copies a file from outside the store, such as a picker's result. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Replaces the file at `destinationPath`, if there is one. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves when the file does not exist, too. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`, and none when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes recursively. Resolves when the directory does not exist, too. */
  deleteDirectory(directory: string): Promise<void>;
  /** Deletes the copies that the camera, pickers and image tools leave in cache directories. */
  clearCaches(): Promise<void>;
  getFreeBytes(): Promise<number>;
}
