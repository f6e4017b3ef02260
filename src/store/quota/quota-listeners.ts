import { getNextLocalMidnight } from '@/lib/quota/quota';
import { appUnmounted, isLaunchOrForeground } from '@/store/lifecycle-slice';
import type { StartListening } from '@/store/store-types';

import { refreshQuota } from './quota-thunks';

export function startQuotaListeners(startListening: StartListening): void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  // Timers stop in the background, and the time zone can change there.
  startListening({
    predicate: isLaunchOrForeground,
    effect(_action, { dispatch }) {
      function refreshAndSchedule(): void {
        const now = Date.now();
        dispatch(refreshQuota());
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshAndSchedule, getNextLocalMidnight(now) - now);
      }
      refreshAndSchedule();
    },
  });

  startListening({ actionCreator: appUnmounted, effect: () => clearTimeout(midnightTimer) });
}
