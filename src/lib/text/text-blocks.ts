export interface TextBlock {
  start: number;
  end: number;
}

/** Returns the best offset in `(min, max]` to break at: after a line, else a sentence, else a word. */
export function findBreakOffset(text: string, min: number, max: number): number {
  const candidates = text.slice(min, max);
  for (const separator of ['\n', '. ', '。', ' ']) {
    const index = candidates.lastIndexOf(separator);
    if (index >= 0) return min + index + separator.length;
  }
  const splitsSurrogatePair = /[\uDC00-\uDFFF]/.test(text.charAt(max));
  return splitsSurrogatePair ? max - 1 : max;
}

/** Covers `start..end` of `text` with blocks, because a text view slows down on very long text. */
export function splitTextBlocks(
  text: string,
  maxLength: number,
  start = 0,
  end = text.length,
): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (let offset = start; offset < end;) {
    const limit = offset + maxLength;
    const blockEnd =
      limit >= end ? end : findBreakOffset(text, offset + Math.floor(maxLength / 2), limit);
    blocks.push({ start: offset, end: blockEnd });
    offset = blockEnd;
  }
  return blocks;
}
