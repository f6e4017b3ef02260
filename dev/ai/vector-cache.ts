import { hashText } from '@/lib/identifiers';

import { VECTOR_CACHE_KEY } from '../storage-keys';

/** Holds the sample library's vectors, and stays far below the quota of localStorage. */
const MAX_ENTRY_COUNT = 100;

/** Keeps the first vectors that were computed, so that loading the samples again skips the model. */
export class VectorCache {
  private readonly vectorsByHash: Record<string, number[]> = JSON.parse(
    localStorage.getItem(VECTOR_CACHE_KEY) ?? '{}',
  );

  getVector(text: string): Float32Array | null {
    const values = this.vectorsByHash[hashText(text)];
    return values ? new Float32Array(values) : null;
  }

  addVector(text: string, vector: Float32Array): void {
    if (Object.keys(this.vectorsByHash).length >= MAX_ENTRY_COUNT) return;
    this.vectorsByHash[hashText(text)] = [...vector];
    localStorage.setItem(VECTOR_CACHE_KEY, JSON.stringify(this.vectorsByHash));
  }
}
