import { hasLockTimeoutExpired } from './lock-timeout';

it.each([
  { intervalMs: 0, expected: false },
  { intervalMs: 59_999, expected: false },
  { intervalMs: 60_000, expected: true },
  { intervalMs: 61_000, expected: true },
  { intervalMs: -1, expected: true },
])('returns $expected after $intervalMs ms', ({ intervalMs, expected }) => {
  expect(hasLockTimeoutExpired(1_000_000, 1_000_000 + intervalMs)).toBe(expected);
});
