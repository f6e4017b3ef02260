import { measureLevel } from '@/lib/recording/levels';
import { encodeWav } from '@/lib/recording/wav';
import { SAMPLE_RATE_HZ } from '@/services/audio-capture';

export const BUFFER_DURATION_MS = 100;

const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000;
/** Amplitudes of successive buffers: syllables of varying stress, with gaps between words. */
const ENVELOPE = [
  0.01, 0.2, 0.42, 0.12, 0.05, 0.3, 0.16, 0.02, 0.08, 0.5, 0.26, 0.06, 0.18, 0.36, 0.03, 0.01, 0.14,
  0.07, 0.44, 0.22, 0.04, 0.1, 0.32,
];

function createSyllable(amplitude: number, index: number): Int16Array {
  const pitchHz = 150 + 20 * (index % 4);
  return Int16Array.from({ length: BUFFER_SAMPLE_COUNT }, (_, sampleIndex) => {
    const fade = Math.sin((Math.PI * sampleIndex) / BUFFER_SAMPLE_COUNT);
    const tone = Math.sin((2 * Math.PI * pitchHz * sampleIndex) / SAMPLE_RATE_HZ);
    return 32_767 * amplitude * fade * tone;
  });
}

const syllables: Int16Array[] = [];

/** Returns `BUFFER_DURATION_MS` of PCM: a hum with the rhythm of speech. */
export function getSpeechBuffer(bufferIndex: number): Uint8Array {
  const index = bufferIndex % ENVELOPE.length;
  syllables[index] ??= createSyllable(ENVELOPE[index] ?? 0, index);
  return new Uint8Array(syllables[index].buffer);
}

/** Returns a playable WAV file and the waveform for its clip row. */
export function createSampleClip(durationSec: number): { bytes: Uint8Array; levels: number[] } {
  const bufferCount = Math.round((durationSec * 1000) / BUFFER_DURATION_MS);
  const samples = new Int16Array(bufferCount * BUFFER_SAMPLE_COUNT);
  for (let index = 0; index < bufferCount; index += 1) {
    samples.set(new Int16Array(getSpeechBuffer(index).buffer), index * BUFFER_SAMPLE_COUNT);
  }
  const levelCount = Math.min(64, bufferCount);
  const levels = Array.from({ length: levelCount }, (_, index) =>
    measureLevel(getSpeechBuffer(Math.floor((index * bufferCount) / levelCount))),
  );
  return { bytes: encodeWav(samples), levels };
}
