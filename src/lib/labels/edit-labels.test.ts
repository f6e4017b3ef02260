import { readItemDetail } from '@/lib/items/item-detail';

import { createTestLibrary } from '../../../test/create-test-library';
import { seedItem } from '../../../test/seed-item';
import { createLabel, deleteLabel, mergeLabel, renameLabel } from './edit-labels';
import { filterLabelsByName } from './label-names';
import { findLabelByName, insertLabelIfMissing } from './label-rows';
import { countUncategorisedItems, listLabelCounts, listLabels } from './list-labels';

let library;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function findId(kind, name) {
  return (await findLabelByName(library.database, kind, name)).id;
}

async function readCounts(kind) {
  const labels = await listLabels(library.database, kind);
  return Object.fromEntries(labels.map((label) => [label.name, label.itemCount]));
}

it.each([
  ['category', '  ', 'labelNameEmpty'],
  ['tag', '#', 'labelNameEmpty'],
  ['category', 'x'.repeat(41), 'labelNameTooLong'],
  ['tag', 'x'.repeat(31), 'labelNameTooLong'],
  ['category', 'uncategorised', 'labelNameReserved'],
])('refuses the %s name "%s" with %s', async (kind, name, code) => {
  await expect(createLabel(library, kind, name)).rejects.toMatchObject({ code });
});

it.each([
  ['ｕｓｂ', 'USB'],
  ['Manager’s notes', "Manager's notes"],
])('refuses the name %j when %j exists', async (name, existingName) => {
  await createLabel(library, 'category', existingName);
  await expect(createLabel(library, 'category', name)).rejects.toMatchObject({
    code: 'labelNameTaken',
  });
});

it('stores a tag in lower case without its hash sign', async () => {
  expect((await createLabel(library, 'tag', ' #Road  Map ')).name).toBe('road map');
});

it('keeps "c#" and "c" apart', async () => {
  await seedItem(library, { tagNames: ['c#', 'c'] });
  expect(await readCounts('tag')).toEqual({ 'c#': 1, c: 1 });
});

it('counts the items of a category by source', async () => {
  await seedItem(library, { categoryName: 'Meetings', source: 'scan' });
  await seedItem(library, { categoryName: 'Meetings', source: 'voice' });
  const [label] = await listLabels(library.database, 'category');
  expect(label.countsBySource).toEqual({ scan: 1, voice: 1, manual: 0 });
});

it.each(['Notes', 'MINUTES'])(
  'keeps the items of a category that is renamed to %s',
  async (name) => {
    await seedItem(library, { categoryName: 'Minutes' });
    await renameLabel(library, 'category', await findId('category', 'Minutes'), name);
    expect(await readCounts('category')).toEqual({ [name]: 1 });
  },
);

it('can rename a category back to its earlier name', async () => {
  await seedItem(library, { categoryName: 'Minutes' });
  await renameLabel(library, 'category', await findId('category', 'Minutes'), 'Notes');
  await renameLabel(library, 'category', await findId('category', 'Notes'), 'Minutes');
  expect(await readCounts('category')).toEqual({ Minutes: 1 });
});

it('returns the label that already has the new name', async () => {
  const meetings = await createLabel(library, 'category', 'Meetings');
  const minutes = await createLabel(library, 'category', 'Minutes');
  expect(await renameLabel(library, 'category', minutes.id, 'meetings')).toEqual(meetings);
});

it('counts an item once when its two tags are merged', async () => {
  await seedItem(library, { tagNames: ['bill', 'invoice'] });
  await mergeLabel(library, 'tag', await findId('tag', 'bill'), await findId('tag', 'invoice'));
  expect(await readCounts('tag')).toEqual({ invoice: 1 });
});

it('leaves the modified time of an item as it was when its tag is merged', async () => {
  const itemId = await seedItem(library, { tagNames: ['bill', 'invoice'] });
  const { updatedAt } = await readItemDetail(library.database, itemId);
  await mergeLabel(library, 'tag', await findId('tag', 'bill'), await findId('tag', 'invoice'));
  expect((await readItemDetail(library.database, itemId)).updatedAt).toBe(updatedAt);
});

it('keeps one label when two are merged into each other', async () => {
  await seedItem(library, { tagNames: ['bill', 'invoice'] });
  const [billId, invoiceId] = [await findId('tag', 'bill'), await findId('tag', 'invoice')];
  await mergeLabel(library, 'tag', billId, invoiceId);
  await mergeLabel(library, 'tag', invoiceId, billId);
  expect(Object.values(await readCounts('tag'))).toEqual([1]);
});

it('moves the items of a deleted category to Uncategorised', async () => {
  await seedItem(library, { categoryName: 'Minutes' });
  await deleteLabel(library, 'category', await findId('category', 'Minutes'));
  expect((await countUncategorisedItems(library.database)).itemCount).toBe(1);
});

it('starts a category empty when it takes the name of a deleted one', async () => {
  await seedItem(library, { categoryName: 'Minutes' });
  await deleteLabel(library, 'category', await findId('category', 'Minutes'));
  await createLabel(library, 'category', 'Minutes');
  expect(await readCounts('category')).toEqual({ Minutes: 0 });
});

it('deletes a category whose name arrived under a second id', async () => {
  await createLabel(library, 'category', 'Minutes');
  const duplicate = { id: 'second-id', name: 'Minutes', isCreatedByAI: false };
  await insertLabelIfMissing(library.database, 'category', duplicate);

  await deleteLabel(library, 'category', await findId('category', 'Minutes'));

  expect(await readCounts('category')).toEqual({});
});

it('filters names without regard to accents', () => {
  const labels = [{ name: 'Études' }, { name: 'Travel' }];
  expect(filterLabelsByName(labels, 'etu')).toEqual([{ name: 'Études' }]);
});

it('follows a merge that arrived before its target', async () => {
  await seedItem(library, { categoryName: 'Trips' });
  await mergeLabel(library, 'category', await findId('category', 'Trips'), 'late-id');

  const target = { id: 'late-id', name: 'Travel', isCreatedByAI: false };
  await insertLabelIfMissing(library.database, 'category', target);

  expect(await readCounts('category')).toEqual({ Travel: 1 });
});

it('counts an item once for the tags that were merged into one', async () => {
  await createLabel(library, 'tag', 'unused');
  await seedItem(library, { tagNames: ['budget', 'trips'] });
  await seedItem(library, { tagNames: ['travel', 'trips'] });
  await mergeLabel(library, 'tag', await findId('tag', 'trips'), await findId('tag', 'travel'));

  const labels = await listLabelCounts(library.database, 'tag');

  expect(labels.map(({ name, itemCount }) => [name, itemCount])).toEqual([
    ['travel', 2],
    ['budget', 1],
    ['unused', 0],
  ]);
});
