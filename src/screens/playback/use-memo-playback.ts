import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { AudioClip } from '@/lib/items/item-content';
import { getMemoDurationSec } from '@/lib/recording/memo-timeline';
import { playMemo } from '@/lib/recording/play-memo';

import { useIsScreenVisible } from './use-is-screen-visible';

const RATES = [1, 1.5, 2, 0.75];

/** A seek or a change of rate replaces the run, which restarts the player. */
interface PlaybackRun {
  clips: readonly AudioClip[];
  startSec: number;
  rate: number;
}

interface MemoPlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  rate: number;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  selectNextRate(): void;
}

export function useMemoPlayback(clips: readonly AudioClip[]): MemoPlayback {
  const { audioPlayer } = useDependencies().services;
  const isVisible = useIsScreenVisible();
  const [run, setRun] = useState<PlaybackRun | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (run && !isVisible) setRun(null);

  useEffect(() => {
    if (!run) return;
    const controller = new AbortController();
    const { signal } = controller;
    const request = { startSec: run.startSec, rate: run.rate, signal, onProgress: setPositionSec };
    void playMemo(audioPlayer, run.clips, request).then((endReason) => {
      if (signal.aborted) return;
      setRun(null);
      setHasFailed(endReason === 'failed');
      if (endReason === 'finished') setPositionSec(0);
    });
    return () => controller.abort();
  }, [audioPlayer, run]);

  return {
    isPlaying: run !== null,
    hasFailed,
    positionSec,
    rate,
    togglePlayback() {
      const startSec = positionSec < getMemoDurationSec(clips) ? positionSec : 0;
      setHasFailed(false);
      setRun(run ? null : { clips, startSec, rate });
    },
    seekTo(startSec) {
      setPositionSec(startSec);
      if (run) setRun({ clips, startSec, rate });
    },
    selectNextRate() {
      const nextRate = RATES[RATES.indexOf(rate) + 1] ?? 1;
      setRate(nextRate);
      if (run) setRun({ clips, startSec: positionSec, rate: nextRate });
    },
  };
}
