import { stemmer } from 'stemmer';

import { foldText } from './fold-text';
import { STOP_WORDS } from './stop-words';
import { splitWords } from './tokenize';

const MAX_CACHED_STEM_COUNT = 10_000;
/** The stemmer's patterns are quadratic in the length of a word. */
const ENGLISH_WORD = /^[a-z]{3,30}$/;

const stemsByWord = new Map<string, string>();

function getStem(word: string): string {
  let stem = stemsByWord.get(word);
  if (stem === undefined) {
    stem = ENGLISH_WORD.test(word) ? stemmer(word) : word;
    if (stemsByWord.size === MAX_CACHED_STEM_COUNT) stemsByWord.clear();
    stemsByWord.set(word, stem);
  }
  return stem;
}

/** Returns the terms that carry the subject of `text`, in order and as they are spelt. */
export function listContentWords(text: string): string[] {
  const terms: string[] = [];
  for (const { tokens, isUnspaced } of splitWords(foldText(text))) {
    // The last token of an unspaced run repeats half of the bigram before it.
    const contentTokens = isUnspaced && tokens.length > 1 ? tokens.slice(0, -1) : tokens;
    for (const { term } of contentTokens) if (!STOP_WORDS.has(term)) terms.push(term);
  }
  return terms;
}

/** Returns the terms under which `chunk_index` holds `text`. */
export function listContentStems(text: string): string[] {
  return listContentWords(text).map(getStem);
}
