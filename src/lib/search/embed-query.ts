import type { Library } from '@/lib/library';

import { detectLanguage } from './detect-language';
import type { QueryVector } from './nearest-chunks';
import { quantizeVector } from './vectors';

/** The model of every script also reads Latin letters, but no model reads another's script. */
const LATIN_WORD = /[a-z]{2}/i;

/**
 * Embeds the query once for each ready model that has vectors in the library and can read it, and for
 * the model of its own language. The caller holds `library.modelMutex`.
 */
export async function embedQuery(
  { database, localAI }: Library,
  typedText: string,
): Promise<QueryVector[]> {
  // A model can read full-width letters and separate accents as other tokens.
  const text = typedText.normalize('NFKC');
  const storedModels = LATIN_WORD.test(text)
    ? await database.query<{ language: string }>(
        `SELECT language FROM embedding_models
         WHERE EXISTS (SELECT 1 FROM chunk_embeddings WHERE model_id = embedding_models.id)`,
      )
    : [];
  const languages = new Set([detectLanguage(text), ...storedModels.map((row) => row.language)]);

  const queries: QueryVector[] = [];
  for (const language of languages) {
    const info = await localAI.getEmbedderInfo(language);
    if (!info?.isReady || queries.some(({ modelId }) => modelId === info.modelId)) continue;
    const vector = quantizeVector(await localAI.embed(text, language, 'query'));
    queries.push({ modelId: info.modelId, vector });
  }
  return queries;
}
