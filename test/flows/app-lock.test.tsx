import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { listDrafts } from '@/lib/drafts/list-drafts';

import { advanceTime } from '../advance-time';
import { createTestServices } from '../create-test-services';
import { FIXED_PAGE_TEXT } from '../fakes/fake-local-ai';
import { FIXED_TRANSCRIPT } from '../fakes/recording-fakes';
import { createCachedPhoto } from '../fakes/scan-fakes';
import { renderApp } from '../render-app';

const TITLE = 'Salary bands';
const ITEM = { title: TITLE, source: 'scan' as const, pageTexts: ['Grades'] };
const LOCK_TITLE = 'Sheaf is locked';

afterEach(() => jest.restoreAllMocks());

async function launchWithLock({ lockEnabled = true, services = createTestServices() } = {}) {
  const authenticate = jest.spyOn(services.authenticator, 'authenticate');
  const app = await renderApp({ services, items: [ITEM], settings: { lockEnabled } });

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

describe('the lock screen', () => {
  it('hides Home at launch until Retry succeeds', async () => {
    const { unlock } = await launchWithLock({
      services: createServicesWith({ outcome: 'cancelled' }),
    });
    expect(screen.queryByText(TITLE)).toBeNull();

    await unlock();

    expect(screen.getByText(TITLE)).toBeVisible();
  });

  it('stays after a short absence and does not prompt again', async () => {
    const { returnAfter, authenticate } = await launchWithLock();
    await returnAfter(61_000);
    authenticate.mockClear();

    await returnAfter(5_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(authenticate).not.toHaveBeenCalled();
  });

  it('hides an open sheet and shows it again after unlocking', async () => {
    const { press, returnAfter, unlock } = await launchWithLock();
    await press(/^Ad:/);

    await returnAfter(61_000);
    expect(screen.queryByText('Buy Premium')).toBeNull();
    await unlock();

    expect(screen.getByText('Buy Premium')).toBeVisible();
  });

  it('hides an open page viewer and shows it again after unlocking', async () => {
    const { pressInOrder, returnAfter, unlock } = await launchWithLock();
    await pressInOrder(new RegExp(TITLE), /^Open page 1/);

    await returnAfter(61_000);
    expect(screen.queryByText('Page 1 of 1')).toBeNull();
    await unlock();

    expect(screen.getByText('Page 1 of 1')).toBeVisible();
  });

  it('hides an open draft and restores its typed text', async () => {
    const { fill, press, returnAfter, unlock } = await launchWithLock();
    await press('New note');
    await fill('Text', 'Call supplier at 3');

    await returnAfter(61_000);
    expect(screen.queryByLabelText('Text')).toBeNull();
    await unlock();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Call supplier at 3');
  });

  it('keeps a memo that paused when the user left', async () => {
    const { pressInOrder, returnAfter, unlock } = await launchWithLock();
    await pressInOrder('Record', 'Start recording');
    await advanceTime(2_000);

    await returnAfter(70_000);
    await unlock();

    expect(screen.getByText('Paused at 0:03 when you left')).toBeVisible();
    expect(screen.getByText(FIXED_TRANSCRIPT)).toBeVisible();
  });

  describe('over a permission dialog that stayed open for 61 s', () => {
    async function grantMicrophoneLate() {
      const app = await launchWithLock();
      jest
        .spyOn(app.services.recordingPermissions, 'requestPermission')
        .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_000, true)));
      await app.pressInOrder('Record', 'Start recording');
      await app.returnAfter(61_000);
      const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
      await advanceTime(2_000);
      await advanceTime(2_000);
      return { ...app, announce };
    }

    it('leaves the microphone off', async () => {
      const { unlock } = await grantMicrophoneLate();

      await unlock();

      expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    });

    it('announces nothing from the screen under it', async () => {
      const { announce } = await grantMicrophoneLate();

      expect(announce).not.toHaveBeenCalled();
    });
  });

  it('dismisses the keyboard', async () => {
    const { returnAfter } = await launchWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await returnAfter(61_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('turns the lock off and says why when the phone has no passcode', async () => {
    const services = createServicesWith({ screenLock: 'none' });
    const { press, store } = await launchWithLock({ services });
    expect(screen.getByText(/This phone no longer has a passcode/)).toBeVisible();

    await press('OK');

    expect(screen.getByText(TITLE)).toBeVisible();
    expect(store.getState().settings.lockEnabled).toBe(false);
  });
});

it.each([true, false])('hides content in the app switcher if lockEnabled (%s)', async (isOn) => {
  const { changeLifecycle } = await launchWithLock({ lockEnabled: isOn });

  await changeLifecycle('inactive');

  expect(screen.queryAllByText(TITLE)).toHaveLength(isOn ? 0 : 1);
});

describe('a share that arrives while the app is locked', () => {
  async function sharePhotos(labels: string[]) {
    const services = createServicesWith({ outcome: 'cancelled' });
    const app = await launchWithLock({ services });
    for (const label of labels) {
      await app.changeLifecycle('background');
      services.shareInbox.deliverShare({ files: [createCachedPhoto(services.fileStore, label)] });
      await app.changeLifecycle('active');
    }
    return app;
  }

  it('opens in the editor only after the unlock, however often it was delivered', async () => {
    const { unlock } = await sharePhotos(['board', 'board', 'board']);
    expect(screen.queryByLabelText('Text', { includeHiddenElements: true })).toBeNull();

    await unlock();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue(FIXED_PAGE_TEXT);
  });

  it('is a draft after a kill, even when a later share replaced it in the inbox', async () => {
    const { services, view } = await sharePhotos(['agenda', 'board']);
    view.unmount();

    const { library } = await renderApp({ services });

    expect(await listDrafts(library.database)).toMatchObject([{ pageCount: 1 }, { pageCount: 1 }]);
  });
});

describe('the App lock switch', () => {
  it('turns on after a check that allows only biometrics', async () => {
    const { press, authenticate } = await launchWithLock({ lockEnabled: false });
    await press('Settings');

    await press('App lock', 'switch');

    expect(authenticate.mock.calls).toMatchObject([[{ allowsPasscode: false }]]);
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it('turns off by passcode once biometrics are removed, and is then disabled', async () => {
    const services = createServicesWith({ screenLock: 'passcode only' });
    const { press } = await launchWithLock({ services });
    await press('Settings');

    await press('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock', checked: false })).toBeDisabled();
    expect(screen.getByText(/Set up face or fingerprint unlock/)).toBeVisible();
  });
});
