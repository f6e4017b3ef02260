import type { AuthenticationOutcome } from '@/services/authenticator';

import { launchRuntime } from '../../../test/launch-runtime';
import { selectIsLocked, selectShouldHideContent } from './lock-slice';
import { disableLock, enableLock, unlockApp } from './lock-thunks';

const PROMPT_TEXT = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function launchUnlocked() {
  const runtime = await launchRuntime();
  await runtime.store.dispatch(enableLock(PROMPT_TEXT));
  return { ...runtime, getIsLocked: () => selectIsLocked(runtime.store.getState()) };
}

it.each([
  { state: 'background', awayMs: 59_000, expected: false },
  { state: 'background', awayMs: 61_000, expected: true },
  { state: 'background', awayMs: -1_000, expected: true },
  { state: 'inactive', awayMs: 61_000, expected: false },
] as const)('is locked after $awayMs ms $state: $expected', async ({ state, awayMs, expected }) => {
  const { changeLifecycle, getIsLocked } = await launchUnlocked();
  await changeLifecycle(state);
  jest.setSystemTime(Date.now() + awayMs);

  await changeLifecycle('active');

  expect(getIsLocked()).toBe(expected);
});

it('has no state that shows content between the background and the lock', async () => {
  const { store, changeLifecycle } = await launchUnlocked();
  await changeLifecycle('background');
  jest.setSystemTime(Date.now() + 61_000);
  const hiddenStates = new Set<boolean>();
  store.subscribe(() => hiddenStates.add(selectShouldHideContent(store.getState())));

  await changeLifecycle('active');

  expect([...hiddenStates]).toEqual([true]);
});

it("does not count the time on Android's passcode screen", async () => {
  const { store, changeLifecycle, getIsLocked } = await launchUnlocked();
  await changeLifecycle('background');
  jest.setSystemTime(Date.now() + 90_000);

  await store.dispatch(unlockApp(PROMPT_TEXT));
  await changeLifecycle('active');

  expect(getIsLocked()).toBe(false);
});

it('opens one prompt at a time', async () => {
  const { store, services } = await launchUnlocked();
  const authenticate = jest
    .spyOn(services.authenticator, 'authenticate')
    .mockReturnValue(new Promise<AuthenticationOutcome>(() => {}));

  void store.dispatch(unlockApp(PROMPT_TEXT));
  void store.dispatch(unlockApp(PROMPT_TEXT));

  expect(authenticate).toHaveBeenCalledTimes(1);
});

it('stays locked when the prompt throws', async () => {
  const { services } = await launchUnlocked();
  const { store } = await launchRuntime(services);
  jest.spyOn(services.authenticator, 'authenticate').mockRejectedValue(new Error('no activity'));

  expect(await store.dispatch(unlockApp(PROMPT_TEXT))).toBe('failed');
  expect(selectIsLocked(store.getState())).toBe(true);
});

it('stays on when the check for turning it off is cancelled', async () => {
  const { store, services } = await launchUnlocked();
  services.authenticator.outcome = 'cancelled';

  await store.dispatch(disableLock(PROMPT_TEXT));

  expect(store.getState().settings.lockEnabled).toBe(true);
});

it('stays off when the check for turning it on is cancelled', async () => {
  const { store, services } = await launchRuntime();
  services.authenticator.outcome = 'cancelled';

  await store.dispatch(enableLock(PROMPT_TEXT));

  expect(store.getState().settings.lockEnabled).toBe(false);
});

it('covers the app switcher only while the lock is on', async () => {
  const { store, services } = await launchUnlocked();
  expect(services.appSwitcherCover.isEnabled).toBe(true);

  await store.dispatch(disableLock(PROMPT_TEXT));

  expect(services.appSwitcherCover.isEnabled).toBe(false);
});
