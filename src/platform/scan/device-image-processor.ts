import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { CodedError } from '@/services/coded-error';
import type { CachedImage, ImageProcessor, JpegOptions } from '@/services/image-processor';

const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation, and encoding writes no metadata. */
async function createJpeg(
  sourceUri: string,
  { maxSidePixels, rotationDegrees }: JpegOptions,
): Promise<CachedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Bitmaps are native memory that the garbage collector does not see.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const source = await context.renderAsync().catch((error: unknown) => {
      throw new CodedError('imageUnreadable', 'sourceUri could not be decoded', { cause: error });
    });
    nativeObjects.push(source);

    // `resize` enlarges too, and distorts when it is given both sides.
    if (Math.max(source.width, source.height) > maxSidePixels) {
      const isLandscape = source.width > source.height;
      context.resize(isLandscape ? { width: maxSidePixels } : { height: maxSidePixels });
    }
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);

    const output = await context.renderAsync();
    nativeObjects.push(output);
    const { uri, width, height } = await output.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export const deviceImageProcessor: ImageProcessor = { createJpeg };
