import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';

/** The one directory that holds content, so that one attribute excludes all of it from backups. */
export function getLibraryDirectory(): Directory {
  return new Directory(Paths.document, 'library');
}

/** Runs at each launch, because some file operations reset the exclusion on iOS. */
export async function prepareLibraryDirectory(): Promise<void> {
  const directory = getLibraryDirectory();
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') await excludeFromBackup(directory.uri);
}
