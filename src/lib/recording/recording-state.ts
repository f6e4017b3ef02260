import type { Draft } from '@/lib/drafts/draft';

import { getMemoDurationSec } from './memo-timeline';
import type { Transcript } from './transcript';

export const MAX_RECORDING_MS = 30 * 60_000;
export const LIMIT_WARNING_MS = 2 * 60_000;
export const RECENT_LEVEL_COUNT = 64;

export type PauseReason =
  'user' | 'background' | 'interrupted' | 'limit' | 'diskFull' | 'microphoneFailed' | 'writeFailed';

export interface RecordingState {
  /** During `pausing` the timer has stopped, and the recogniser delivers its last words. */
  status: 'idle' | 'recording' | 'pausing' | 'paused';
  pauseReason: PauseReason | null;
  /** `failed` means that the recogniser failed and audio alone is recorded. */
  transcription: 'live' | 'off' | 'failed';
  elapsedMs: number;
  /** The latest input levels, oldest first. */
  recentLevels: readonly number[];
  transcript: Transcript;
}

export function createRecordingState({ clips, fields }: Draft): RecordingState {
  return {
    status: clips.length > 0 ? 'paused' : 'idle',
    pauseReason: null,
    transcription: 'off',
    elapsedMs: getMemoDurationSec(clips) * 1000,
    recentLevels: [],
    transcript: { finalText: fields.body, interimText: '' },
  };
}

/** What the screen shows. A session that paused before it captured anything is still `idle`. */
export type RecordingPhase = 'idle' | 'recording' | 'paused';

export function getRecordingPhase({
  status,
  elapsedMs,
  transcript,
}: RecordingState): RecordingPhase {
  if (status === 'recording') return 'recording';
  return status === 'pausing' || elapsedMs > 0 || transcript.finalText !== '' ? 'paused' : 'idle';
}
