import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';

/** The one directory that holds content, so that one attribute excludes all of it from backups. */
export function getLibraryDirectory(): Directory {
  return new Directory(Paths.document, 'library');
}

/** Holds files while they are written. A rename out of the cache could cross file systems. */
export function getStagingDirectory(): Directory {
  return new Directory(getLibraryDirectory(), 'staging');
}

export function deleteIfExists(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}

/** Runs at each launch, before any write, because some file operations reset the iOS exclusion. */
export async function prepareLibraryDirectory(): Promise<void> {
  const directory = getLibraryDirectory();
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') await excludeFromBackup(directory.uri);
  deleteIfExists(getStagingDirectory());
}
