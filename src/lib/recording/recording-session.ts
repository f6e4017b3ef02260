import { Mutex } from 'async-mutex';

import type { Draft } from '@/lib/drafts/draft';
import { updateDraftFields } from '@/lib/drafts/edit-drafts';
import type { Library } from '@/lib/library';
import { createMediaPath, runWithReservedFiles } from '@/lib/media/media-files';
import type { CaptureEndReason, CaptureRequest } from '@/services/audio-capture';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { RecordingServices } from '@/services/recording-services';

import { finishClip, insertUnfinishedClip } from './draft-clips';
import { recordWav } from './record-wav';
import {
  createRecordingState,
  MAX_RECORDING_MS,
  RECENT_LEVEL_COUNT,
  type PauseReason,
  type RecordingState,
} from './recording-state';
import { applySpeechResult, commitInterimText, getTranscriptText } from './transcript';

const TIMER_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 1_000;
/** Recording pauses while there is still room to store the transcript and save the item. */
const MIN_FREE_BYTES = 20 * 2 ** 20;
/** A recogniser that ends sooner than this is failing, and restarting it would loop. */
const MIN_RECOGNITION_MS = 1_000;

export interface RecordingOptions {
  language: string;
  isTranscribed: boolean;
}

type SessionServices = Pick<RecordingServices, 'microphone' | 'wakeLock'>;

/**
 * Records one memo into a draft. Each pause and each recogniser restart ends a clip, so a paused
 * session holds no microphone and has nothing left to store.
 */
export class RecordingSession {
  private readonly library: Library;
  private readonly services: SessionServices;
  private readonly draftId: string;
  private readonly listeners = new Set<() => void>();
  private readonly unfinishedPaths = new Set<string>();
  private readonly transcriptMutex = new Mutex();
  private state: RecordingState;
  private language = '';
  private storedText: string;
  private finishedClipsMs: number;
  private captureController = new AbortController();
  private isFinishing = false;
  private recordingTask = Promise.resolve();

  constructor(library: Library, services: SessionServices, draft: Draft) {
    this.library = library;
    this.services = services;
    this.draftId = draft.id;
    this.state = createRecordingState(draft);
    this.storedText = draft.fields.body;
    this.finishedClipsMs = this.state.elapsedMs;
  }

  readonly getState = (): RecordingState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts or resumes. During `pausing`, the next clip starts once the current one has ended. */
  start({ language, isTranscribed }: RecordingOptions): void {
    const { status } = this.state;
    if (status === 'recording' || this.isFinishing) return;
    this.language = language;
    this.captureController = new AbortController();
    const transcription = isTranscribed ? 'live' : 'off';
    this.updateState({ status: 'recording', pauseReason: null, transcription });
    if (status !== 'pausing') this.recordingTask = this.recordUntilPaused();
  }

  /** Resolves once the microphone is released. */
  pause(reason: PauseReason): Promise<void> {
    this.requestPause(reason);
    return this.recordingTask;
  }

  /** Pauses, and rejects unless the draft then holds everything. Repeats writes that failed. */
  async finish(): Promise<void> {
    this.isFinishing = true;
    try {
      await this.pause('user');
      await this.finishClips();
      await this.storeTranscript();
    } finally {
      this.isFinishing = false;
    }
  }

  private updateState(changes: Partial<RecordingState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  private requestPause(pauseReason: PauseReason): void {
    if (this.state.status !== 'recording') return;
    this.updateState({ status: 'pausing', pauseReason });
    this.captureController.abort();
  }

  private readonly pauseAfterError = (error: unknown): void => {
    this.requestPause(getErrorCode(error) === 'diskFull' ? 'diskFull' : 'writeFailed');
  };

  private async recordUntilPaused(): Promise<void> {
    const releaseWakeLock = this.services.wakeLock.acquire();
    const checkpointTimer = setInterval(() => {
      this.runCheckpoint().catch(this.pauseAfterError);
    }, CHECKPOINT_INTERVAL_MS);

    while (this.state.status === 'recording') {
      await this.recordClip(this.language).catch(this.pauseAfterError);
    }

    clearInterval(checkpointTimer);
    releaseWakeLock();
    const elapsedMs = this.unfinishedPaths.size > 0 ? this.state.elapsedMs : this.finishedClipsMs;
    this.updateState({ status: 'paused', elapsedMs });
  }

  private async recordClip(language: string): Promise<void> {
    if (this.finishedClipsMs >= MAX_RECORDING_MS) return this.requestPause('limit');
    await this.requireFreeSpace();

    const filePath = createMediaPath(this.library, 'wav');
    const previousClipsMs = this.finishedClipsMs;
    const endReason = await runWithReservedFiles(this.library, [filePath], async () => {
      await insertUnfinishedClip(this.library, { draftId: this.draftId, filePath, language });
      this.unfinishedPaths.add(filePath);
      const timer = this.startTimer();
      try {
        return await this.captureAudio(filePath, language);
      } finally {
        clearInterval(timer);
        this.updateState({ transcript: commitInterimText(this.state.transcript) });
        await this.finishClips();
      }
    });
    this.handleCaptureEnd(endReason, this.finishedClipsMs - previousClipsMs);
    await this.storeTranscript();
  }

  private async finishClips(): Promise<void> {
    for (const filePath of this.unfinishedPaths) {
      this.finishedClipsMs += await finishClip(this.library, filePath);
      this.unfinishedPaths.delete(filePath);
    }
  }

  private startTimer(): ReturnType<typeof setInterval> {
    const startTime = this.library.getCurrentTime();
    return setInterval(() => {
      if (this.state.status !== 'recording') return;
      const clipMs = Math.max(0, this.library.getCurrentTime() - startTime);
      const elapsedMs = Math.min(MAX_RECORDING_MS, this.finishedClipsMs + clipMs);
      this.updateState({ elapsedMs });
      if (elapsedMs === MAX_RECORDING_MS) this.requestPause('limit');
    }, TIMER_INTERVAL_MS);
  }

  private captureAudio(filePath: string, language: string): Promise<CaptureEndReason> {
    const request: CaptureRequest = {
      filePath,
      signal: this.captureController.signal,
      onLevel: (level) => {
        const recentLevels = [...this.state.recentLevels, level].slice(-RECENT_LEVEL_COUNT);
        this.updateState({ recentLevels });
      },
    };
    if (this.state.transcription !== 'live') {
      return recordWav(this.library.fileStore, this.services.microphone, request);
    }
    return this.library.localAI.startTranscription({
      ...request,
      language,
      onResult: (result) => {
        const transcript = applySpeechResult(this.state.transcript, result, language);
        this.updateState({ transcript });
        if (result.isFinal) this.storeTranscript().catch(this.pauseAfterError);
      },
    });
  }

  /** Unless this requests a pause, the next clip starts at once. */
  private handleCaptureEnd(endReason: CaptureEndReason, clipMs: number): void {
    if (this.state.status !== 'recording' || endReason === 'stopped') return;
    if (endReason === 'interrupted') {
      this.requestPause('interrupted');
    } else if (this.state.transcription !== 'live') {
      this.requestPause('microphoneFailed');
    } else if (endReason === 'failed' || clipMs < MIN_RECOGNITION_MS) {
      this.updateState({ transcription: 'failed' });
    }
  }

  /** Stores interim words too: before iOS 18 the only final result comes at the end. */
  private async runCheckpoint(): Promise<void> {
    await this.storeTranscript();
    await this.requireFreeSpace();
  }

  /** Reads the text when its turn comes, so a slow disk builds no backlog of outdated writes. */
  private storeTranscript(): Promise<void> {
    return this.transcriptMutex.runExclusive(async () => {
      const body = getTranscriptText(this.state.transcript);
      if (body === this.storedText) return;
      await updateDraftFields(this.library, this.draftId, { body });
      this.storedText = body;
    });
  }

  /** The native recognisers ignore write errors, so a full disk must be detected in advance. */
  private async requireFreeSpace(): Promise<void> {
    const freeBytes = await this.library.fileStore.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) {
      throw new CodedError('diskFull', `freeBytes ${freeBytes} is below ${MIN_FREE_BYTES}`);
    }
  }
}
