import debounce from 'lodash.debounce';

import { deleteKeys, deleteOwnCloudCopy } from '@/lib/sync/cloud-copy';
import { DOWNLOAD_DIRECTORY } from '@/lib/sync/media-transfer';
import { hasRecordChanges } from '@/lib/sync/record-changes';
import type { SyncReport } from '@/lib/sync/sync-engine';
import type { SyncProgress } from '@/lib/sync/sync-run';
import { isStopReason, writeStopReason, type StopReason } from '@/lib/sync/sync-state';
import { getErrorCode } from '@/services/coded-error';
import { api, CACHE_TAGS } from '@/store/api';
import { libraryChanged } from '@/store/lifecycle-slice';
import { settingsChanged } from '@/store/settings-slice';
import type { AppThunk } from '@/store/store-types';

import { syncCompleted, syncFailed, syncProgressed, syncReset, syncStarted } from './sync-slice';

const PROGRESS_INTERVAL_MS = 200;
const SCREEN_REFRESH_INTERVAL_MS = 2_000;

/** Runs the engine, and limits how often its events reach the screens. */
function runEngine(signal: AbortSignal): AppThunk<Promise<SyncReport>> {
  return async (dispatch, _getState, { syncEngine }) => {
    const onProgress = debounce(
      (progress: SyncProgress) => dispatch(syncProgressed(progress)),
      PROGRESS_INTERVAL_MS,
      { leading: true, maxWait: PROGRESS_INTERVAL_MS },
    );
    // `libraryChanged` waits for the end, because it starts AI jobs whose results may yet arrive.
    const refreshScreens = debounce(
      () => dispatch(api.util.invalidateTags([...CACHE_TAGS])),
      SCREEN_REFRESH_INTERVAL_MS,
      { maxWait: SCREEN_REFRESH_INTERVAL_MS },
    );
    let hasLibraryChanged = false;
    function onLibraryChange(): void {
      hasLibraryChanged = true;
      refreshScreens();
    }

    try {
      return await syncEngine.sync({ onProgress, onLibraryChange }, signal);
    } finally {
      onProgress.cancel();
      refreshScreens.cancel();
      if (hasLibraryChanged) dispatch(libraryChanged());
    }
  };
}

function storeSyncSwitch(syncEnabled: boolean, reason: StopReason | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { library }) => {
    dispatch(settingsChanged({ syncEnabled }));
    dispatch(syncReset(reason));
    // A full disk must not keep sync from stopping. The reason is then lost at the next launch.
    await writeStopReason(library, reason).catch(() => undefined);
  };
}

/** Resolves true when a later sync can do what this one could not. */
function runSync(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { library }) => {
    if (!getState().settings.syncEnabled) return false;
    dispatch(syncStarted());
    try {
      const report = await dispatch(runEngine(signal));
      if (signal.aborted) return false;
      dispatch(syncCompleted(report));
      if (!report.isUploading) dispatch(settingsChanged({ lastSyncAt: library.getCurrentTime() }));
      return report.waitingCount > 0 || report.isUploading;
    } catch (error) {
      if (signal.aborted) return false;
      const errorCode = getErrorCode(error);
      if (isStopReason(errorCode)) await dispatch(storeSyncSwitch(false, errorCode));
      else dispatch(syncFailed(errorCode));
      return !isStopReason(errorCode);
    }
  };
}

/** Does nothing while sync is off. Its outcome is in the slice, so it does not reject. */
export function requestSync(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncScheduler }) =>
    syncScheduler.request((signal) => dispatch(runSync(signal)));
}

export function syncLocalChanges(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { library }) => {
    if (await hasRecordChanges(library.database)) await dispatch(requestSync());
  };
}

export function enableSync(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(storeSyncSwitch(true, null));
    void dispatch(requestSync());
  };
}

/** Keeps the library and the key. Resolves when a running sync has ended. */
export function disableSync(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncScheduler }) => {
    await Promise.all([syncScheduler.stop(), dispatch(storeSyncSwitch(false, null))]);
  };
}

export function removeDamagedObjects(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncEngine }) => {
    await syncEngine.deleteDamagedObjects();
    await dispatch(requestSync());
  };
}

export function syncWithoutMissingMedia(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncEngine }) => {
    syncEngine.acceptMissingMedia();
    return dispatch(requestSync());
  };
}

/** After a failure, sync that was on continues, and stops by itself if its marker is gone. */
export function removeCloudCopy(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const wasEnabled = getState().settings.syncEnabled;
    await dispatch(disableSync());
    try {
      await deleteOwnCloudCopy(services);
    } catch (error) {
      if (wasEnabled) await dispatch(enableSync());
      throw error;
    }
  };
}

/** Turns sync off and deletes its keys and files from this device. It leaves the cloud as it is. */
export function removeSyncFromDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(disableSync());
    await deleteKeys(services);
    await services.fileStore.deleteDirectory(DOWNLOAD_DIRECTORY);
    dispatch(settingsChanged({ lastSyncAt: null }));
  };
}
