export interface JpegOptions {
  /** A larger image is scaled down to this. A smaller one keeps its size. */
  maxSidePixels: number;
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees: 0 | 90;
}

export interface CachedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata to a cache directory. Rejects with code
   * `imageUnreadable` when `sourceUri` cannot be decoded.
   */
  createJpeg(sourceUri: string, options: JpegOptions): Promise<CachedImage>;
}
