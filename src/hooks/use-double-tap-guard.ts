import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs a press handler unless another ran just before. It is for a control
 * that replaces the one under the finger, such as Stop after Start.
 */
export function useDoubleTapGuard(): (handlePress: () => unknown) => void {
  const lastPressTime = useRef(-Infinity);

  return (handlePress) => {
    const now = performance.now();
    if (now - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = now;
    handlePress();
  };
}
