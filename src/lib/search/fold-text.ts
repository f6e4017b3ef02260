import type { TextRange } from './sentences';

/** One line ending of any platform, with the spaces around it. */
export const LINE_BREAK = '[ \\t]*(?:\\r\\n?|[\\n\\u0085\\u2028\\u2029])[ \\t]*';

const NON_ASCII = /[^\0-\x7F]/;

/** Characters that Unicode does not decompose, and the plain ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't' },
  ...{ ı: 'i', ŋ: 'n', ς: 'σ', '‐': '-', '‒': '-', '–': '-', '−': '-' },
  ...{ '‘': "'", '’': "'", ʼ: "'", ʻ: "'" },
};

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = '\\u0300-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u0640\\u064B-\\u065F';
const INVISIBLE_CHARACTERS = '\\p{Cf}\\uFE00-\\uFE0F\\u{E0100}-\\u{E01EF}';
const SOFT_LINE_BREAK = `\\u00AD${LINE_BREAK}`;

const REPLACED_CHARACTER = new RegExp(
  `${SOFT_LINE_BREAK}|[${Object.keys(REPLACEMENTS).join('')}${ACCENTS}${INVISIBLE_CHARACTERS}]`,
  'gu',
);

/** A character with whatever composes with it: marks, half-width voicing marks and Hangul jamo. */
const CLUSTER = new RegExp(`${SOFT_LINE_BREAK}|.[\\p{M}\\uFF9E\\uFF9F\\u1160-\\u11FF]*`, 'gsu');

/** Removes differences of case, accent, width and ligature, and invisible characters. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? '')
    .normalize('NFC');
}

/** Converts ranges of `foldText(text)` to ranges of `text`. */
export function unfoldRanges(text: string, ranges: readonly TextRange[]): TextRange[] {
  if (ranges.length === 0 || !NON_ASCII.test(text)) return [...ranges];
  const sources: TextRange[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    const source = { start: index, end: index + cluster.length };
    for (let count = foldText(cluster).length; count > 0; count -= 1) sources.push(source);
  }
  return ranges.map(({ start, end }) => ({
    start: sources[start]?.start ?? text.length,
    end: sources[end - 1]?.end ?? text.length,
  }));
}
