import type { FileStore } from '@/services/file-store';

export async function listMissingFiles(
  fileStore: FileStore,
  paths: readonly string[],
): Promise<string[]> {
  const sizes = await Promise.all(paths.map((path) => fileStore.getSize(path)));
  return paths.filter((_path, index) => sizes[index] === null);
}
