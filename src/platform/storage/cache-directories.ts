import { Directory, File, Paths } from 'expo-file-system';

/** Each directory is named by the module that writes content to it. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'PdfPages',
];

/** Returns a file that does not exist yet, in a directory that does. */
export function createCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function clearCacheDirectories(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
