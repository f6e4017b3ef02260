import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { BiometricKind } from '@/services/authenticator';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';

/** Is undefined until the first check ends. Checks again on return from the phone's Settings. */
export function useEnrolledBiometrics(): BiometricKind | null | undefined {
  const { authenticator } = useDependencies().services;
  const isActive = useAppSelector(selectLifecycleState) === 'active';
  const [biometrics, setBiometrics] = useState<BiometricKind | null>();

  useEffect(() => {
    if (!isActive) return;
    authenticator.getEnrolledBiometrics().then(setBiometrics, () => setBiometrics(null));
  }, [authenticator, isActive]);

  return biometrics;
}
