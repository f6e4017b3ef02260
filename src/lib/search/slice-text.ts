import { alignToCodePoint, type TextRange } from './sentences';

/** Whitespace or CJK punctuation that no word of `splitWords` spans. */
const WORD_BOUNDARY = /[^-\s\u00AD] (?=\S)(?!\d{3}\b)|[\w.][\t\r\n]|[。、，]/;

/** Yields consecutive ranges of `minLength` to twice that, which end between words if they can. */
export function* sliceText(text: string, minLength: number): Generator<TextRange> {
  for (let start = 0; start < text.length;) {
    const tail = text.slice(start + minLength, start + 2 * minLength);
    const boundary = WORD_BOUNDARY.exec(tail);
    const tailLength = boundary ? boundary.index + boundary[0].length : tail.length;
    const end = alignToCodePoint(text, Math.min(start + minLength + tailLength, text.length));
    yield { start, end };
    start = end;
  }
}
