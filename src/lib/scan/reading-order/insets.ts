import {
  getBounds,
  getCenterY,
  overlapsHorizontally,
  overlapsVertically,
  sortFromTop,
  type Box,
  type LineMetrics,
  type TextBox,
} from './boxes';

/** Wide enough to pass an empty line between paragraphs. */
const MAX_STEP_IN_PITCHES = 2.2;

interface Block extends Box {
  lines: TextBox[];
}

function coversCenter(box: Box, other: Box): boolean {
  const centerX = (other.left + other.right) / 2;
  return box.left < centerX && centerX < box.right;
}

/** Chains each line to the block that ends just above it, unless it spans several of them. */
function chainLines(lines: readonly TextBox[], { pitch }: LineMetrics): Block[] {
  const chains: { lines: TextBox[]; lastLine: TextBox }[] = [];
  for (const line of sortFromTop(lines)) {
    const [chain, otherChain] = chains.filter(
      ({ lastLine }) =>
        getCenterY(line) - getCenterY(lastLine) <= MAX_STEP_IN_PITCHES * pitch &&
        (coversCenter(line, lastLine) || coversCenter(lastLine, line)),
    );
    if (chain && !otherChain) {
      chain.lines.push(line);
      chain.lastLine = line;
    } else {
      chains.push({ lines: [line], lastLine: line });
    }
  }
  return chains.map((chain) => ({ ...getBounds(chain.lines), lines: chain.lines }));
}

/**
 * Returns the lines of each caption or pull quote that two columns flow around. Such an inset
 * hides the gap between the columns, so it is read after them.
 */
export function findInsets(lines: readonly TextBox[], metrics: LineMetrics): TextBox[][] {
  const blocks = chainLines(lines, metrics);

  function isInset(block: Block): boolean {
    const surroundingBlocks = blocks.filter(
      (other) =>
        other.lines.length > block.lines.length &&
        overlapsHorizontally(block, other) &&
        overlapsVertically(block, other),
    );
    return surroundingBlocks.some((first) =>
      surroundingBlocks.some((second) => first.right <= second.left),
    );
  }

  return blocks.filter(isInset).map((block) => block.lines);
}
