const POLYNOMIAL = 0xedb88320;

interface Tables {
  byteTable: Int32Array;
  /** The remainders of the low and of the high 16 bits of a 32-bit word. */
  lowTable: Int32Array;
  highTable: Int32Array;
}

let tables: Tables | undefined;

function shiftRemainder(value: number, bitCount: number): number {
  let remainder = value;
  for (let bit = 0; bit < bitCount; bit += 1) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  }
  return remainder;
}

/** A CRC is linear, so each entry is the XOR of the entries for its set bits. */
function createTable(indexBitCount: number, shiftBitCount: number): Int32Array {
  const table = new Int32Array(2 ** indexBitCount);
  for (let bit = 1; bit < table.length; bit *= 2) {
    const remainder = shiftRemainder(bit, shiftBitCount);
    for (let index = 0; index < bit; index += 1) table[bit + index] = remainder ^ table[index]!;
  }
  return table;
}

/**
 * Returns the CRC-32 of `bytes`, continuing from `previousCrc`.
 *
 * Without a JIT each array access is costly, and this is the hot loop of export and restore. It
 * makes 3 accesses for 4 bytes, where the usual byte table makes 8, and takes 4 words in each
 * iteration. It assumes little-endian words.
 */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  tables ??= {
    byteTable: createTable(8, 8),
    lowTable: createTable(16, 32),
    highTable: createTable(16, 16),
  };
  const { byteTable, lowTable, highTable } = tables;
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = (bytes.length >>> 4) * 4;
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);

  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index += 4) {
    let word = words[index]! ^ crc;
    word = words[index + 1]! ^ lowTable[word & 0xffff]! ^ highTable[word >>> 16]!;
    word = words[index + 2]! ^ lowTable[word & 0xffff]! ^ highTable[word >>> 16]!;
    word = words[index + 3]! ^ lowTable[word & 0xffff]! ^ highTable[word >>> 16]!;
    crc = lowTable[word & 0xffff]! ^ highTable[word >>> 16]!;
  }
  for (const byte of bytes.subarray(wordCount * 4)) {
    crc = byteTable[(crc ^ byte) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
