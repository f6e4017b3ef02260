import type {
  AuthenticationOutcome,
  AuthenticationRequest,
  Authenticator,
  BiometricKind,
} from '@/services/authenticator';

export const SCREEN_LOCKS = ['biometrics', 'passcode only', 'none'] as const;
export const PROMPT_OUTCOMES = ['succeeded', 'cancelled', 'failed', 'lockedOut'] as const;

export class FakeAuthenticator implements Authenticator {
  screenLock: (typeof SCREEN_LOCKS)[number] = 'biometrics';
  /** The result of a prompt that the device is able to show. */
  outcome: (typeof PROMPT_OUTCOMES)[number] = 'succeeded';

  async getEnrolledBiometrics(): Promise<BiometricKind | null> {
    return this.screenLock === 'biometrics' ? 'faceId' : null;
  }

  async authenticate({ allowsPasscode }: AuthenticationRequest): Promise<AuthenticationOutcome> {
    if (this.screenLock === 'none') return 'noPasscode';
    if (this.screenLock === 'passcode only' && !allowsPasscode) return 'failed';
    return this.outcome;
  }
}
