import { exportLibrary } from '@/lib/archive/export-library';
import { openArchive } from '@/lib/archive/open-archive';
import type { TaskOptions } from '@/lib/archive/progress-tracker';
import { readItemSnapshot, readLibraryRecord } from '@/lib/archive/read-records';
import { restoreArchive } from '@/lib/archive/restore-archive';
import { listChatMessages, writeChatMessage } from '@/lib/chat/chat-messages';
import type { Library } from '@/lib/library';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';

import type { TestLibrary } from './create-test-library';
import type { MemoryFileStore } from './fakes/memory-file-store';
import { createPickedArchive } from './fakes/transfer-fakes';

/** Returns the bytes of each part, and leaves no temporary file. */
export async function exportParts(
  library: Library,
  options?: Parameters<typeof exportLibrary>[1],
): Promise<Uint8Array[]> {
  const { directory, parts } = await exportLibrary(library, options);
  const files = await Promise.all(parts.map(({ path }) => library.fileStore.readBytes(path)));
  await library.fileStore.deleteDirectory(directory);
  return files;
}

export async function exportBytes(library: Library): Promise<Uint8Array> {
  const [bytes] = await exportParts(library);
  return bytes!;
}

export async function restoreBytes(library: Library, bytes: Uint8Array, options?: TaskOptions) {
  const archive = await openArchive(library, createPickedArchive(library.fileStore, bytes));
  try {
    return await restoreArchive(library, archive, options);
  } finally {
    await library.fileStore.deleteDirectory(archive.directory);
  }
}

export async function seedAnswer(library: Library, text: string, citedItemId: string) {
  await writeChatMessage(library.database, {
    id: library.createId(),
    role: 'assistant',
    text,
    isNotFound: false,
    citations: [{ itemId: citedItemId, pageIndex: null, start: 0, end: 4, checksum: 1 }],
    scopeItemId: null,
    createdAt: library.getCurrentTime(),
  });
}

export async function listItems({ database }: Library) {
  const rows = await database.query<{ id: string }>('SELECT id FROM items ORDER BY created_at, id');
  return Promise.all(rows.map(async ({ id }) => (await readItemSnapshot(database, id))!));
}

/** Returns all that an export promises to keep. */
export async function readUserData(library: Library) {
  const { database, fileStore } = library;
  const { profile, labels } = await readLibraryRecord(database);
  const media: Record<string, string> = {};
  for (const path of await fileStore.listFiles(MEDIA_DIRECTORY)) {
    media[path] = Buffer.from(await fileStore.readBytes(path)).toString('base64');
  }
  return {
    items: await listItems(library),
    categories: Object.fromEntries(labels.category.map((label) => [label.id, label])),
    tags: Object.fromEntries(labels.tag.map((label) => [label.id, label])),
    chat: await listChatMessages(database, 0, 10_000),
    profile,
    media,
  };
}

/** Returns the user's data, what waits to be synced, and the path of every file. */
export async function readLibraryState(library: TestLibrary) {
  return {
    userData: await readUserData(library),
    changes: await library.database.query('SELECT * FROM record_changes ORDER BY kind, id'),
    paths: [...library.fileStore.files.keys()].sort(),
  };
}

export function listTemporaryPaths({ files }: MemoryFileStore): string[] {
  return [...files.keys()].filter((path) => path.startsWith(`${TEMPORARY_DIRECTORY}/`));
}
