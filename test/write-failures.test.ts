import { readDraft } from '@/lib/drafts/draft-rows';
import { deleteItem } from '@/lib/items/delete-item';
import { getMediaPaths } from '@/lib/items/item-content';
import { readItemDetail } from '@/lib/items/item-detail';
import { deleteOrphanFiles } from '@/lib/media/media-files';
import { searchItems } from '@/lib/search/search-items';

import { createTestLibrary } from './create-test-library';
import { createSqliteDatabase } from './fakes/sqlite-database';
import { saveStoredDraft, seedDraft, seedItem } from './seed-item';

const SEED = {
  body: 'Fire drill on Thursday',
  categoryName: 'Safety',
  tagNames: ['drill', 'office'],
  pageTexts: ['First page', 'Second page'],
  clipDurationsSec: [12],
};

/**
 * Runs `action` with the write at `failingIndex` failing, and with `isKill` all later writes too.
 * Then it relaunches, and returns what is stored under the id that `prepare` returned.
 */
async function runWithFailure({ prepare, action }, failingIndex, isKill) {
  const connection = createSqliteDatabase();
  const library = await createTestLibrary({ database: connection });
  const id = await prepare(library, SEED);

  let writeCount = 0;
  function interceptWrites(target, methodName) {
    const original = target[methodName].bind(target);
    jest.spyOn(target, methodName).mockImplementation(async (text, ...rest) => {
      if (/^\s*SELECT/.test(text)) return original(text, ...rest);
      const index = writeCount++;
      if (index === failingIndex || (isKill && index > failingIndex))
        throw new Error('disk I/O error');
      return original(text, ...rest);
    });
  }
  interceptWrites(connection, 'execute');
  interceptWrites(connection, 'query');
  interceptWrites(library.fileStore, 'deleteFile');
  await action(library, id).catch(() => undefined);
  jest.restoreAllMocks();

  // SQLite rolls back the open transaction of a killed process when the file is next opened.
  if (isKill) await connection.execute('ROLLBACK').catch(() => undefined);
  const relaunched = await createTestLibrary({
    database: connection,
    fileStore: library.fileStore,
  });
  await deleteOrphanFiles(relaunched);
  return { hasFailed: writeCount > failingIndex, state: await describeState(relaunched, id) };
}

/** Returns `item`, `draft` or `nothing` when the stored state is exactly that, else `partial`. */
async function describeState(library, id) {
  const item = await readItemDetail(library.database, id);
  const draft = await readDraft(library.database, id);
  const { totalCount } = await searchItems(
    library,
    { text: 'thursday', mode: 'keyword', filters: {} },
    0,
  );
  const storedPaths = [...library.fileStore.files.keys()];
  const namedPaths = getMediaPaths(item ?? draft ?? { pages: [], clips: [] });
  const hasAllFiles = namedPaths.length === 3 && namedPaths.join() === storedPaths.join();

  if (item && !draft && hasAllFiles && totalCount === 1 && item.tags.length === 2 && item.category)
    return 'item';
  if (draft && !item && hasAllFiles && totalCount === 0 && draft.fields.body === SEED.body)
    return 'draft';
  return !item && !draft && storedPaths.length + totalCount === 0 ? 'nothing' : 'partial';
}

describe.each([
  ['one write fails', false],
  ['the app is killed at a write', true],
])('when %s', (_name, isKill) => {
  it.each([
    ['saving', ['draft', 'item'], { prepare: seedDraft, action: saveStoredDraft }],
    ['deleting', ['item', 'nothing'], { prepare: seedItem, action: deleteItem }],
  ])(
    '%s leaves one of %j, whole and with no orphan file',
    async (_action, expectedStates, operation) => {
      const states = new Set();
      for (let failingIndex = 0; ; failingIndex += 1) {
        const { hasFailed, state } = await runWithFailure(operation, failingIndex, isKill);
        states.add(state);
        if (!hasFailed) break;
      }
      expect([...states]).toEqual(expectedStates);
    },
  );
});
