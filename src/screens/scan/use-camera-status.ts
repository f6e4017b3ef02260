import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { CameraPermission } from '@/services/camera';

export interface CameraStatus {
  state: 'checking' | 'available' | 'denied' | 'unavailable';
  reportError(): void;
  retryCamera(): void;
}

/** Asks for the permission at each attempt, and reads it again when the user returns from Settings. */
export function useCameraStatus(): CameraStatus {
  const { appLifecycle, camera } = useDependencies().services;
  const [state, setState] = useState<CameraStatus['state']>('checking');
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    function applyPermission(permission: Promise<CameraPermission>): void {
      permission.then(
        (result) => setState(result === 'granted' ? 'available' : 'denied'),
        () => setState('unavailable'),
      );
    }

    applyPermission(camera.requestPermission());
    // Android's prompt itself pauses the app, so prompting on return would loop.
    return appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active') applyPermission(camera.getPermission());
    });
  }, [appLifecycle, camera, attemptIndex]);

  return {
    state,
    reportError: () => setState('unavailable'),
    retryCamera: () => setAttemptIndex(attemptIndex + 1),
  };
}
