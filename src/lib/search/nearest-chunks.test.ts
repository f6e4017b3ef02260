import { createHash } from 'node:crypto';

import { deleteItem } from '@/lib/items/delete-item';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { listHitTitles } from '../../../test/list-search-hits';
import { seedItem } from '../../../test/seed-item';

const MEANING = { mode: 'meaning' } as const;

/** Texts that end in the same word get the same vector. All share a large positive mean. */
async function embedLastWord(text: string) {
  const word = text.slice(text.search(/\S+$/));
  return Float32Array.from(createHash('sha512').update(word).digest());
}

/** Each sentence fills one chunk. */
function createBody(prefix: string, chunkCount: number) {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${'X'.repeat(370)} ${prefix}${index}.`,
  ).join(' ');
}

let library: TestLibrary;

async function findNearestTitle(text: string) {
  return (await listHitTitles(library, text, MEANING))[0];
}

beforeAll(async () => {
  library = await createTestLibrary();
  library.localAI.embed = embedLastWord;
  await seedItem(library, { title: 'Early', body: 'early', source: 'voice' });
  await runQueuedJobs(library);
  await seedItem(library, { title: 'Long', body: createBody('long', 2_100) });
  await runQueuedJobs(library);
});

it('finds a chunk that was embedded before the prefilter began', async () => {
  expect(await findNearestTitle('early')).toBe('Early');
});

it('reads only 400 of more than 2,000 vectors', async () => {
  const query = jest.spyOn(library.database, 'query');

  await findNearestTitle('early');

  const results = await Promise.all(query.mock.results.map((result) => result.value));
  query.mockRestore();
  expect(results.flat().filter((row) => 'vector' in row)).toHaveLength(400);
});

it('filters before the prefilter cuts', async () => {
  const options = { ...MEANING, filters: { source: 'voice' } } as const;

  expect(await listHitTitles(library, 'long7.', options)).toEqual(['Early']);
});

it('follows items that are added and deleted after the index was loaded', async () => {
  await findNearestTitle('early');
  const id = await seedItem(library, { title: 'Late', body: 'late' });
  await runQueuedJobs(library);
  expect(await findNearestTitle('late')).toBe('Late');

  await deleteItem(library, id);

  expect(await listHitTitles(library, 'late', MEANING)).not.toContain('Late');
});

it('finds a chunk whose sign bits are not computed yet', async () => {
  await seedItem(library, { title: 'Pending', body: 'pending' });
  await runQueuedJobs(library);
  await library.database.run(
    'UPDATE chunk_embeddings SET sign_bits = NULL WHERE chunk_id = (SELECT max(id) FROM chunks)',
  );

  expect(await findNearestTitle('pending')).toBe('Pending');
});
