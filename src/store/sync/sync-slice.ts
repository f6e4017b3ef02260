import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncReport } from '@/lib/sync/sync-engine';
import type { SyncProgress } from '@/lib/sync/sync-run';
import type { StopReason } from '@/lib/sync/sync-state';

export interface SyncState {
  isRunning: boolean;
  /** Null until the running sync has found something to transfer. */
  progress: SyncProgress | null;
  /** Why the last sync failed. */
  errorCode: string | null;
  /** The report of the last sync that completed. */
  report: SyncReport | null;
  /** Why sync turned itself off. */
  stopReason: StopReason | null;
}

const INITIAL_STATE: SyncState = {
  isRunning: false,
  progress: null,
  errorCode: null,
  report: null,
  stopReason: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATE,
  reducers: {
    syncStarted(sync) {
      sync.isRunning = true;
      sync.progress = null;
    },
    syncProgressed(sync, { payload }: PayloadAction<SyncProgress>) {
      sync.progress = payload;
    },
    syncCompleted: (_sync, { payload }: PayloadAction<SyncReport>) => ({
      ...INITIAL_STATE,
      report: payload,
    }),
    syncFailed: ({ report }, { payload }: PayloadAction<string>) => ({
      ...INITIAL_STATE,
      report,
      errorCode: payload,
    }),
    /** Sync was turned on or off. The payload is null when the user did it. */
    syncReset: (_sync, { payload }: PayloadAction<StopReason | null>) => ({
      ...INITIAL_STATE,
      stopReason: payload,
    }),
  },
  selectors: { selectSync: (sync) => sync },
});

export const { syncStarted, syncProgressed, syncCompleted, syncFailed, syncReset } =
  syncSlice.actions;
export const { selectSync } = syncSlice.selectors;
