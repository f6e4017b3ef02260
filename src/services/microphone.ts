import type { CaptureEndReason } from './audio-capture';

export interface MicrophoneRequest {
  signal: AbortSignal;
  /** Receives about 100 ms of PCM at `SAMPLE_RATE_HZ` on each call. */
  onAudio(pcm: Uint8Array): void;
}

/** Captures audio without recognition. It cannot run beside the speech recogniser. */
export interface Microphone {
  /** Resolves, and never rejects, once the microphone is released. */
  streamAudio(request: MicrophoneRequest): Promise<CaptureEndReason>;
}
