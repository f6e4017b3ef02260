import { isLaunchOrForeground, lifecycleChanged } from '@/store/lifecycle-slice';
import type { StartListening } from '@/store/store-types';

import { appBackgrounded, appForegrounded } from './lock-slice';

export function startLockListeners(startListening: StartListening): void {
  // `inactive` does not count: iOS reports it during the Face ID prompt itself.
  startListening({
    actionCreator: lifecycleChanged,
    effect({ payload }, { dispatch }) {
      if (payload === 'background') dispatch(appBackgrounded({ now: Date.now() }));
      if (payload === 'active') dispatch(appForegrounded({ now: Date.now() }));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isLaunchOrForeground(action) ||
      state.settings.lockEnabled !== previousState.settings.lockEnabled,
    effect: (_action, { getState, extra }) =>
      extra.services.appSwitcherCover.setEnabled(getState().settings.lockEnabled),
  });
}
