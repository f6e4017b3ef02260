import { concatBytes } from '@noble/hashes/utils.js';

import type { CaptureEndReason, CaptureRequest } from '@/services/audio-capture';
import type { FileStore } from '@/services/file-store';
import type { Microphone } from '@/services/microphone';

import { measureLevel } from './levels';
import { BYTES_PER_SECOND, createWavHeader } from './wav';

/** The most audio that a kill can lose. */
const FLUSH_LENGTH = BYTES_PER_SECOND;

/**
 * Records the microphone into a WAV file, which unlike an MP4 stays readable after a kill.
 * A failed write ends the capture and rejects; the audio before it remains in the file.
 */
export async function recordWav(
  fileStore: FileStore,
  microphone: Microphone,
  { filePath, signal, onLevel }: CaptureRequest,
): Promise<CaptureEndReason> {
  await fileStore.writeBytes(filePath, createWavHeader(0));
  if (signal.aborted) return 'stopped';

  const streamController = new AbortController();
  const stopStream = (): void => streamController.abort();
  signal.addEventListener('abort', stopStream);

  let buffers: Uint8Array[] = [];
  let bufferedLength = 0;
  let lastWrite = Promise.resolve();

  function flushBuffers(): void {
    const pcm = concatBytes(...buffers);
    buffers = [];
    bufferedLength = 0;
    lastWrite = lastWrite.then(() => fileStore.appendBytes(filePath, pcm));
    lastWrite.catch(stopStream);
  }

  const endReason = await microphone.streamAudio({
    signal: streamController.signal,
    onAudio(pcm) {
      onLevel(measureLevel(pcm));
      buffers.push(pcm);
      bufferedLength += pcm.length;
      if (bufferedLength >= FLUSH_LENGTH) flushBuffers();
    },
  });
  signal.removeEventListener('abort', stopStream);
  flushBuffers();
  await lastWrite;
  return endReason;
}
