/** A file outside the `FileStore`. Other apps do not always supply its name or type. */
export interface ExternalFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
}

/** Both pickers return copies in a cache directory, and no files when the user cancels. */
export interface ImportPicker {
  pickPhotos(maxCount: number): Promise<ExternalFile[]>;
  pickFiles(): Promise<ExternalFile[]>;
}
