export interface CacheFiles {
  /**
   * Deletes one copy that the camera, a picker or an image tool made. It ignores a `uri` outside
   * the cache directory, and never rejects: the caches are also cleared at each launch.
   */
  deleteFile(uri: string): Promise<void>;
}
