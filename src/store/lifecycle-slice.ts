import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '@/services/app-lifecycle';

/** Dispatched once, after the first render. */
export const appLaunched = createAction('lifecycle/appLaunched');

/** Dispatched when `<App>` unmounts. Listeners stop their timers and subscriptions. */
export const appUnmounted = createAction('lifecycle/appUnmounted');

/** Dispatched after a change to content that no mutation made, such as by sync or restore. */
export const libraryChanged = createAction('lifecycle/libraryChanged');

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { state: 'active' as LifecycleState, isStartupCleanupComplete: false },
  reducers: {
    lifecycleChanged(lifecycle, { payload }: PayloadAction<LifecycleState>) {
      lifecycle.state = payload;
    },
    /** Scratch files and caches have been emptied, so new ones are safe to write. */
    startupCleanupCompleted(lifecycle) {
      lifecycle.isStartupCleanupComplete = true;
    },
  },
  selectors: { selectLifecycleState: (lifecycle) => lifecycle.state },
});

export const { lifecycleChanged, startupCleanupCompleted } = lifecycleSlice.actions;
export const { selectLifecycleState } = lifecycleSlice.selectors;

export function isLaunchOrForeground(action: unknown): boolean {
  return (
    appLaunched.match(action) || (lifecycleChanged.match(action) && action.payload === 'active')
  );
}

export function isBackgroundTransition(action: unknown): boolean {
  return lifecycleChanged.match(action) && action.payload === 'background';
}
