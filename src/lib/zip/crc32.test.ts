import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { computeCrc32 } from './crc32';

function computeZlibCrc32(bytes: Uint8Array): number {
  const gzipped = gzipSync(bytes);
  return gzipped.readUInt32LE(gzipped.length - 8);
}

it('returns the standard check value', () => {
  expect(computeCrc32(new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
});

it('equals zlib for data that is split at any offset', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, offset) => {
      const crc = computeCrc32(bytes.subarray(offset), computeCrc32(bytes.subarray(0, offset)));

      expect(crc).toBe(computeZlibCrc32(bytes));
    }),
    { seed: 32 },
  );
});
