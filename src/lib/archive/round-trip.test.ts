import fc from 'fast-check';

import { deleteItem } from '@/lib/items/delete-item';
import { getMediaPaths } from '@/lib/items/item-content';
import { readItemContent } from '@/lib/items/read-item';
import { setItemPinned, writeLocalChange } from '@/lib/items/update-item';
import { createLabel, deleteLabel, mergeLabel, renameLabel } from '@/lib/labels/edit-labels';
import { findLabelByName } from '@/lib/labels/label-rows';
import { saveWorkProfile } from '@/lib/profile/work-profile';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import {
  createRestoredLibrary,
  exportBytes,
  exportParts,
  restoreBytes,
} from '../../../test/export-and-restore';
import { listItems, readLibraryState, readUserData } from '../../../test/library-state';
import { seedAnswer } from '../../../test/seed-answer';
import { editItem, seedItem } from '../../../test/seed-item';

type Action = (library: TestLibrary) => Promise<unknown>;

const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.constantFrom('../../CON', '会議メモ', 'a\r\nb', '"\\\u2028', 'Budget'),
);
const labelName = fc.constantFrom('budget', 'travel', 'c#', '経費', 'meetings');
const labelKind = fc.constantFrom('category' as const, 'tag' as const);

async function pickItemId(library: TestLibrary, index: number) {
  const rows = await library.database.query<{ id: string }>('SELECT id FROM items ORDER BY row_id');
  return rows[index % rows.length]?.id;
}

const addItem = fc
  .tuple(
    fc.record(
      {
        source: fc.constantFrom('scan' as const, 'voice' as const, 'manual' as const),
        title: text,
        body: text.map((body) => `Text ${body}`),
        summary: text,
        categoryName: labelName,
        tagNames: fc.uniqueArray(labelName, { maxLength: 3 }),
        pageTexts: fc.array(text, { maxLength: 3 }),
        clipDurationsSec: fc.array(fc.nat(1_800), { maxLength: 2 }),
      },
      { requiredKeys: ['source', 'body'] },
    ),
    fc.uint8Array({ maxLength: 200 }),
  )
  .map<Action>(([seed, mediaBytes]) => async (library) => {
    const content = await readItemContent(library.database, await seedItem(library, seed));
    for (const [index, path] of getMediaPaths(content!).entries()) {
      await library.fileStore.writeBytes(path, mediaBytes.subarray(index));
    }
  });

const changeItem = fc
  .tuple(fc.nat(), fc.constantFrom('pin', 'edit', 'delete', 'cite', 'copy'), text)
  .map<Action>(([index, change, newText]) => async (library) => {
    const id = await pickItemId(library, index);
    if (!id) return;
    if (change === 'pin') return setItemPinned(library, id, true);
    if (change === 'edit') return editItem(library, id, { body: `Edited ${newText}` });
    if (change === 'delete') return deleteItem(library, id);
    if (change === 'cite') return seedAnswer(library, newText, [id]);
    const content = await readItemContent(library.database, id);
    const copy = { ...content!, id: library.createId(), conflictOfId: id };
    return library.database.runTransaction((transaction) => writeLocalChange(transaction, copy, 1));
  });

const changeLabel = fc
  .tuple(labelKind, labelName, labelName, fc.boolean())
  .map<Action>(([kind, name, otherName, isDeleted]) => async (library) => {
    const label = await findLabelByName(library.database, kind, name);
    if (!label) return createLabel(library, kind, name);
    if (isDeleted) return deleteLabel(library, kind, label.id);
    const target = await renameLabel(library, kind, label.id, otherName);
    return target && mergeLabel(library, kind, label.id, target.id);
  });

const changeProfile = fc
  .record({ organisation: text, department: text, role: text, duties: text })
  .map<Action>((profile) => (library) => saveWorkProfile(library, profile));

const history = fc.array(
  fc.oneof(
    { arbitrary: addItem, weight: 3 },
    { arbitrary: changeItem, weight: 3 },
    { arbitrary: changeLabel, weight: 3 },
    changeProfile,
    fc.constant<Action>(runQueuedJobs),
  ),
  { maxLength: 25, size: 'max' },
);

async function listBodies(library: TestLibrary) {
  return (await listItems(library)).map(({ detail }) => detail.body);
}

/** Returns the library's export, whole and in parts, with what it holds. */
async function createSnapshot(library: TestLibrary) {
  return {
    bytes: await exportBytes(library),
    parts: await exportParts(library, { partLimits: { maxSize: 1e6, maxEntryCount: 10 } }),
    userData: await readUserData(library),
    bodies: await listBodies(library),
  };
}

// Building a library takes most of the time, so all properties share each sample.
const SAMPLES = fc.sample(fc.tuple(history, history), { seed: 7, numRuns: 20 });

describe.each(SAMPLES)('random history %#', (earlierActions, laterActions) => {
  let source: TestLibrary;
  let snapshots: Record<'older' | 'newer', Awaited<ReturnType<typeof createSnapshot>>>;

  beforeAll(async () => {
    let currentTime = Date.UTC(2027, 0, 1);
    source = await createTestLibrary({ getCurrentTime: () => (currentTime += 1_000) });
    for (const action of earlierActions) await action(source);
    const older = await createSnapshot(source);
    for (const action of laterActions) await action(source);
    snapshots = { older, newer: await createSnapshot(source) };
  });

  it('restores the same items, labels, chat, profile and media into an empty library', async () => {
    const target = await createRestoredLibrary(snapshots.newer.bytes);

    expect(await readUserData(target)).toEqual(snapshots.newer.userData);
  });

  it('restores the same library from parts in reverse order', async () => {
    const target = await createTestLibrary();

    for (const part of snapshots.older.parts.toReversed()) await restoreBytes(target, part);

    expect(await readUserData(target)).toEqual(snapshots.older.userData);
  });

  describe.each(['older', 'newer'] as const)('after restoring an export that is %s', (age) => {
    let library: TestLibrary;

    beforeAll(async () => {
      library = age === 'older' ? source : await createRestoredLibrary(snapshots.older.bytes);
      await restoreBytes(library, snapshots[age].bytes);
    });

    it('has every text of both sides', async () => {
      const expectedBodies = new Set([...snapshots.older.bodies, ...snapshots.newer.bodies]);

      expect(new Set(await listBodies(library))).toEqual(expectedBodies);
    });

    it('changes nothing in a second restore', async () => {
      const expectedState = await readLibraryState(library);

      await restoreBytes(library, snapshots[age].bytes);

      expect(await readLibraryState(library)).toEqual(expectedState);
    });
  });
});
