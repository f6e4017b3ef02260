import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { listHitTitles } from '../../../test/list-search-hits';
import { editItem, seedItem } from '../../../test/seed-item';

function createParagraph(subject: string) {
  return `The ${subject} was agreed. `.repeat(25).trim();
}

it('finds an edited item by its new words only', async () => {
  const library = await createTestLibrary();
  const id = await seedItem(library, { title: 'Canteen', body: 'Soup on Monday.' });

  await editItem(library, id, { title: 'Parking', body: 'Permits on Monday.' });

  expect(await listHitTitles(library, 'parking permits')).toEqual(['Parking']);
  expect(await listHitTitles(library, 'canteen')).toEqual([]);
  expect(await listHitTitles(library, 'soup')).toEqual([]);
});

it('finds a recording that has only a title', async () => {
  const library = await createTestLibrary();
  await seedItem(library, { title: 'Standup', body: '', source: 'voice', clipDurationsSec: [5] });

  expect(await listHitTitles(library, 'standup')).toEqual(['Standup']);
});

it('embeds again only the chunk that an edit changed', async () => {
  const library = await createTestLibrary();
  const start = ['budget', 'schedule', 'venue'].map(createParagraph).join('\n\n');
  const id = await seedItem(library, { title: 'Memo', body: `${start} Old ending.` });
  await runQueuedJobs(library);
  const embed = jest.spyOn(library.localAI, 'embed');

  await editItem(library, id, { body: `${start} New ending.` });
  await runQueuedJobs(library);

  expect(embed.mock.calls.map(([text]) => text)).toEqual([expect.stringMatching(/New ending\.$/)]);
});

it('keeps the offsets of unchanged chunks right after text before them is removed', async () => {
  const library = await createTestLibrary();
  const [first, ...others] = ['Soup '.repeat(140), 'Salad '.repeat(115), 'Bread '.repeat(115)];
  const id = await seedItem(library, { title: 'Memo', body: [first, ...others].join('. ') });
  const body = [first.slice(10), ...others].join('. ');

  await editItem(library, id, { body });

  const chunks = await library.database.query<{ start: number; end: number; text: string }>(
    'SELECT start_offset AS start, end_offset AS "end", text FROM chunks',
  );
  expect(chunks.length).toBe(3);
  expect(chunks.map(({ start, end }) => body.slice(start, end))).toEqual(
    chunks.map(({ text }) => text),
  );
});

it('matches a phrase anywhere in a text that is tokenised in slices', async () => {
  const library = await createTestLibrary();
  const words = Array.from(
    { length: 3_000 },
    (_, index) => `予算${'あいうえおかきくけこ'[index % 10]}`,
  );
  await seedItem(library, {
    title: 'Memo',
    body: `${'filler '.repeat(1_142)}budget review ${words.join('、')}`,
  });

  expect(await listHitTitles(library, '"filler budget review 予算あ"')).toEqual(['Memo']);
});
