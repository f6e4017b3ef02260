/**
 * Unit vectors are stored as 16-bit integers. That halves their size, moves a cosine by less than
 * 0.0002, and keeps a dot product within 31 bits, which an interpreter sums fastest.
 */
export type Vector = Int16Array;

const SCALE = 32_767;

/** Scales `values` to unit length. A zero vector stays zero. */
export function quantizeVector(values: Float32Array): Vector {
  const norm = Math.sqrt(values.reduce((sum, value) => sum + value * value, 0));
  return Int16Array.from(values, (value) => Math.round((value * SCALE) / norm));
}

export function encodeVector(vector: Vector | Int32Array): Uint8Array {
  return new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength);
}

/** A typed array needs an aligned offset, which a driver's view of its own buffer can lack. */
export function getAlignedBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

export function decodeVector(bytes: Uint8Array): Vector {
  return new Int16Array(getAlignedBuffer(bytes));
}

export function getCosine(left: Vector, right: Vector): number {
  let sum = 0;
  for (let index = left.length - 1; index >= 0; index -= 1) sum += left[index]! * right[index]!;
  return sum / (SCALE * SCALE);
}

export function averageVectors(vectors: readonly Vector[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index += 1) mean[index]! += vector[index]!;
  }
  return mean.map((sum) => sum / vectors.length);
}

/** One bit for each dimension, set where `vector` is above `centre`. */
export function getSignBits(vector: Vector, centre: Vector): Int32Array {
  const words = new Int32Array(Math.ceil(vector.length / 32));
  for (let index = 0; index < vector.length; index += 1) {
    if (vector[index]! > centre[index]!) words[index >> 5]! |= 1 << (index & 31);
  }
  return words;
}

let bitCountTable: Uint8Array | undefined;

/** The number of set bits in each 16-bit value. It is built on first use, not at launch. */
function getBitCountTable(): Uint8Array {
  if (bitCountTable) return bitCountTable;
  const table = new Uint8Array(1 << 16);
  for (let value = 1; value < table.length; value += 1) {
    table[value] = table[value >> 1]! + (value & 1);
  }
  bitCountTable = table;
  return table;
}

/** Adds to each row's distance the differing bits of its word at `index`. */
function addOneWord(
  distances: Uint16Array,
  query: Int32Array,
  bits: Int32Array,
  index: number,
): void {
  const bitCounts = getBitCountTable();
  for (let row = 0; row < distances.length; row += 1) {
    const difference = query[index]! ^ bits[row * query.length + index]!;
    distances[row]! += bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
  }
}

/** `addOneWord` for four words. Without a JIT, unrolling saves a quarter of the time. */
function addFourWords(
  distances: Uint16Array,
  query: Int32Array,
  bits: Int32Array,
  index: number,
): void {
  const bitCounts = getBitCountTable();
  const [query0 = 0, query1 = 0, query2 = 0, query3 = 0] = query.subarray(index);
  const rowCount = distances.length;
  const wordCount = query.length;
  for (let row = 0, offset = index; row < rowCount; row += 1, offset += wordCount) {
    const xor0 = query0 ^ bits[offset]!;
    const xor1 = query1 ^ bits[offset + 1]!;
    const xor2 = query2 ^ bits[offset + 2]!;
    const xor3 = query3 ^ bits[offset + 3]!;
    distances[row]! +=
      bitCounts[xor0 & 0xffff]! +
      bitCounts[xor0 >>> 16]! +
      bitCounts[xor1 & 0xffff]! +
      bitCounts[xor1 >>> 16]! +
      bitCounts[xor2 & 0xffff]! +
      bitCounts[xor2 >>> 16]! +
      bitCounts[xor3 & 0xffff]! +
      bitCounts[xor3 >>> 16]!;
  }
}

/** Returns the Hamming distance from `query` to each of the bit strings that `bits` holds in a row. */
export function getHammingDistances(query: Int32Array, bits: Int32Array): Uint16Array {
  const distances = new Uint16Array(bits.length / query.length);
  let index = 0;
  for (; index + 4 <= query.length; index += 4) addFourWords(distances, query, bits, index);
  for (; index < query.length; index += 1) addOneWord(distances, query, bits, index);
  return distances;
}
