import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { createTestServices } from '../create-test-services';
import { renderApp } from '../render-app';

const TITLE = 'Salary bands';
const LOCK_TITLE = 'Sheaf is locked';

afterEach(() => jest.restoreAllMocks());

async function launchApp({ lockEnabled = true, services = createTestServices() } = {}) {
  const authenticate = jest.spyOn(services.authenticator, 'authenticate');
  const app = await renderApp({ services, items: [{ title: TITLE }], settings: { lockEnabled } });

  return {
    ...app,
    authenticate,
    /** Later prompts are cancelled. */
    async returnAfter(durationMs: number) {
      services.authenticator.outcome = 'cancelled';
      await app.changeLifecycle('background');
      jest.setSystemTime(Date.now() + durationMs);
      await app.changeLifecycle('active');
    },
    async unlock() {
      services.authenticator.outcome = 'succeeded';
      await app.press('Retry');
    },
  };
}

function createServicesWith(changes: object) {
  const services = createTestServices();
  Object.assign(services.authenticator, changes);
  return services;
}

it('8. locks after 61 s in the background, and a cancelled prompt keeps content hidden', async () => {
  const { returnAfter, authenticate } = await launchApp();
  expect(screen.getByText(TITLE)).toBeVisible();

  await returnAfter(61_000);

  expect(authenticate).toHaveBeenCalledTimes(2);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Retry' })]);
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(screen.getByText(TITLE, { includeHiddenElements: true })).not.toBeVisible();
});

describe('the lock screen', () => {
  it('does not appear after 59 s', async () => {
    const { returnAfter } = await launchApp();

    await returnAfter(59_000);

    expect(screen.getByText(TITLE)).toBeVisible();
  });

  it('hides Home at launch until Retry succeeds', async () => {
    const { unlock } = await launchApp({ services: createServicesWith({ outcome: 'cancelled' }) });
    expect(screen.queryByText(TITLE)).toBeNull();

    await unlock();

    expect(screen.getByText(TITLE)).toBeVisible();
  });

  it('stays after a short absence and does not prompt again', async () => {
    const { returnAfter, authenticate } = await launchApp();
    await returnAfter(61_000);
    authenticate.mockClear();

    await returnAfter(5_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(authenticate).not.toHaveBeenCalled();
  });

  it('hides an open sheet and shows it again after unlocking', async () => {
    const { press, returnAfter, unlock } = await launchApp();
    await press(/^Ad:/);

    await returnAfter(61_000);
    expect(screen.queryByText('Buy Premium')).toBeNull();
    await unlock();

    expect(screen.getByText('Buy Premium')).toBeVisible();
  });

  it('restores the open screen with its typed text', async () => {
    const { fill, press, returnAfter, unlock } = await launchApp();
    await press('Settings');
    await press(/^Work profile/);
    await fill('Role', 'Team lead');

    await returnAfter(61_000);
    await unlock();

    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Team lead');
  });

  it('dismisses the keyboard', async () => {
    const { returnAfter } = await launchApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await returnAfter(61_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('turns the lock off and says why when the phone has no passcode', async () => {
    const services = createServicesWith({ screenLock: 'none' });
    const { press, store } = await launchApp({ services });
    expect(screen.getByText(/This phone no longer has a passcode/)).toBeVisible();

    await press('OK');

    expect(screen.getByText(TITLE)).toBeVisible();
    expect(store.getState().settings.lockEnabled).toBe(false);
  });

  if (Platform.OS === 'android') {
    it('takes Back ahead of the screens under it, and leaves the app', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      const { press, returnAfter } = await launchApp();
      await press(/^Ad:/);
      await returnAfter(61_000);

      // Android calls the newest listener first, and stops at one that returns true.
      const [, newestListener] = addListener.mock.lastCall!;

      expect((newestListener as () => boolean)()).toBe(true);
      expect(exitApp).toHaveBeenCalled();
    });
  }
});

it.each([true, false])('hides content in the app switcher if lockEnabled (%s)', async (isOn) => {
  const { changeLifecycle } = await launchApp({ lockEnabled: isOn });

  await changeLifecycle('inactive');

  expect(screen.queryAllByText(TITLE)).toHaveLength(isOn ? 0 : 1);
});

describe('the App lock switch', () => {
  it('turns on after a check that allows only biometrics', async () => {
    const { press, authenticate } = await launchApp({ lockEnabled: false });
    await press('Settings');

    await press('App lock', 'switch');

    expect(authenticate.mock.calls).toMatchObject([[{ allowsPasscode: false }]]);
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it.each([true, false])('stays at %s when the check is cancelled', async (lockEnabled) => {
    const { press, services, store } = await launchApp({ lockEnabled });
    await press('Settings');
    services.authenticator.outcome = 'cancelled';

    await press('App lock', 'switch');

    expect(store.getState().settings.lockEnabled).toBe(lockEnabled);
  });

  it('turns off by passcode once biometrics are removed, and is then disabled', async () => {
    const services = createServicesWith({ screenLock: 'passcode only' });
    const { press } = await launchApp({ services });
    await press('Settings');

    await press('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock', checked: false })).toBeDisabled();
    expect(screen.getByText(/Set up face or fingerprint unlock/)).toBeVisible();
  });
});
