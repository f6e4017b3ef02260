/** The extensions of the files that leave the app. */
export type SharedFileType = 'md' | 'pdf' | 'wav' | 'zip';

/** Hands files of the `FileStore` to the user. */
export interface ShareService {
  /**
   * Opens the system's share sheet and resolves when it has closed. Neither platform reports
   * whether the file was sent, and the receiving app may not have read it yet.
   */
  shareFile(path: string, type: SharedFileType): Promise<void>;
  /**
   * Asks for a directory and copies the files into it. Resolves to false when the user cancels.
   * Rejects with code `saveFailed` when a copy fails. A file of the same name is replaced, so that
   * a second attempt completes a partial copy.
   */
  saveFiles(paths: readonly string[]): Promise<boolean>;
}
