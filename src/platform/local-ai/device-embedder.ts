import type { Embedder } from '@/services/embedder';

import { getLocalAIModule } from '../../../modules/local-ai';

export const deviceEmbedder: Embedder = {
  getEmbedderInfo: (language) => getLocalAIModule().getEmbedderInfo(language),
  prepareEmbedder: (language) => getLocalAIModule().prepareEmbedder(language),
  async embed(text, language, role) {
    const vector = await getLocalAIModule().embedText(text, language, role === 'query');
    // Text without tokens gives the zero vector, which stays zero and so matches nothing.
    const norm = Math.hypot(...vector) || 1;
    return Float32Array.from(vector, (component) => component / norm);
  },
};
