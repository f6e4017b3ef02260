export type BiometricKind = 'faceId' | 'touchId' | 'other';

export interface AuthenticationRequest {
  promptMessage: string;
  cancelLabel: string;
  allowsPasscode: boolean;
}

/** `noPasscode` means that the device has no screen lock at all, so no prompt can succeed. */
export type AuthenticationOutcome =
  'succeeded' | 'cancelled' | 'failed' | 'lockedOut' | 'noPasscode';

/** The phone's own biometric and passcode prompt. It shows one prompt at a time. */
export interface Authenticator {
  /** Returns null when no face or fingerprint is enrolled. */
  getEnrolledBiometrics(): Promise<BiometricKind | null>;
  authenticate(request: AuthenticationRequest): Promise<AuthenticationOutcome>;
}
