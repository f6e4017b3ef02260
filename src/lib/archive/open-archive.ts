import type { Library } from '@/lib/library';
import {
  createTemporaryDirectoryPath,
  deleteTemporaryDirectory,
} from '@/lib/share/temporary-directory';
import type { PickedArchive } from '@/services/archive-picker';

import {
  getRecordName,
  LIBRARY_RECORD_NAME,
  libraryRecordSchema,
  sumItemCounts,
  summariseLibraryRecord,
  type Contents,
  type LibraryRecord,
  type Manifest,
} from './archive-format';
import { ArchiveReader, createArchiveError } from './archive-reader';
import { requireFreeSpace } from './free-space';

/** A part with the overhead of any ZIP tool is smaller than this. */
const MAX_FILE_SIZE = 2 ** 32;

export interface OpenedArchive {
  name: string;
  size: number;
  /** The temporary directory that holds the file's copy. The caller deletes it. */
  directory: string;
  reader: ArchiveReader;
  manifest: Manifest;
  libraryRecord: LibraryRecord;
  contents: Contents;
  itemRecordNames: string[];
  chatRecordNames: string[];
}

/** Rejects at the first record that is missing, so `count` needs no upper limit. */
function listRecordNames(reader: ArchiveReader, kind: 'items' | 'chat', count: number): string[] {
  const names: string[] = [];
  for (let index = 0; index < count; index += 1) {
    const name = getRecordName(kind, index);
    reader.requireEntry(name);
    names.push(name);
  }
  return names;
}

async function copyAndInspect(
  { fileStore }: Library,
  file: PickedArchive,
  directory: string,
): Promise<OpenedArchive> {
  const size = file.size ?? 0;
  if (size > MAX_FILE_SIZE) {
    throw createArchiveError('archiveOversized', `The file has ${size} bytes`);
  }
  await requireFreeSpace(fileStore, size);

  const path = `${directory}/archive.zip`;
  await file.copyToStore(path);
  const reader = await ArchiveReader.open(fileStore, path);
  const manifest = await reader.readManifest();
  const libraryRecord = await reader.readRecord(LIBRARY_RECORD_NAME, libraryRecordSchema);
  const { itemCounts, chatMessageCount, chatRecordCount } = manifest;
  return {
    name: file.name,
    size: (await fileStore.getSize(path)) ?? 0,
    directory,
    reader,
    manifest,
    libraryRecord,
    contents: { ...summariseLibraryRecord(libraryRecord), itemCounts, chatMessageCount },
    itemRecordNames: listRecordNames(reader, 'items', sumItemCounts(itemCounts)),
    chatRecordNames: listRecordNames(reader, 'chat', chatRecordCount),
  };
}

/** Copies the picked file in and reads what it holds. A refused file leaves no copy. */
export async function openArchive(library: Library, file: PickedArchive): Promise<OpenedArchive> {
  const directory = createTemporaryDirectoryPath(library);
  try {
    return await copyAndInspect(library, file, directory);
  } catch (error) {
    await deleteTemporaryDirectory(library, directory);
    throw error;
  } finally {
    file.release();
  }
}
