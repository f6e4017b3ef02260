const LOCK_TIMEOUT_MS = 60_000;

/** A negative interval counts as expired: the clock was set back, so the real one is unknown. */
export function hasLockTimeoutExpired(backgroundedAt: number, now: number): boolean {
  const intervalMs = now - backgroundedAt;
  return intervalMs < 0 || intervalMs >= LOCK_TIMEOUT_MS;
}
