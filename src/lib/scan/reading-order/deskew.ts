import { getCenterY, getHeight, getMedian, getWidth, type Box, type TextBox } from './boxes';

/** About 8 degrees, searched in steps of about 0.15 degrees. */
const MAX_SLOPE = 0.14;
const SLOPE_STEP = 0.0025;
/** Left edges this close, as a share of a line's height, count as one margin. */
const MARGIN_TOLERANCE = 0.3;
/** Glyphs take at least this share of the height of a tilted line's box. */
const MIN_GLYPH_SHARE = 0.15;

/** Is highest when the left edges, corrected for `slope`, fall on few margins. */
function scoreMargins(lines: readonly Box[], slope: number, tolerance: number): number {
  const edges = Float64Array.from(lines, (line) => line.left + slope * getCenterY(line)).sort();
  let score = 0;
  let marginStart = -Infinity;
  let marginSize = 0;
  for (const edge of edges) {
    if (edge - marginStart > tolerance) {
      marginStart = edge;
      marginSize = 0;
    }
    score += marginSize * (1 - (edge - marginStart) / tolerance);
    marginSize += 1;
  }
  return score;
}

/** Returns the slope of the baselines. Upright boxes do not show it, but the tilt of the margins does. */
function estimateSlope(lines: readonly Box[]): number {
  const tolerance = MARGIN_TOLERANCE * (getMedian(lines.map(getHeight)) ?? 0);
  // A tilted line has a tall box, so flat boxes rule out a margin that only drifts.
  const flatness = getMedian(lines.map((line) => getHeight(line) / getWidth(line))) ?? 0;
  const maxSlope = Math.min(MAX_SLOPE, (1 - MIN_GLYPH_SHARE) * flatness);

  let best = { slope: 0, score: scoreMargins(lines, 0, tolerance) };
  for (let magnitude = SLOPE_STEP; magnitude <= maxSlope; magnitude += SLOPE_STEP) {
    for (const slope of [magnitude, -magnitude]) {
      const score = scoreMargins(lines, slope, tolerance);
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}

/** Returns the boxes that the lines would have if the page had been photographed straight. */
export function deskewLines(lines: readonly TextBox[]): TextBox[] {
  const slope = estimateSlope(lines);
  return lines.map((line) => {
    const width = getWidth(line);
    const boxHeight = getHeight(line);
    const height = Math.max(boxHeight - Math.abs(slope) * width, MIN_GLYPH_SHARE * boxHeight);
    const left = line.left + slope * getCenterY(line);
    const top = getCenterY(line) - slope * (line.left + width / 2) - height / 2;
    return { text: line.text, left, top, right: left + width, bottom: top + height };
  });
}
