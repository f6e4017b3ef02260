import { createTestLibrary } from '../../../test/create-test-library';
import { seedItem } from '../../../test/seed-item';
import { groupItems } from './group-items';
import { ITEM_PAGE_SIZE, listRecentItems } from './list-items';
import { setItemPinned } from './update-item';

it('lists pinned items first, then the newest', async () => {
  const library = await createTestLibrary();
  await setItemPinned(library, await seedItem(library, { title: 'Pinned', createdAt: 1 }), true);
  await seedItem(library, { title: 'Older', createdAt: 2 });
  await seedItem(library, { title: 'Newer', createdAt: 3 });

  expect((await listRecentItems(library.database, 0)).map((item) => item.title)).toEqual([
    'Pinned',
    'Newer',
    'Older',
  ]);
});

it('continues on the second page', async () => {
  const library = await createTestLibrary();
  for (let createdAt = 1; createdAt <= ITEM_PAGE_SIZE + 1; createdAt += 1)
    await seedItem(library, { createdAt });

  expect(await listRecentItems(library.database, 1)).toMatchObject([{ createdAt: 1 }]);
});

it('previews the body without the line that became the title', async () => {
  const library = await createTestLibrary();
  await seedItem(library, { body: 'Fire drill\nThursday at ten' });

  expect(await listRecentItems(library.database, 0)).toMatchObject([
    { title: 'Fire drill', preview: 'Thursday at ten' },
  ]);
});

it('heads each day group and each month once', () => {
  const days = [20, 20, 19, 14, 13, 2, -5];
  const items = days.map((day) => ({
    isPinned: false,
    createdAt: new Date(2027, 0, day, 23).getTime(),
  }));

  const headings = groupItems(items, new Date(2027, 0, 20).getTime()).map(({ heading }) => heading);

  expect(headings).toEqual(['today', null, 'yesterday', 'pastWeek', 'month', null, 'month']);
});
