import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

/**
 * Returns a function that runs a press handler unless another ran just before. It is for a control
 * that replaces the one under the finger, such as Stop after Start.
 */
export function useDoubleTapGuard(): (handlePress: () => unknown) => void {
  const isBlocked = useRef(false);

  return (handlePress) => {
    if (isBlocked.current) return;
    isBlocked.current = true;
    // Unlike a clock reading, a timer also blocks a tap that was queued behind a slow render.
    setTimeout(() => (isBlocked.current = false), DOUBLE_TAP_INTERVAL_MS);
    handlePress();
  };
}
