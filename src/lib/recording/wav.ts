import { SAMPLE_RATE_HZ } from '@/services/audio-capture';
import type { FileStore } from '@/services/file-store';

export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;

const HEADER_LENGTH = 44;
const RIFF_SIZE_OFFSET = 4;
const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_LENGTH = 8;
/** Core Audio pads the header with a `FLLR` chunk so that samples start at byte 4,096. */
const MAX_HEADER_LENGTH = 8_192;

/** Where the samples are in a WAV file, in bytes. */
export interface WavLayout {
  dataOffset: number;
  dataLength: number;
  /** False when the writer did not store the final sizes in the header. */
  isHeaderComplete: boolean;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readChunkId(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Returns the header for `dataLength` bytes of mono 16-bit PCM at `SAMPLE_RATE_HZ`. */
export function createWavHeader(dataLength: number): Uint8Array {
  const header = new Uint8Array(HEADER_LENGTH);
  const view = createView(header);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(RIFF_SIZE_OFFSET, HEADER_LENGTH - CHUNK_HEADER_LENGTH + dataLength, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, BYTES_PER_SECOND, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataLength, true);
  return header;
}

/** Returns a WAV file that holds `samples`, which are mono at `SAMPLE_RATE_HZ`. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const file = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  file.set(createWavHeader(samples.byteLength));
  file.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_LENGTH);
  return file;
}

function parseWavLayout(header: Uint8Array, fileSize: number): WavLayout | null {
  if (readChunkId(header, 0) !== 'RIFF' || readChunkId(header, 8) !== 'WAVE') return null;
  const view = createView(header);
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_LENGTH <= header.length) {
    const chunkLength = view.getUint32(offset + 4, true);
    const dataOffset = offset + CHUNK_HEADER_LENGTH;
    if (readChunkId(header, offset) === 'data') {
      const storedLength = fileSize - dataOffset;
      const isHeaderComplete =
        view.getUint32(RIFF_SIZE_OFFSET, true) + CHUNK_HEADER_LENGTH === fileSize &&
        chunkLength <= storedLength;
      const wholeSampleLength = storedLength - (storedLength % BYTES_PER_SAMPLE);
      const dataLength = isHeaderComplete ? chunkLength : wholeSampleLength;
      return { dataOffset, dataLength, isHeaderComplete };
    }
    // Chunks are padded to an even length.
    offset = dataOffset + chunkLength + (chunkLength % 2);
  }
  return null;
}

/** Returns null when the file does not exist or has no `data` chunk. */
export async function readWavLayout(fileStore: FileStore, path: string): Promise<WavLayout | null> {
  const fileSize = await fileStore.getSize(path);
  if (fileSize === null) return null;
  const header = await fileStore.readBytes(path, { offset: 0, length: MAX_HEADER_LENGTH });
  return parseWavLayout(header, fileSize);
}

/** Stores the real sizes in the header. It writes in place, so it succeeds on a full disk. */
export async function completeWavHeader(
  fileStore: FileStore,
  path: string,
  { dataOffset, dataLength }: WavLayout,
): Promise<void> {
  const header = await fileStore.readBytes(path, { offset: 0, length: dataOffset });
  const view = createView(header);
  view.setUint32(RIFF_SIZE_OFFSET, dataOffset + dataLength - CHUNK_HEADER_LENGTH, true);
  view.setUint32(dataOffset - 4, dataLength, true);
  await fileStore.overwriteBytes(path, 0, header);
}
