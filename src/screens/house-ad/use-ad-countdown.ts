import { useEffect, useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectIsActiveAndUnlocked } from '@/store/lock/lock-slice';

const TICK_MS = 1_000;

/** Returns the seconds that have passed, up to `durationSec`, while the ad was visible. */
export function useAdCountdown(durationSec: number): number {
  const isVisible = useAppSelector(selectIsActiveAndUnlocked);
  const [elapsedSec, setElapsedSec] = useState(0);
  const isRunning = isVisible && elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSec((seconds) => seconds + 1), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.min(elapsedSec, durationSec);
}
