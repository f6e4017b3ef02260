import type { CaptureEndReason } from '@/services/audio-capture';
import type { Microphone, MicrophoneRequest } from '@/services/microphone';

import { BUFFER_DURATION_MS, getSpeechBuffer } from './synthetic-speech';

/** Streams synthetic speech in real time. */
export class FakeMicrophone implements Microphone {
  availability: 'available' | 'busy' = 'available';
  private endOpenStream: ((reason: CaptureEndReason) => void) | null = null;

  get isStreaming(): boolean {
    return this.endOpenStream !== null;
  }

  async streamAudio({ signal, onAudio }: MicrophoneRequest): Promise<CaptureEndReason> {
    if (signal.aborted) return 'stopped';
    if (this.availability === 'busy' || this.isStreaming) return 'failed';

    let bufferIndex = 0;
    const startTime = Date.now();
    // A busy browser skips ticks, and a real microphone skips no audio.
    const timer = setInterval(() => {
      const dueCount = Math.floor((Date.now() - startTime) / BUFFER_DURATION_MS);
      for (; bufferIndex < dueCount; bufferIndex += 1) onAudio(getSpeechBuffer(bufferIndex));
    }, BUFFER_DURATION_MS);
    const endReason = await new Promise<CaptureEndReason>((resolve) => {
      this.endOpenStream = resolve;
      signal.addEventListener('abort', () => resolve('stopped'));
    });
    clearInterval(timer);
    this.endOpenStream = null;
    return endReason;
  }

  /** Ends the open stream, as a call (`interrupted`) or a recogniser's timeout (`silence`) does. */
  endStream(reason: CaptureEndReason): void {
    this.endOpenStream?.(reason);
  }
}
