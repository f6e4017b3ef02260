/** UTF-16 offsets into a text, `end` excluded. */
export interface TextRange {
  start: number;
  end: number;
}

const CLOSING_MARKS = `["'”’)\\]」』）]*`;
const LINE_ENDING = '(?:\\r\\n|\\r(?!\\n)|[\\n\\u2028\\u2029])';

/** Scans wrap in mid-sentence, so a line that starts in lower case or in kana continues one. */
const SENTENCE_END = new RegExp(
  [
    `[.!?…]${CLOSING_MARKS}\\s+(?![\\s\\p{Ll}])`,
    `[。！？]${CLOSING_MARKS}\\s*`,
    `${LINE_ENDING}[ \\t]*${LINE_ENDING}\\s*`,
    `${LINE_ENDING}(?![ \\t]*[\\p{Ll}\\u3041-\\u3096])\\s*`,
  ].join('|'),
  'gu',
);

/** Returns the offset at which each sentence after the first starts. */
export function findSentenceBoundaries(text: string): number[] {
  return Array.from(text.matchAll(SENTENCE_END), (match) => match.index + match[0].length);
}

export function trimRange(text: string, { start, end }: TextRange): TextRange {
  const trimmedStart = end - text.slice(start, end).trimStart().length;
  return { start: trimmedStart, end: trimmedStart + text.slice(start, end).trim().length };
}

export function splitSentences(text: string): TextRange[] {
  const starts = [0, ...findSentenceBoundaries(text)];
  return starts
    .map((start, index) => trimRange(text, { start, end: starts[index + 1] ?? text.length }))
    .filter(({ start, end }) => start < end);
}

/** Returns `offset`, or the offset before it when it is inside a surrogate pair. */
export function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}
