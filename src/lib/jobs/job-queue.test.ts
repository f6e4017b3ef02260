import { readItemDetail } from '@/lib/items/item-detail';
import { openLibrary } from '@/lib/library';
import { storeAIAvailability } from '@/lib/organise/ai-status';
import { CodedError } from '@/services/coded-error';

import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { FIXED_ORGANISE_OUTPUT } from '../../../test/fakes/fake-local-ai';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { seedItem } from '../../../test/seed-item';
import { JobQueue } from './job-queue';

const OUTPUT = JSON.stringify(FIXED_ORGANISE_OUTPUT);

let connection;
let library;
let queue;
let listener;
/** The title of each item that reached the model, in order. */
let organisedTitles;
let onOrganise;

beforeEach(async () => {
  let currentTime = 1_000;
  connection = createSqliteDatabase();
  library = await createTestLibrary({
    database: connection,
    getCurrentTime: () => (currentTime += 10),
  });
  listener = { onJobComplete: jest.fn(), onModelUnavailable: jest.fn() };
  queue = new JobQueue(library, listener);
  organisedTitles = [];
  onOrganise = () => {};
  library.localAI.organise = async ({ prompt }) => {
    const [title] = JSON.parse(prompt).document.split('\n');
    organisedTitles.push(title);
    await onOrganise(title);
    return OUTPUT;
  };
});

afterEach(() => {
  queue.pause();
  jest.useRealTimers();
});

async function seedItems(titles) {
  const itemIds = [];
  for (const title of titles) itemIds.push(await seedItem(library, { title }));
  return itemIds;
}

async function runQueue() {
  queue.resume();
  await queue.waitUntilIdle();
}

it('resumes a backlog of 2,000 items at the 301st after a kill', async () => {
  await storeAIAvailability(library, false);
  await seedItems(Array.from({ length: 2_000 }, (_value, index) => `Item ${2_000 - index}`));
  await storeAIAvailability(library, true);
  onOrganise = () => organisedTitles.length >= 300 && queue.pause();
  await runQueue();

  queue = new JobQueue(
    await openLibrary({ ...library, openDatabase: async () => connection }),
    listener,
  );
  await runQueue();

  expect(organisedTitles.slice(299)).toEqual(['Item 300', 'Item 301']);
});

it('organises a new item before the backlog', async () => {
  await seedItems(['Oldest', 'Older', 'Old']);
  onOrganise = (title) => title === 'Old' && seedItems(['New scan']);
  await runQueue();
  expect(organisedTitles).toEqual(['Old', 'New scan', 'Older', 'Oldest']);
});

it('marks an item that always throws as failed and goes on', async () => {
  const itemIds = await seedItems(['Good', 'Bad']);
  onOrganise = (title) => title === 'Bad' && Promise.reject(new Error('engine crashed'));
  await runQueuedJobs(library);

  const items = await Promise.all(itemIds.map((id) => readItemDetail(library.database, id)));
  expect(items.map((item) => item.aiStatus)).toEqual(['done', 'failed']);
});

it('lets a question use the model before the next job', async () => {
  await seedItems(['Second', 'First']);
  onOrganise = (title) => {
    if (title === 'First')
      void library.modelMutex.runExclusive(() => organisedTitles.push('question'));
  };
  await runQueue();
  expect(organisedTitles).toEqual(['First', 'question', 'Second']);
});

it('retries a busy model after a delay that doubles', async () => {
  jest.useFakeTimers();
  await seedItems(['Item']);
  onOrganise = () => Promise.reject(new CodedError('modelBusy', 'busy'));
  await runQueue();

  const attemptCounts = [];
  for (const delayMs of [4_999, 1, 9_999, 1]) {
    await jest.advanceTimersByTimeAsync(delayMs);
    attemptCounts.push(organisedTitles.length);
  }
  expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

it('reports a model that has become unavailable', async () => {
  await seedItems(['Item']);
  onOrganise = () => Promise.reject(new CodedError('modelUnavailable', 'unavailable'));
  await runQueue();
  expect(listener.onModelUnavailable).toHaveBeenCalledTimes(1);
});

describe('an item whose embedder is not on the device', () => {
  let prepareEmbedder;

  beforeEach(() => {
    jest.useFakeTimers();
    library.localAI.embedderInfo.isReady = false;
    prepareEmbedder = jest.spyOn(library.localAI, 'prepareEmbedder');
  });

  it('is embedded once the queue has downloaded the embedder', async () => {
    await seedItems(['Item']);

    await runQueue();
    await jest.advanceTimersByTimeAsync(0);

    expect(await library.database.query('SELECT 1 FROM chunk_vectors')).toHaveLength(1);
  });

  it('does not delay other jobs during the download', async () => {
    prepareEmbedder.mockReturnValue(new Promise(() => {}));
    await seedItems(['Second', 'First']);

    await runQueue();

    expect(organisedTitles).toEqual(['First', 'Second']);
  });

  it('shares one download request with the other items of its language', async () => {
    prepareEmbedder.mockRejectedValue(new Error('offline'));
    await seedItems(['Second', 'First']);

    await runQueue();

    expect(prepareEmbedder.mock.calls).toEqual([['en']]);
  });
});
