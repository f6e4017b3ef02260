import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface WaveformProps {
  /** One level in 0..1 for each bar. */
  levels: readonly number[];
  width: number;
  height: number;
  barWidth: number;
  /** Bars before this index take `leadingColor`, and the others `trailingColor`. */
  splitIndex: number;
  leadingColor: string;
  trailingColor: string;
}

/** Levels are logarithmic, and squaring them separates syllables from room noise. */
function createBarPaths({ levels, width, height, barWidth }: WaveformProps): string[] {
  const barPitch = (width - barWidth) / Math.max(1, levels.length - 1);
  return levels.map((level, index) => {
    const length = Math.max(0.01, level ** 2 * (height - barWidth));
    return `M${barWidth / 2 + index * barPitch} ${(height - length) / 2}v${length}`;
  });
}

/** Two paths instead of a view for each bar, because it is redrawn ten times a second. */
export function Waveform(props: WaveformProps): ReactElement {
  const { width, height, barWidth, splitIndex, leadingColor, trailingColor } = props;
  const barPaths = createBarPaths(props);

  return (
    <Svg width={width} height={height} fill="none" strokeWidth={barWidth} strokeLinecap="round">
      <Path d={barPaths.slice(0, splitIndex).join('')} stroke={leadingColor} />
      <Path d={barPaths.slice(splitIndex).join('')} stroke={trailingColor} />
    </Svg>
  );
}
