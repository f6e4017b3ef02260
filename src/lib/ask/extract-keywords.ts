import { foldText } from '@/lib/search/fold-text';
import { STOP_WORDS } from '@/lib/search/stop-words';

/** Japanese has no spaces, and writes its grammar in hiragana. */
const WORD_SEPARATOR = /[\s\u3041-\u3096、]+/;
const OUTER_PUNCTUATION = /^[“‘"'(¿「]+|[”’"')?!.,:;？！。」]+$/g;

/** Turns a question into a keyword query, in which every word must match. */
export function extractKeywords(question: string): string {
  return question
    .normalize('NFC')
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(OUTER_PUNCTUATION, ''))
    .filter((word) => word !== '' && !STOP_WORDS.has(foldText(word).replace(/'\w+$/, '')))
    .join(' ');
}
