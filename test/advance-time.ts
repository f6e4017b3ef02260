import { act } from '@testing-library/react-native';

/** Long enough for a sheet to open or close. */
const SETTLE_DURATION_MS = 500;

/** Advances Jest's fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React renders when `act` ends, and a screen's effects then load data that renders again. */
export async function waitForScreen(): Promise<void> {
  await advanceTime(0);
  await advanceTime();
  await advanceTime();
}
