import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationOutcome, Authenticator } from '@/services/authenticator';

async function convertError(
  error: LocalAuthentication.LocalAuthenticationError,
): Promise<AuthenticationOutcome> {
  switch (error) {
    case 'user_cancel':
    case 'system_cancel':
    case 'app_cancel':
    case 'user_fallback':
      return 'cancelled';
    case 'lockout':
      return 'lockedOut';
    case 'passcode_not_set':
    case 'not_enrolled': {
      // `not_enrolled` also means "no biometrics", and `noPasscode` opens the app, so check.
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      return level === LocalAuthentication.SecurityLevel.NONE ? 'noPasscode' : 'failed';
    }
    default:
      return 'failed';
  }
}

export const deviceAuthenticator: Authenticator = {
  async getEnrolledBiometrics() {
    const isEnrolled =
      (await LocalAuthentication.hasHardwareAsync()) &&
      (await LocalAuthentication.isEnrolledAsync());
    if (!isEnrolled) return null;
    // Android lists the sensors that the phone has, whether or not they are enrolled.
    if (Platform.OS === 'android') return 'other';
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFaceId = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
    return hasFaceId ? 'faceId' : 'touchId';
  },

  async authenticate({ promptMessage, cancelLabel, allowsPasscode }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
    });
    return result.success ? 'succeeded' : convertError(result.error);
  },
};
