import type { FileStore } from '@/services/file-store';

import { BYTES_PER_SAMPLE, BYTES_PER_SECOND, type WavLayout } from './wav';

const FULL_SCALE_AMPLITUDE = 32_768;
const SILENCE_DECIBELS = -60;
const MAX_LEVEL_COUNT = 64;
const MIN_INTERVAL_BYTES = BYTES_PER_SECOND / 10;
/** Only the start of each interval is read, so 30 minutes cost no more than 16 seconds. */
const MAX_WINDOW_BYTES = BYTES_PER_SECOND / 4;

/** Returns the peak of `pcm` in 0..1, linear in decibels from -60 to 0. */
export function measureLevel(pcm: Uint8Array): number {
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  let peak = 0;
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= pcm.length; offset += BYTES_PER_SAMPLE) {
    peak = Math.max(peak, Math.abs(view.getInt16(offset, true)));
  }
  const decibels = 20 * Math.log10(peak / FULL_SCALE_AMPLITUDE);
  return Math.round(Math.max(0, 1 - decibels / SILENCE_DECIBELS) * 100) / 100;
}

/** Returns levels evenly spaced over the samples of a WAV file. */
export async function readLevels(
  fileStore: FileStore,
  path: string,
  { dataOffset, dataLength }: WavLayout,
): Promise<number[]> {
  const levelCount = Math.min(MAX_LEVEL_COUNT, Math.ceil(dataLength / MIN_INTERVAL_BYTES));
  const intervalBytes = Math.floor(dataLength / levelCount / BYTES_PER_SAMPLE) * BYTES_PER_SAMPLE;
  const length = Math.min(intervalBytes, MAX_WINDOW_BYTES);
  const levels: number[] = [];
  for (let index = 0; index < levelCount; index += 1) {
    const offset = dataOffset + index * intervalBytes;
    levels.push(measureLevel(await fileStore.readBytes(path, { offset, length })));
  }
  return levels;
}
