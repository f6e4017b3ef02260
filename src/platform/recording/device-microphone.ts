import { AudioModule } from 'expo-audio';

import { SAMPLE_RATE_HZ, type CaptureEndReason } from '@/services/audio-capture';
import type { Microphone } from '@/services/microphone';

/** The stream has no interruption event: during a call its buffers stop arriving. */
const BUFFER_TIMEOUT_MS = 2_000;

export const deviceMicrophone: Microphone = {
  async streamAudio({ signal, onAudio }) {
    const stream = new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'int16',
    });
    let timeout: ReturnType<typeof setTimeout> | undefined;
    try {
      await stream.start();
      if (signal.aborted) return 'stopped';
      // The library falls back to the hardware's format, which would be stored as noise.
      if (stream.sampleRate !== SAMPLE_RATE_HZ || stream.channels !== 1) return 'failed';

      return await new Promise<CaptureEndReason>((resolve) => {
        function restartTimeout(): void {
          clearTimeout(timeout);
          timeout = setTimeout(() => resolve('interrupted'), BUFFER_TIMEOUT_MS);
        }
        restartTimeout();
        signal.addEventListener('abort', () => resolve('stopped'));
        stream.addListener('audioStreamBuffer', ({ data }) => {
          restartTimeout();
          onAudio(new Uint8Array(data));
        });
      });
    } catch {
      return 'failed';
    } finally {
      clearTimeout(timeout);
      stream.removeAllListeners('audioStreamBuffer');
      stream.stop();
      stream.release();
    }
  },
};
