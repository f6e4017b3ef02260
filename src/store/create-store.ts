import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { deleteEmptyDrafts } from '@/lib/drafts/list-drafts';
import { JobQueue } from '@/lib/jobs/job-queue';
import { openLibrary } from '@/lib/library';
import type { Services } from '@/services/services';

import { handleJobComplete, refreshAIAvailability, startAIListeners } from './ai/ai-listeners';
import { api } from './api';
import type { StoreDependencies } from './dependencies';
import { startMaintenanceListeners } from './maintenance-listeners';
import { loadPersistedState, persistStateChanges } from './persistence';
import { rootReducer, type RootState } from './root-reducer';
import type { AppDispatch } from './store-types';
import { createSyncDependencies } from './sync/sync-dependencies';
import { startSyncListeners } from './sync/sync-listeners';

export interface AppRuntime {
  store: Store<RootState> & { dispatch: AppDispatch };
  dependencies: StoreDependencies;
}

/** Opens the library and creates a store over it. Each `<App>` has its own. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const preloadedState = await loadPersistedState(services.keyValueStore);
  const library = await openLibrary(services);
  // A full disk must not keep the library from opening.
  await deleteEmptyDrafts(library.database).catch(() => undefined);

  const jobQueue = new JobQueue(library, {
    onJobComplete: (job) => store.dispatch(handleJobComplete(job)),
    onModelUnavailable: () => void store.dispatch(refreshAIAvailability()),
  });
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

  persistStateChanges(store, services.keyValueStore);
  startMaintenanceListeners(listeners.startListening);
  startAIListeners(listeners.startListening);
  startSyncListeners(listeners.startListening);
  return { store, dependencies };
}
