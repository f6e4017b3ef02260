import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { seedItem } from '../../../test/seed-item';
import { suggestQuestions } from './suggest-questions';

it('suggests the newest items with text, and only tags that the text mentions', async () => {
  const library = await createTestLibrary();
  for (const title of ['Oldest', 'Older', 'Newest'])
    await seedItem(library, { title, body: 'Planning day.' });
  await seedItem(library, { title: 'Silent', body: '', source: 'voice', clipDurationsSec: [5] });
  await runQueuedJobs(library);

  expect(await suggestQuestions(library.database)).toMatchObject([
    { kind: 'item', title: 'Newest' },
    { kind: 'item', title: 'Older' },
    { kind: 'tag', name: 'planning' },
  ]);
});

it('suggests by date and not by the order in which sync stored the items', async () => {
  const library = await createTestLibrary();
  await seedItem(library, { title: 'Newer', createdAt: 2_000 });
  await seedItem(library, { title: 'Older', createdAt: 1_000 });

  expect(await suggestQuestions(library.database)).toMatchObject([
    { title: 'Newer' },
    { title: 'Older' },
  ]);
});
