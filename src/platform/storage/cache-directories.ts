import { applicationId } from 'expo-application';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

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

/** The iOS document picker copies each picked file here, and expo-document-picker leaves it. */
function getPickerInbox(): Directory {
  return new Directory(Paths.document.parentDirectory, 'tmp', `${applicationId}-Inbox`);
}

export function clearCacheDirectories(): void {
  for (const name of CACHE_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  if (Platform.OS === 'ios') deleteIfExists(getPickerInbox());
}
