import type { LifecycleState } from '@/services/app-lifecycle';
import { createAppRuntime } from '@/store/create-store';
import { appLaunched, lifecycleChanged } from '@/store/lifecycle-slice';

import { createTestServices } from './create-test-services';

/** Launches the store and its listeners without a screen. The caller enables fake timers. */
export async function launchRuntime(services = createTestServices()) {
  const { store } = await createAppRuntime(services);
  store.dispatch(appLaunched());
  await jest.advanceTimersByTimeAsync(0);

  return {
    services,
    store,
    async changeLifecycle(state: LifecycleState) {
      store.dispatch(lifecycleChanged(state));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
