/** All audio is captured as mono, signed 16-bit, little-endian PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;

/**
 * Why a capture ended: `stopped` by its signal, `silence` when the recogniser ended its own
 * session, `interrupted` by a call or another app, or `failed`.
 */
export type CaptureEndReason = 'stopped' | 'silence' | 'interrupted' | 'failed';

export interface CaptureRequest {
  /** The WAV file to create. It grows during the capture, and its header's sizes may be stale. */
  filePath: string;
  signal: AbortSignal;
  /** Receives the input level in 0..1, about ten times a second. */
  onLevel(level: number): void;
}
