import { useEffect, useRef, useState } from 'react';

import type { ImportProgress } from '@/lib/import/import-files';
import type { RecognitionProgress, TaskOptions } from '@/lib/scan/recognise-pages';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

export type PageProgress = ImportProgress | RecognitionProgress;

export interface PageTask {
  /** Null while nothing runs. */
  progress: PageProgress | null;
  /** True from `cancel` until the page in progress has finished. */
  isCancelling: boolean;
  run<Result>(task: (options: TaskOptions<PageProgress>) => Promise<Result>): Promise<Result>;
  cancel(): void;
}

/** Runs an import or a recognition, which unmounting aborts, and then reloads the drafts. */
export function usePageTask(): PageTask {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<PageProgress | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    isCancelling,
    run(task) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setIsCancelling(false);
      return task({ signal: controller.signal, onProgress: setProgress }).finally(() => {
        dispatch(api.util.invalidateTags(['Drafts']));
        setProgress(null);
      });
    },
    cancel() {
      controllerRef.current?.abort();
      setIsCancelling(true);
    },
  };
}
