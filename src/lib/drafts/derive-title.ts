import { splitLines } from '@/lib/items/item-text';
import { abbreviateText, collapseWhitespace } from '@/lib/text/length';

const MAX_DERIVED_TITLE_LENGTH = 60;
const SEARCHED_PREFIX_LENGTH = 2_000;
const LIST_OR_HEADING_MARKER = /^(?:[#>*•·-]+\s+)+/;
const MEANINGFUL_LINE = /\p{L}.*\p{L}/u;
const FIRST_SENTENCE = /^.{12,}?(?=[.!?]\s|[。！？])/;

/** Returns the first line of `body` that has words, or null when it has none. */
export function deriveTitle(body: string): string | null {
  const line = splitLines(body.trimStart().slice(0, SEARCHED_PREFIX_LENGTH)).find((candidate) =>
    MEANINGFUL_LINE.test(candidate),
  );
  if (line === undefined) return null;

  const text = collapseWhitespace(line.replace(LIST_OR_HEADING_MARKER, ''));
  if (text.length <= MAX_DERIVED_TITLE_LENGTH) return text;
  return abbreviateText(FIRST_SENTENCE.exec(text)?.[0] ?? text, MAX_DERIVED_TITLE_LENGTH);
}
