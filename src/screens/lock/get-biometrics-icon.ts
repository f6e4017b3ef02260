import type { IconName } from '@/components/atoms/icon';
import type { BiometricKind } from '@/services/authenticator';

export function getBiometricsIcon(biometrics: BiometricKind | null | undefined): IconName {
  if (!biometrics) return 'lock';
  return biometrics === 'faceId' ? 'faceId' : 'fingerprint';
}
