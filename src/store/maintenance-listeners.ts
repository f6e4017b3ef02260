import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import { purgeExpiredTombstones } from '@/lib/items/delete-item';
import { deleteOrphanFiles, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { recoverInterruptedClips } from '@/lib/recording/recover-clips';

import { api, CACHE_TAGS } from './api';
import { appLaunched, libraryChanged, startupCleanupCompleted } from './lifecycle-slice';
import type { StartListening } from './store-types';

export function startMaintenanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, extra: { library } }) {
      try {
        await library.fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
        await recoverInterruptedClips(library);
        dispatch(api.util.invalidateTags(['Drafts']));
        await library.fileStore.clearCaches();
      } finally {
        dispatch(startupCleanupCompleted());
      }
      await deleteOrphanFiles(library);
      await purgeExpiredTombstones(library);
      await truncateWriteAheadLog(library.database);
    },
  });

  startListening({
    actionCreator: libraryChanged,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    },
  });
}
