import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { waitForScreen } from '../advance-time';
import { renderApp } from '../render-app';

const listeners = new Set<() => unknown>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => jest.restoreAllMocks());

/** Android calls the newest listener first, and stops at one that returns true. */
async function pressSystemBack() {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
  await waitForScreen();
}

it('asks whether to keep scanned pages', async () => {
  const { pressInOrder } = await renderApp();
  await pressInOrder('Scan', 'Take photo');

  await pressSystemBack();

  expect(screen.getByRole('button', { name: 'Keep draft' })).toBeOnTheScreen();
});

it('returns from an open page to the camera', async () => {
  const { pressInOrder } = await renderApp();
  await pressInOrder('Scan', 'Take photo', 'Page 1');

  await pressSystemBack();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('leaves the app from the lock screen, and does not reach the sheet under it', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const { press, services, changeLifecycle } = await renderApp({ settings: { lockEnabled: true } });
  await press(/^Ad:/);
  services.authenticator.outcome = 'cancelled';
  await changeLifecycle('background');
  jest.setSystemTime(Date.now() + 61_000);
  await changeLifecycle('active');

  await pressSystemBack();

  expect(exitApp).toHaveBeenCalled();
  expect(screen.getByText('Buy Premium', { includeHiddenElements: true })).toBeOnTheScreen();
});
