import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { createDeterministicVector } from '../../../test/fakes/fake-local-ai';
import { listHits, listHitTitles, sliceRanges } from '../../../test/list-search-hits';
import { editItem, seedItem } from '../../../test/seed-item';

import { embedNextChunks, enqueueStaleEmbeddings } from './embed-chunks';
import { getEmbedderStatus } from './embedder-status';
import { listRelatedItems } from './related-items';

const MEANING = { mode: 'meaning' } as const;

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

function setEmbedder(modelId: string, isReady = true) {
  library.localAI.embedderInfo = { modelId, dimension: 256, isReady };
}

it('ranks by the vectors and not by the words', async () => {
  jest
    .spyOn(library.localAI, 'embed')
    .mockImplementation(async (text) =>
      Float32Array.from(/hotel|lodging/i.test(text) ? [1, 0] : [0.6, 0.8]),
    );
  await seedItem(library, { title: 'Policy', body: 'Lodging is capped.' });
  await seedItem(library, { title: 'Drill', body: 'Meet outside.' });
  await runQueuedJobs(library);

  expect(await listHitTitles(library, 'hotel', MEANING)).toEqual(['Policy', 'Drill']);
});

it('shows an item once, at its best passage', async () => {
  const body = `${'Hotel rooms were dull overall. '.repeat(60)}Hotel limits apply.`;
  await seedItem(library, { title: 'Policy', body });
  await runQueuedJobs(library);

  const hits = await listHits(library, 'hotel limits apply', MEANING);

  expect(
    sliceRanges(
      body,
      hits.map((hit) => hit.passage!),
    ),
  ).toEqual(['Hotel limits apply.']);
});

it('filters before it cuts to 20 chunks', async () => {
  await seedItem(library, {
    title: 'Memo',
    body: 'Budget with many other words.',
    source: 'voice',
  });
  for (let index = 0; index < 21; index += 1)
    await seedItem(library, { title: 'Budget', body: 'Budget.' });
  await runQueuedJobs(library);

  expect(await listHitTitles(library, 'budget', MEANING)).toEqual(Array(20).fill('Budget'));
  expect(
    await listHitTitles(library, 'budget', { ...MEANING, filters: { source: 'voice' } }),
  ).toEqual(['Memo']);
});

it.each(['ｃａｆé ｍｅｎｕ', 'cafe\u0301 menu', 'café\u00A0menu'])(
  'embeds the query %j as "café menu"',
  async (text) => {
    const embed = jest.spyOn(library.localAI, 'embed');

    await listHits(library, text, MEANING);

    expect(embed).toHaveBeenCalledWith('café menu', 'en', 'query');
  },
);

it('rejects while the embedder is not ready', async () => {
  setEmbedder('fake-1', false);

  await expect(listHits(library, 'budget', MEANING)).rejects.toMatchObject({
    code: 'embedderUnavailable',
  });
});

it('compares a query with the vectors of each script in the model of that script', async () => {
  jest
    .spyOn(library.localAI, 'getEmbedderInfo')
    .mockImplementation(async (language) => ({ modelId: language, dimension: 2, isReady: true }));
  library.localAI.embed = async (_text, language?: string) =>
    Float32Array.from(language === 'ja' ? [1, 0] : [0, 1, 0]);
  await seedItem(library, { title: 'Budget', body: 'Travel is capped.' });
  await seedItem(library, { title: '予算', body: '会議は三階です。' });
  await runQueuedJobs(library);

  expect((await listHitTitles(library, 'budget', MEANING)).sort()).toEqual(['Budget', '予算']);
  expect(await listHitTitles(library, '会議はどこ', MEANING)).toEqual(['予算']);
});

it('lists related items, without the item itself or unrelated ones', async () => {
  const id = await seedItem(library, { title: 'Travel', body: 'Hotel budget limits.' });
  await seedItem(library, { title: 'Policy', body: 'Hotel budget rules.' });
  await seedItem(library, { title: 'Drill', body: 'Meet outside.' });
  await runQueuedJobs(library);

  expect((await listRelatedItems(library.database, id)).map((item) => item.title)).toEqual([
    'Policy',
  ]);
});

describe('embedding', () => {
  it('embeds again after the model changes', async () => {
    await seedItem(library, { title: 'Budget' });
    await runQueuedJobs(library);
    setEmbedder('fake-2');
    expect(await listHitTitles(library, 'budget', MEANING)).toEqual([]);

    await enqueueStaleEmbeddings(library);
    await runQueuedJobs(library);

    expect(await listHitTitles(library, 'budget', MEANING)).toEqual(['Budget']);
  });

  it('queues nothing and reads no vector when all are current', async () => {
    await seedItem(library);
    await runQueuedJobs(library);
    await library.database.execute('DROP TABLE chunk_vectors');

    await enqueueStaleEmbeddings(library);

    expect(await getEmbedderStatus(library)).toEqual({ isReady: true, pendingItemCount: 0 });
  });

  it('repeats a failed download of the embedder, and then embeds what was saved meanwhile', async () => {
    setEmbedder('fake-1', false);
    jest.spyOn(library.localAI, 'prepareEmbedder').mockRejectedValueOnce(new Error('offline'));
    await seedItem(library, { title: 'Budget' });
    await runQueuedJobs(library);
    expect((await getEmbedderStatus(library)).isReady).toBe(false);

    await enqueueStaleEmbeddings(library);
    await runQueuedJobs(library);

    expect(await listHitTitles(library, 'budget', MEANING)).toEqual(['Budget']);
  });

  it('embeds a long item in short batches', async () => {
    const id = await seedItem(library, { body: 'The budget was agreed. '.repeat(300) });
    const embed = jest.spyOn(library.localAI, 'embed');

    expect(await embedNextChunks(library, id)).toBe(true);
    expect(embed).toHaveBeenCalledTimes(4);
  });

  it('embeds the rest of an item when the model rejects one chunk', async () => {
    jest.spyOn(library.localAI, 'embed').mockImplementation(async (text) => {
      if (text.includes('Rejected')) throw new Error('embedding failed');
      return createDeterministicVector(text);
    });
    await seedItem(library, {
      title: 'Rejected',
      body: `${'More filler. '.repeat(400)}Hotel limits.`,
    });
    await runQueuedJobs(library);

    expect(await listHitTitles(library, 'hotel limits', MEANING)).toEqual(['Rejected']);
  });

  it('drops the vector of a text that was edited while the model ran', async () => {
    const id = await seedItem(library, { title: 'Memo', body: 'Soup.' });
    jest.spyOn(library.localAI, 'embed').mockImplementationOnce(async (text) => {
      await editItem(library, id, { body: 'Permits.' });
      return createDeterministicVector(text);
    });

    await runQueuedJobs(library);

    expect(await listHitTitles(library, 'soup', MEANING)).toEqual([]);
    expect(await listHitTitles(library, 'permits', MEANING)).toEqual(['Memo']);
  });
});
