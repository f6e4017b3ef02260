import { useRef } from 'react';

import { useErrorMessage } from './use-error-message';
import { useOverlays } from './use-overlays';

/**
 * Returns a function that runs a user's action and shows its failure in a toast. It ignores calls
 * while an action runs, so a double tap acts once.
 */
export function useAction(): (action: () => Promise<unknown>) => Promise<void> {
  const { showToast } = useOverlays();
  const getErrorMessage = useErrorMessage();
  const isRunning = useRef(false);

  return async (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error));
    }
    isRunning.current = false;
  };
}
