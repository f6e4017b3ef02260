import {
  getBounds,
  getHeight,
  overlapsVertically,
  splitIntoBands,
  splitIntoColumns,
  type Box,
  type LineMetrics,
  type TextBox,
} from './boxes';

/** An empty strip across all columns that is taller than this, in pitches, ends a section. */
const SECTION_GAP = 1.8;
/** The gap above a heading, in pitches. */
const HEADING_GAP = 0.8;
/** A line that is this many times as tall as the typical one is a title. */
const TITLE_HEIGHT = 1.3;

interface Band extends Box {
  lines: TextBox[];
}

function hasColumns(bands: readonly Band[], metrics: LineMetrics): boolean {
  return (
    splitIntoColumns(
      bands.flatMap((band) => band.lines),
      metrics,
    ).length > 1
  );
}

/** The lines of two columns may be staggered, and then each one is a band of its own. */
function startsColumns(band: Band, nextBand: Band | undefined, metrics: LineMetrics): boolean {
  if (hasColumns([band], metrics)) return true;
  return (
    nextBand !== undefined &&
    overlapsVertically(band, nextBand) &&
    hasColumns([band, nextBand], metrics)
  );
}

/** Returns the index after the last band that shares a gutter with the band at `startIndex`. */
function findSectionEnd(bands: readonly Band[], startIndex: number, metrics: LineMetrics): number {
  for (let index = startIndex + 1; ; index++) {
    const [previous, band, next, afterNext] = bands.slice(index - 1, index + 3);
    if (!previous || !band) return index;
    const gap = (band.top - previous.bottom) / metrics.pitch;
    // A short heading or a footer crosses no gutter, but the columns start again or end beneath it.
    const isDivider =
      gap > HEADING_GAP &&
      band.lines.length === 1 &&
      (!next || (!overlapsVertically(band, next) && startsColumns(next, afterNext, metrics)));
    if (gap > SECTION_GAP || isDivider || !hasColumns(bands.slice(startIndex, index + 1), metrics))
      return index;
  }
}

/** One column may start higher than the others, such as beside a picture. */
function belongsToSection(
  band: Band,
  previous: Band | undefined,
  section: readonly Band[],
  metrics: LineMetrics,
): boolean {
  const gap = getBounds(section).top - band.bottom;
  const isTitle = band.lines.every((line) => getHeight(line) > TITLE_HEIGHT * metrics.height);
  const endsFullWidthParagraph =
    previous !== undefined &&
    band.top - previous.bottom < gap &&
    !hasColumns([previous, ...section], metrics);
  if (isTitle || endsFullWidthParagraph || gap > SECTION_GAP * metrics.pitch) return false;
  return hasColumns([band, ...section], metrics);
}

/** Splits `lines` from top to bottom into runs of columns and the full-width bands between them. */
export function splitIntoSections(lines: readonly TextBox[], metrics: LineMetrics): TextBox[][] {
  const bands = splitIntoBands(lines, metrics).map((bandLines) => ({
    ...getBounds(bandLines),
    lines: bandLines,
  }));
  const sections: Band[][] = [];
  let singleBands: Band[] = [];
  let endIndex = 0;

  for (const [index, band] of bands.entries()) {
    if (index < endIndex) continue;
    if (!startsColumns(band, bands[index + 1], metrics)) {
      singleBands.push(band);
      continue;
    }
    endIndex = findSectionEnd(bands, index, metrics);
    const section = bands.slice(index, endIndex);
    for (const bandAbove of singleBands.toReversed()) {
      if (!belongsToSection(bandAbove, singleBands.at(-2), section, metrics)) break;
      section.unshift(bandAbove);
      singleBands.pop();
    }
    sections.push(...singleBands.map((singleBand) => [singleBand]), section);
    singleBands = [];
  }
  sections.push(...singleBands.map((singleBand) => [singleBand]));
  return sections.map((section) => section.flatMap((band) => band.lines));
}
