import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAppSwitcherCover } from './device-app-switcher-cover';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function listNativeCalls() {
  return Object.entries(ScreenCapture).flatMap(([name, value]) =>
    jest.isMockFunction(value) ? value.mock.calls.map((values) => [name, ...values]) : [],
  );
}

it('blurs fully on iOS and sets FLAG_SECURE on Android', async () => {
  await deviceAppSwitcherCover.setEnabled(true);

  expect(listNativeCalls()).toEqual([
    Platform.OS === 'ios' ? ['enableAppSwitcherProtectionAsync', 1] : ['preventScreenCaptureAsync'],
  ]);
});

it("removes the platform's cover when disabled", async () => {
  await deviceAppSwitcherCover.setEnabled(false);

  expect(listNativeCalls()).toEqual([
    [Platform.OS === 'ios' ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
  ]);
});
