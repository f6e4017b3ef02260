import { readItemSnapshot, readLibraryRecord } from '@/lib/archive/read-records';
import { listChatMessages } from '@/lib/chat/chat-messages';
import type { Library } from '@/lib/library';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';

import type { TestLibrary } from './create-test-library';
import type { MemoryFileStore } from './fakes/memory-file-store';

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
