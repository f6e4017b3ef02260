import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { deleteEmptyDrafts } from '@/lib/drafts/list-drafts';
import { eraseAllDataIfRequested } from '@/lib/erase/erase-all-data';
import { JobQueue } from '@/lib/jobs/job-queue';
import { openLibrary } from '@/lib/library';
import type { Services } from '@/services/services';

import { startAIListeners } from './ai/ai-listeners';
import { createJobQueueListener } from './ai/job-queue-listener';
import { api } from './api';
import type { StoreDependencies } from './dependencies';
import { startLockListeners } from './lock/lock-listeners';
import { startMaintenanceListeners } from './maintenance-listeners';
import { ERASED_SLICE_NAMES, loadPersistedState, persistStateChanges } from './persistence';
import { startQuotaListeners } from './quota/quota-listeners';
import { rootReducer, type RootState } from './root-reducer';
import type { AppDispatch } from './store-types';
import { startSubscriptionListeners } from './subscription/subscription-listeners';
import { createSyncDependencies } from './sync/sync-dependencies';
import { startSyncListeners } from './sync/sync-listeners';

export interface AppRuntime {
  store: Store<RootState> & { dispatch: AppDispatch };
  dependencies: StoreDependencies;
  /** Ends all writing: a job or a question that finishes later finds the database closed. */
  close(): Promise<void>;
}

/** Opens the library and creates a store over it. Each `<App>` has its own. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  await eraseAllDataIfRequested(services, ERASED_SLICE_NAMES);
  const preloadedState = await loadPersistedState(services.keyValueStore);
  const library = await openLibrary(services);
  // A full disk must not keep the library from opening.
  await deleteEmptyDrafts(library.database).catch(() => undefined);

  const jobQueue = new JobQueue(
    library,
    createJobQueueListener(() => store.dispatch),
  );
  const dependencies = {
    services,
    library,
    jobQueue,
    ...createSyncDependencies(library, services),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    // The default handler logs the error, and logs hold no content.
    onError: () => undefined,
  });
  const store: AppRuntime['store'] = configureStore({
    reducer: rootReducer,
    preloadedState,
    // Developer tools would receive content with each action.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const stopPersisting = persistStateChanges(store, services.keyValueStore);
  // The lock's listeners are first, so that the others see the lock of the same action.
  startLockListeners(listeners.startListening);
  startQuotaListeners(listeners.startListening);
  startSubscriptionListeners(listeners.startListening);
  startMaintenanceListeners(listeners.startListening);
  startAIListeners(listeners.startListening);
  startSyncListeners(listeners.startListening);

  async function close(): Promise<void> {
    stopPersisting();
    jobQueue.pause();
    await library.database.close();
  }
  return { store, dependencies, close };
}
