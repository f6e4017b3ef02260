const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** A flag, or a base character with its marks, skin tone, tag sequence and joined emoji. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gsu;

/** Counts code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns at most `maxLength` characters, and never part of an emoji or of an accented letter. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let characterCount = 0;
  for (const grapheme of text.matchAll(GRAPHEME)) {
    characterCount += countCharacters(grapheme[0]);
    if (characterCount > maxLength) return text.slice(0, grapheme.index);
  }
  return text;
}

/** Like `truncateText`, but a cut text ends at a word boundary, with an ellipsis. */
export function abbreviateText(text: string, maxLength: number): string {
  if (countCharacters(text) <= maxLength) return text;
  const prefix = truncateText(text, maxLength - 1);
  return `${prefix.replace(/\s+\S{0,20}$/, '')}…`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns true when `text` has only whitespace and invisible characters. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cc}\p{Cf}]/u.test(text);
}
