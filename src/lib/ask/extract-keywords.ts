import { STOP_WORDS } from '@/lib/search/stop-words';

const OUTER_PUNCTUATION = /^[“"'(¿]+|[”"')?!.,:;？。]+$/g;

/** Turns a question into a keyword query, in which every word must match. */
export function extractKeywords(question: string): string {
  return question
    .split(/\s+/)
    .map((word) => word.replace(OUTER_PUNCTUATION, ''))
    .filter((word) => word !== '' && !STOP_WORDS.has(word.toLowerCase().replace(/['’]\w+$/, '')))
    .join(' ');
}
