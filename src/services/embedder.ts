export type EmbeddingRole = 'query' | 'document';

export interface EmbedderInfo {
  /** Vectors are comparable only when their model ids are equal. */
  modelId: string;
  dimension: number;
  /** False until the model's assets are on the device. */
  isReady: boolean;
}

/** The on-device text embedder. `language` is a BCP 47 language code, such as `en` or `ja`. */
export interface Embedder {
  /** Returns null when no model covers `language`. */
  getEmbedderInfo(language: string): Promise<EmbedderInfo | null>;
  /** Asks the OS for the assets of the model that covers `language`. */
  prepareEmbedder(language: string): Promise<void>;
  /** Returns a vector of unit length. */
  embed(text: string, language: string, role: EmbeddingRole): Promise<Float32Array>;
}
