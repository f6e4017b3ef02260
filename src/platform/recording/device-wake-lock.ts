import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/wake-lock';

let lockCount = 0;

export const deviceWakeLock: WakeLock = {
  acquire() {
    lockCount += 1;
    const tag = `wake-lock-${lockCount}`;
    // Both calls reject on Android when there is no activity, and then there is no screen to hold.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
