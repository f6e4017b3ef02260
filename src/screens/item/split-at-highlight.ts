import { findBreakOffset, splitTextBlocks, type TextBlock } from '@/lib/text/text-blocks';

const MAX_BLOCK_LENGTH = 8_000;
/** A highlight starts within this many characters of the top of its block. */
const MAX_LEAD_LENGTH = 200;

function findBlockStart(text: string, highlightStart: number): number {
  const lineStart = text.slice(0, highlightStart).lastIndexOf('\n') + 1;
  if (highlightStart - lineStart <= MAX_LEAD_LENGTH) return lineStart;
  return findBreakOffset(text, highlightStart - MAX_LEAD_LENGTH, highlightStart);
}

/**
 * Returns the blocks before the highlight and those from it on. A block starts near the highlight,
 * because only a block's position can be measured.
 */
export function splitAtHighlight(text: string, highlightStart: number): [TextBlock[], TextBlock[]] {
  const offset = findBlockStart(text, highlightStart);
  return [
    splitTextBlocks(text, MAX_BLOCK_LENGTH, 0, offset),
    splitTextBlocks(text, MAX_BLOCK_LENGTH, offset),
  ];
}
