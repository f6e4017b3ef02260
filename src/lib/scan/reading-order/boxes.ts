/** Both axes are in the same unit, from a top-left origin. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TextBox extends Box {
  text: string;
}

/** The typical line of a page. Every distance threshold is a multiple of one of these. */
export interface LineMetrics {
  height: number;
  /** From the centre of a line to the centre of the next one. */
  pitch: number;
}

/** Recognisers pad their boxes, so neighbours may overlap by this share of a line's height. */
const HORIZONTAL_TOLERANCE = 0.25;
const VERTICAL_TOLERANCE = 0.15;
const MAX_PITCH_IN_HEIGHTS = 2;

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function getBounds(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function overlapsHorizontally(first: Box, second: Box): boolean {
  return first.left < second.right && second.left < first.right;
}

export function overlapsVertically(first: Box, second: Box): boolean {
  return first.top < second.bottom && second.top < first.bottom;
}

export function getMedian(values: readonly number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

export function sortFromTop<Item extends Box>(boxes: readonly Item[]): Item[] {
  return [...boxes].sort(
    (first, second) => getCenterY(first) - getCenterY(second) || first.left - second.left,
  );
}

/** Returns the groups of boxes whose intervals overlap, in ascending order. */
function splitAtGaps<Item>(
  boxes: readonly Item[],
  getInterval: (box: Item) => [start: number, end: number],
): Item[][] {
  const entries = boxes.map((box) => ({ box, interval: getInterval(box) }));
  entries.sort((first, second) => first.interval[0] - second.interval[0]);
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const { box, interval } of entries) {
    if (interval[0] > groupEnd) groups.push([]);
    groups.at(-1)?.push(box);
    groupEnd = Math.max(groupEnd, interval[1]);
  }
  return groups;
}

/** Splits at each vertical strip that no box crosses. */
export function splitIntoColumns<Item extends Box>(
  boxes: readonly Item[],
  metrics: LineMetrics,
): Item[][] {
  return splitAtGaps(boxes, (box) => {
    const margin = HORIZONTAL_TOLERANCE * Math.min(metrics.height, getWidth(box));
    return [box.left + margin, box.right - margin];
  });
}

/** Splits at each horizontal strip that no box crosses. */
export function splitIntoBands<Item extends Box>(
  boxes: readonly Item[],
  metrics: LineMetrics,
): Item[][] {
  return splitAtGaps(boxes, (box) => {
    const margin = VERTICAL_TOLERANCE * Math.min(metrics.height, getHeight(box));
    return [box.top + margin, box.bottom - margin];
  });
}

export function measureLines(lines: readonly Box[]): LineMetrics {
  const height = getMedian(lines.map(getHeight)) ?? 0;
  const sortedLines = sortFromTop(lines);
  const pitches = sortedLines.flatMap((line, index) => {
    const lineBelow = sortedLines
      .slice(index + 1)
      .find((other) => overlapsHorizontally(line, other));
    return lineBelow ? [getCenterY(lineBelow) - getCenterY(line)] : [];
  });
  return { height, pitch: Math.min(getMedian(pitches) ?? Infinity, MAX_PITCH_IN_HEIGHTS * height) };
}
