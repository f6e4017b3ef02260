import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { AudioClip } from '@/lib/items/item-content';
import { transcribeMemo, type TranscriptionProgress } from '@/lib/recording/transcribe-memo';
import { getErrorCode } from '@/services/coded-error';

import { useIsScreenVisible } from './use-is-screen-visible';

const INITIAL_PROGRESS: TranscriptionProgress = { fraction: 0, text: '' };

interface MemoTranscription {
  /** Null while nothing is being transcribed. */
  progress: TranscriptionProgress | null;
  errorCode: string | null;
  startTranscription(clips: readonly AudioClip[]): void;
  cancelTranscription(): void;
}

/** Leaving the screen or the app cancels, which frees the recogniser for a recording. */
export function useMemoTranscription(onTranscript: (text: string) => void): MemoTranscription {
  const { services } = useDependencies();
  const isVisible = useIsScreenVisible();
  const [activeClips, setActiveClips] = useState<readonly AudioClip[] | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const deliverTranscript = useEffectEvent(onTranscript);

  if (activeClips && !isVisible) setActiveClips(null);

  useEffect(() => {
    if (!activeClips) return;
    const controller = new AbortController();
    const { signal } = controller;
    const releaseWakeLock = services.wakeLock.acquire();
    transcribeMemo(services, activeClips, { signal, onProgress: setProgress }).then(
      (text) => {
        if (text === null) return;
        setActiveClips(null);
        deliverTranscript(text);
      },
      (error: unknown) => {
        if (signal.aborted) return;
        setActiveClips(null);
        setErrorCode(getErrorCode(error));
      },
    );
    return () => {
      controller.abort();
      releaseWakeLock();
    };
  }, [activeClips, services]);

  return {
    progress: activeClips && progress,
    errorCode,
    startTranscription(clips) {
      setErrorCode(null);
      setProgress(INITIAL_PROGRESS);
      setActiveClips(clips);
    },
    cancelTranscription: () => setActiveClips(null),
  };
}
