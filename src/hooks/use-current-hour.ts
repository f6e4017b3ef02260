import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 30_000;

// Every row of a list subscribes, so all subscribers share one timer.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), CHECK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function getCurrentHour(): number {
  return dayjs().startOf('hour').valueOf();
}

/** Returns the start of the current hour, and renders again when that changes. */
export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentHour);
}
