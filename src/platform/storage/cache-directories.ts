import { Directory, Paths } from 'expo-file-system';

import { deleteIfExists } from './library-directory';

export const PDF_CACHE_NAME = 'PdfPages';

/** Expo's modules name their directories after themselves, equally on both platforms. */
const CACHE_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', PDF_CACHE_NAME];

export function clearCacheDirectories(): void {
  for (const name of CACHE_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
