import { readStopReason } from '@/lib/sync/sync-state';
import { api, isCompletedMutation } from '@/store/api';
import {
  appLaunched,
  appUnmounted,
  libraryChanged,
  lifecycleChanged,
  startupCleanupCompleted,
} from '@/store/lifecycle-slice';
import type { StartListening } from '@/store/store-types';

import { syncReset } from './sync-slice';
import { requestSync, syncLocalChanges } from './sync-thunks';

/** Lets a save and the AI result that follows it travel in one sync. */
const CHANGE_DELAY_MS = 5_000;

/** Jobs and answers write outside mutations, and announce it by invalidating tags. */
function mayHaveChangedRecords(action: unknown): boolean {
  return (
    isCompletedMutation(action) ||
    libraryChanged.match(action) ||
    api.util.invalidateTags.match(action)
  );
}

function isLifecycleChange(action: unknown, state: 'active' | 'background'): boolean {
  return lifecycleChanged.match(action) && action.payload === state;
}

export function startSyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, getState, extra }) {
      const stopReason = await readStopReason(extra.library.database);
      if (stopReason && !getState().settings.syncEnabled) dispatch(syncReset(stopReason));
    },
  });

  // The first sync waits for the cleanup, which deletes the files that iCloud transfers use.
  startListening({
    predicate: (action, { settings, lifecycle }) =>
      settings.syncEnabled &&
      lifecycle.isStartupCleanupComplete &&
      (startupCleanupCompleted.match(action) || isLifecycleChange(action, 'active')),
    effect: (_action, { dispatch }) => dispatch(requestSync()),
  });

  // The OS suspends the app soon after it leaves the screen.
  startListening({
    predicate: (action, { settings }) =>
      settings.syncEnabled && isLifecycleChange(action, 'background'),
    effect: (_action, { dispatch }) => dispatch(syncLocalChanges()),
  });

  // Later changes do not restart the delay, so a long queue of jobs cannot postpone the sync.
  startListening({
    predicate: (action, { settings }) => settings.syncEnabled && mayHaveChangedRecords(action),
    async effect(_action, { dispatch, getState, condition, subscribe, unsubscribe }) {
      unsubscribe();
      if (await condition(appUnmounted.match, CHANGE_DELAY_MS)) return;
      subscribe();
      // After the cloud has refused a sync, only the scheduler's backoff repeats it.
      const { errorCode } = getState().sync;
      if (errorCode === null || errorCode === 'offline') await dispatch(syncLocalChanges());
    },
  });

  startListening({
    actionCreator: appUnmounted,
    effect: (_action, { extra }) => extra.syncScheduler.stop(),
  });
}
