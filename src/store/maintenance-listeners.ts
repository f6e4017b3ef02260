import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import { purgeExpiredTombstones } from '@/lib/items/delete-item';
import { deleteOrphanFiles, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { recoverInterruptedClips } from '@/lib/recording/recover-clips';

import { api, CACHE_TAGS } from './api';
import { appLaunched, libraryChanged, startupCleanupCompleted } from './lifecycle-slice';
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

  startListening({
    actionCreator: libraryChanged,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    },
  });
}
