import { COLORS } from './theme';

const SURFACES = ['background', 'surface', 'surfaceRecessed'];
const SOURCES = ['scan', 'voice', 'manual'];

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'danger'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...[...SOURCES, 'success'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...SOURCES.map((source) => [source, `${source}Background`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['textPrimary', 'highlight'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    const luminances = [text, surface].map((name) => getLuminance(COLORS[scheme][name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
