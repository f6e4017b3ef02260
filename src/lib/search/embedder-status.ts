import type { Library } from '@/lib/library';
import type { EmbedderInfo } from '@/services/embedder';

import { DEFAULT_LANGUAGE, LANGUAGES } from './detect-language';

export interface EmbedderStatus {
  /** True when a model for at least one of the library's languages is on the device. */
  isReady: boolean;
  /** The items that wait for their vectors, and that Meaning search can miss until then. */
  pendingItemCount: number;
}

export interface LanguageEmbedder extends EmbedderInfo {
  language: string;
}

/** Returns null when no model covers `language`. */
export async function getEmbedder(
  { localAI }: Library,
  language: string,
): Promise<LanguageEmbedder | null> {
  const info = await localAI.getEmbedderInfo(language);
  return info && { ...info, language };
}

/** Returns the embedders for the languages of the saved text, or the default one if there is none. */
export async function listLibraryEmbedders(library: Library): Promise<LanguageEmbedder[]> {
  const rows = await library.database.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM chunks WHERE language = value)',
    [JSON.stringify(LANGUAGES)],
  );
  const languages = rows.length > 0 ? rows.map((row) => row.value) : [DEFAULT_LANGUAGE];
  const embedders = await Promise.all(languages.map((language) => getEmbedder(library, language)));
  return embedders.filter((embedder) => embedder !== null);
}

export async function getEmbedderStatus(library: Library): Promise<EmbedderStatus> {
  const embedders = await listLibraryEmbedders(library);
  const row = await library.database.queryFirst<{ count: number }>(
    `SELECT count(*) AS count FROM jobs WHERE kind = 'embed'`,
  );
  return { isReady: embedders.some(({ isReady }) => isReady), pendingItemCount: row?.count ?? 0 };
}
