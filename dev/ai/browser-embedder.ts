import { CodedError } from '@/services/coded-error';
import type { Embedder, EmbedderInfo } from '@/services/embedder';

import { createWorkerClient, type WorkerClient } from '../browser/worker-client';
import { VectorCache } from './vector-cache';

export const EMBEDDER_STATES = ['ready', 'not ready'] as const;

/** Embeds English text with Universal Sentence Encoder lite, whose vectors have unit length. */
export class BrowserEmbedder implements Embedder {
  state: (typeof EMBEDDER_STATES)[number] = 'ready';
  private readonly cache = new VectorCache();
  private callWorker?: WorkerClient;

  getEmbedderInfo = async (language: string): Promise<EmbedderInfo | null> => {
    if (language.split('-')[0] !== 'en') return null;
    return { modelId: 'use-lite-1', dimension: 512, isReady: this.state === 'ready' };
  };

  /** The assets stay absent until the switch changes, as on a phone with no connection. */
  prepareEmbedder = async (): Promise<void> => undefined;

  embed = async (text: string, language: string): Promise<Float32Array> => {
    const info = await this.getEmbedderInfo(language);
    if (!info?.isReady) {
      throw new CodedError('modelUnavailable', `No embedder is ready for language ${language}`);
    }
    const cachedVector = this.cache.getVector(text);
    if (cachedVector) return cachedVector;

    this.callWorker ??= createWorkerClient(new Worker('/embedder-worker.js'));
    const vector = await this.callWorker<Float32Array>('embed', text);
    this.cache.addVector(text, vector);
    return vector;
  };
}
