import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { ImportProgress } from '@/lib/import/import-files';
import type { PageTaskOptions } from '@/lib/scan/page-task';
import type { RecognitionProgress } from '@/lib/scan/recognise-pages';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

export type PageProgress = ImportProgress | RecognitionProgress;

export interface PageTask {
  /** Null while nothing runs. */
  progress: PageProgress | null;
  /** True from `cancelTask` until the page in progress has finished. */
  isCancelling: boolean;
  runTask<Result>(
    task: (options: PageTaskOptions<PageProgress>) => Promise<Result>,
  ): Promise<Result>;
  cancelTask(): void;
}

/** Runs an import or a recognition with the screen kept on, and aborts it on unmount. */
export function usePageTask(): PageTask {
  const dispatch = useAppDispatch();
  const { wakeLock } = useDependencies().services;
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<PageProgress | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    isCancelling,
    runTask(task) {
      const controller = new AbortController();
      controllerRef.current = controller;
      const releaseWakeLock = wakeLock.acquire();
      setIsCancelling(false);
      return task({ signal: controller.signal, onProgress: setProgress }).finally(() => {
        releaseWakeLock();
        dispatch(api.util.invalidateTags(['Drafts']));
        setProgress(null);
      });
    },
    cancelTask() {
      controllerRef.current?.abort();
      setIsCancelling(true);
    },
  };
}
