import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthenticator } from './device-authenticator';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const nativeModule = jest.mocked(LocalAuthentication);
const REQUEST = { promptMessage: 'Unlock', cancelLabel: 'Cancel', allowsPasscode: true };

it.each([true, false])('turns the fallback off unless allowsPasscode (%s)', async (isAllowed) => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });

  const outcome = await deviceAuthenticator.authenticate({ ...REQUEST, allowsPasscode: isAllowed });

  expect(outcome).toBe('succeeded');
  expect(nativeModule.authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
    disableDeviceFallback: !isAllowed,
  });
});

it.each([
  { error: 'user_cancel', level: 1, expected: 'cancelled' },
  { error: 'system_cancel', level: 1, expected: 'cancelled' },
  { error: 'lockout', level: 1, expected: 'lockedOut' },
  { error: 'passcode_not_set', level: 0, expected: 'noPasscode' },
  { error: 'not_enrolled', level: 0, expected: 'noPasscode' },
  { error: 'not_enrolled', level: 1, expected: 'failed' },
  { error: 'unknown: -1000, UI activation timed out', level: 0, expected: 'failed' },
])('maps $error at security level $level to $expected', async ({ error, level, expected }) => {
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(level);
  nativeModule.authenticateAsync.mockResolvedValue({
    success: false,
    error: error as LocalAuthentication.LocalAuthenticationError,
  });

  expect(await deviceAuthenticator.authenticate(REQUEST)).toBe(expected);
});

it('reports no biometrics when none are enrolled', async () => {
  nativeModule.isEnrolledAsync.mockResolvedValue(false);

  expect(await deviceAuthenticator.getEnrolledBiometrics()).toBeNull();
});

it.each([
  { type: 1, iosKind: 'touchId' },
  { type: 2, iosKind: 'faceId' },
])('names $iosKind on iOS only', async ({ type, iosKind }) => {
  nativeModule.isEnrolledAsync.mockResolvedValue(true);
  nativeModule.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

  const kind = await deviceAuthenticator.getEnrolledBiometrics();

  expect(kind).toBe(Platform.select({ ios: iosKind, android: 'other' }));
});
