import { Directory, Paths } from 'expo-file-system';

import { deleteIfExists } from './library-directory';

export const PDF_CACHE_NAME = 'PdfPages';

/** The directories in which Expo's modules and the PDF renderer leave copies of content. */
const CACHE_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'expo-sharing',
  PDF_CACHE_NAME,
];

export function clearCacheDirectories(): void {
  for (const name of CACHE_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
