import { readItemDetail } from '@/lib/items/item-detail';
import { api, createQueryFn } from '@/store/api';
import { createAppRuntime } from '@/store/create-store';
import { appLaunched, lifecycleChanged } from '@/store/lifecycle-slice';

import { createTestServices } from '../../../test/create-test-services';
import { seedItem } from '../../../test/seed-item';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    countPendingItems: build.query({
      queryFn: createQueryFn(async ({ library }) => {
        fetchCount += 1;
        const rows = await library.database.query(`SELECT 1 FROM items WHERE ai_status <> 'done'`);
        return rows.length;
      }),
      providesTags: ['Items'],
    }),
    downloadForever: build.mutation({ queryFn: () => new Promise(() => {}) }),
  }),
});

let fetchCount;
let services;
let store;
let library;

beforeEach(async () => {
  jest.useFakeTimers();
  fetchCount = 0;
  services = createTestServices();
  const runtime = await createAppRuntime(services);
  store = runtime.store;
  library = runtime.dependencies.library;
});

afterEach(() => void jest.useRealTimers());

async function dispatchAndSettle(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function launchWithBacklog(itemCount) {
  for (let index = 0; index < itemCount; index++) await seedItem(library);
  await dispatchAndSettle(endpoints.countPendingItems.initiate(undefined));
  await dispatchAndSettle(appLaunched());
}

function getShownPendingCount() {
  return endpoints.countPendingItems.select(undefined)(store.getState()).data;
}

it('shows the last result of a backlog without a delay', async () => {
  await launchWithBacklog(3);
  expect(getShownPendingCount()).toBe(0);
});

it('does not refetch after each job of a backlog', async () => {
  await launchWithBacklog(20);
  expect(fetchCount).toBeLessThan(5);
});

it('shows a result while an unrelated mutation is pending', async () => {
  store.dispatch(endpoints.downloadForever.initiate(undefined));
  await launchWithBacklog(1);
  expect(getShownPendingCount()).toBe(0);
});

it('stores the availability at the next foreground after a failed write', async () => {
  await dispatchAndSettle(appLaunched());
  services.localAI.available = async () => ({ isAvailable: false, reason: 'osTooOld' });
  jest.spyOn(library.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
  await dispatchAndSettle(lifecycleChanged('active'));

  await dispatchAndSettle(lifecycleChanged('active'));

  const item = await readItemDetail(library.database, await seedItem(library));
  expect(item.aiStatus).toBe('unsupported');
});
