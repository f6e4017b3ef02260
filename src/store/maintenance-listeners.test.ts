import { deleteItem } from '@/lib/items/delete-item';

import { createTestServices } from '../../test/create-test-services';
import { seedItem } from '../../test/seed-item';
import { createAppRuntime } from './create-store';
import { appLaunched, lifecycleChanged } from './lifecycle-slice';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it.each([
  ['at launch', appLaunched()],
  ['when the app enters the background', lifecycleChanged('background')],
])('compacts the indexes after a deletion %s', async (_name, action) => {
  const { store, dependencies } = await createAppRuntime(createTestServices());
  const { library } = dependencies;
  await deleteItem(library, await seedItem(library));

  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);

  expect(await library.database.query('SELECT uncompacted_deletion_count FROM device')).toEqual([
    { uncompacted_deletion_count: 0 },
  ]);
});
