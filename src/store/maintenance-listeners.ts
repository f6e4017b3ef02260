import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import { purgeExpiredTombstones } from '@/lib/items/delete-item';
import { deleteOrphanFiles, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { recoverInterruptedClips } from '@/lib/recording/recover-clips';
import { compactIndexes } from '@/lib/search/compact-indexes';

import { api, CACHE_TAGS } from './api';
import {
  appLaunched,
  isBackgroundTransition,
  libraryChanged,
  startupCleanupCompleted,
} from './lifecycle-slice';
import type { StartListening } from './store-types';

/** A step that fails, as on a full disk, runs again at the next launch and blocks no other. */
async function runEachStep(steps: readonly (() => Promise<unknown>)[]): Promise<void> {
  for (const step of steps) await step().catch(() => undefined);
}

export function startMaintenanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, extra: { library } }) {
      await runEachStep([
        () => library.fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
        () => recoverInterruptedClips(library),
        () => library.fileStore.clearCaches(),
      ]);
      dispatch(api.util.invalidateTags(['Drafts']));
      dispatch(startupCleanupCompleted());
      await runEachStep([
        () => deleteOrphanFiles(library),
        () => purgeExpiredTombstones(library),
        () => truncateWriteAheadLog(library.database),
      ]);
    },
  });

  // Leaving the app ends a run of deletions, and a launch completes what a kill interrupted.
  startListening({
    predicate: (action) => isBackgroundTransition(action) || startupCleanupCompleted.match(action),
    async effect(_action, { subscribe, unsubscribe, extra: { library } }) {
      unsubscribe();
      await runEachStep([() => compactIndexes(library.database)]);
      subscribe();
    },
  });

  startListening({
    actionCreator: libraryChanged,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    },
  });
}
