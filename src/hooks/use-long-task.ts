import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/lib/archive/progress-tracker';
import { getErrorCode } from '@/services/coded-error';

import { useDependencies } from './use-dependencies';

interface LongTask {
  /** In 0..1 while a task runs, and otherwise null. */
  progress: number | null;
  /** Why the last task failed, or null. A cancellation is not a failure. */
  error: unknown;
  /** Does nothing while a task runs. */
  runTask(task: (options: Required<TaskOptions>) => Promise<void>): Promise<void>;
  cancelTask(): void;
}

/** Runs one task at a time with the screen kept on, and cancels it on unmount. */
export function useLongTask(): LongTask {
  const { services } = useDependencies();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    error,
    async runTask(task) {
      if (controllerRef.current) return;
      const controller = new AbortController();
      controllerRef.current = controller;
      const releaseWakeLock = services.wakeLock.acquire();
      setError(null);
      setProgress(0);

      // Rounding to whole percentages limits a task to 100 renders.
      const onProgress = (value: number): void => setProgress(Math.floor(value * 100) / 100);
      await task({ signal: controller.signal, onProgress }).catch((cause: unknown) => {
        if (getErrorCode(cause) !== 'cancelled') setError(cause);
      });

      releaseWakeLock();
      controllerRef.current = null;
      setProgress(null);
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
