import fc from 'fast-check';

import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { measureLevel, readLevels } from './levels';
import { completeWavHeader, createWavHeader, encodeWav, readWavLayout } from './wav';

const PATH = 'media/clip.wav';

function createStore(...parts: Uint8Array[]) {
  const fileStore = new MemoryFileStore();
  fileStore.files.set(PATH, Uint8Array.from(Buffer.concat(parts)));
  return fileStore;
}

function createChunk(id: string, length: number) {
  const chunk = Buffer.alloc(8 + length);
  chunk.write(id);
  chunk.writeUInt32LE(length, 4);
  return chunk;
}

async function repairFile(fileStore: MemoryFileStore) {
  await completeWavHeader(fileStore, PATH, (await readWavLayout(fileStore, PATH))!);
}

describe('WAV files', () => {
  it('encodes mono 16-bit PCM at 16 kHz', () => {
    const expectedHex = [
      '52494646 28000000 57415645',
      '666d7420 10000000 0100 0100 803e0000 007d0000 0200 1000',
      '64617461 04000000 0100 feff',
    ];

    const file = encodeWav(Int16Array.of(1, -2));

    expect(Buffer.from(file).toString('hex')).toBe(expectedHex.join('').replaceAll(' ', ''));
  });

  it('repairs a file cut at any byte into the file of its whole samples', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ minLength: 2 }), async (pcm) => {
      const fileStore = createStore(createWavHeader(0), pcm);
      const expected = encodeWav(new Int16Array(pcm.buffer, 0, pcm.length >> 1));

      await repairFile(fileStore);

      expect(await fileStore.readBytes(PATH, { offset: 0, length: expected.length })).toEqual(
        expected,
      );
    });
    await fc.assert(property, { seed: 3 });
  });

  it('repairs the 4,096-byte header that iOS writes', async () => {
    const header = createWavHeader(0);
    const padding = createChunk('FLLR', 4_044);
    const fileStore = createStore(
      header.slice(0, 36),
      padding,
      header.slice(36),
      new Uint8Array(640),
    );

    await repairFile(fileStore);

    expect(await readWavLayout(fileStore, PATH)).toEqual({
      dataOffset: 4_096,
      dataLength: 640,
      isHeaderComplete: true,
    });
  });

  it('does not count a chunk after the samples as audio', async () => {
    const file = Buffer.concat([encodeWav(new Int16Array(10)), createChunk('LIST', 12)]);
    file.writeUInt32LE(file.length - 8, 4);

    expect((await readWavLayout(createStore(file), PATH))?.dataLength).toBe(20);
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a cut header', createWavHeader(0).slice(0, 40)],
    ['another format', Buffer.from('This is text, and long enough to hold a whole WAV header.')],
  ])('finds no layout in %s', async (_name, bytes) => {
    expect(await readWavLayout(createStore(bytes), PATH)).toBeNull();
  });
});

describe('levels', () => {
  it.each([
    [0, 0],
    [1_036, 0.5],
    [-32_768, 1],
  ])('maps a peak of %d to level %d', (peak, expectedLevel) => {
    expect(measureLevel(new Uint8Array(Int16Array.of(0, peak, 0).buffer))).toBe(expectedLevel);
  });

  it('follows the loudness of the file', async () => {
    const fileStore = createStore(encodeWav(new Int16Array(6_400).fill(32_767, 3_200, 4_800)));

    const levels = await readLevels(fileStore, PATH, (await readWavLayout(fileStore, PATH))!);

    expect(levels).toEqual([0, 0, 1, 0]);
  });
});
