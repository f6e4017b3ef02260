import { useRef, useState } from 'react';

import { getErrorCode } from '@/services/coded-error';

import { useSyncErrorMessage } from './use-sync-error-message';

interface CloudRequest {
  isBusy: boolean;
  errorMessage: string | null;
  /** Ignores calls while a task runs, so a double tap acts once. */
  runRequest(task: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** Tracks an action that needs the cloud, whose failure stays on screen until the next attempt. */
export function useCloudRequest(): CloudRequest {
  const getErrorMessage = useSyncErrorMessage();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const isRunning = useRef(false);

  return {
    isBusy,
    errorMessage: errorCode && getErrorMessage(errorCode),
    async runRequest(task) {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsBusy(true);
      setErrorCode(null);
      await task().catch((error: unknown) => setErrorCode(getErrorCode(error)));
      setIsBusy(false);
      isRunning.current = false;
    },
    clearError: () => setErrorCode(null),
  };
}
