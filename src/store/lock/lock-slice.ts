import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasLockTimeoutExpired } from '@/lib/lock/lock-timeout';
import type { AuthenticationOutcome } from '@/services/authenticator';
import { selectLifecycleState } from '@/store/lifecycle-slice';
import type { RootState } from '@/store/root-reducer';

interface LockState {
  /** False at launch, so that no frame shows content before the first prompt. */
  isAuthenticated: boolean;
  isPromptOpen: boolean;
  /** The outcome of the last prompt since the app locked. */
  lastOutcome: AuthenticationOutcome | null;
  backgroundedAt: number | null;
  /** The lock screen prompts once for each value, so a cancelled prompt does not reopen. */
  lockCount: number;
}

const initialState: LockState = {
  isAuthenticated: false,
  isPromptOpen: false,
  lastOutcome: null,
  backgroundedAt: null,
  lockCount: 0,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appBackgrounded(lock, { payload }: PayloadAction<{ now: number }>) {
      lock.backgroundedAt ??= payload.now;
    },
    appForegrounded(lock, { payload }: PayloadAction<{ now: number }>) {
      if (lock.backgroundedAt !== null && hasLockTimeoutExpired(lock.backgroundedAt, payload.now)) {
        lock.isAuthenticated = false;
        lock.lastOutcome = null;
        lock.lockCount += 1;
      }
      lock.backgroundedAt = null;
    },
    promptOpened(lock) {
      lock.isPromptOpen = true;
    },
    promptClosed(
      lock,
      { payload }: PayloadAction<{ outcome: AuthenticationOutcome; now: number }>,
    ) {
      lock.isPromptOpen = false;
      lock.lastOutcome = payload.outcome;
      if (payload.outcome !== 'succeeded') return;
      lock.isAuthenticated = true;
      // Android's passcode screen puts the app in the background, and that time does not count.
      if (lock.backgroundedAt !== null) lock.backgroundedAt = payload.now;
    },
  },
  selectors: { selectLock: (lock) => lock },
});

export const { appBackgrounded, appForegrounded, promptOpened, promptClosed } = lockSlice.actions;
export const { selectLock } = lockSlice.selectors;

export function selectIsLocked(state: RootState): boolean {
  return state.settings.lockEnabled && !state.lock.isAuthenticated;
}

export function selectIsActiveAndUnlocked(state: RootState): boolean {
  return selectLifecycleState(state) === 'active' && !selectIsLocked(state);
}

/** `backgroundedAt` keeps content hidden on return until the timeout has been checked. */
export function selectShouldHideContent(state: RootState): boolean {
  const isAway = selectLifecycleState(state) !== 'active' || state.lock.backgroundedAt !== null;
  return selectIsLocked(state) || (state.settings.lockEnabled && isAway);
}
