import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SOURCE_ACCENTS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface LogoProps {
  width?: number;
  /** The colour behind the logo, which shows in the gaps between its sheets. */
  background?: ColorName;
}

export function Logo({ width = 30, background = 'background' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 100 80">
        <Rect
          x={9}
          y={12}
          width={38}
          height={60}
          rx={8}
          fill={SOURCE_ACCENTS.scan}
          transform="rotate(-13 28 42)"
        />
        <Rect
          x={53}
          y={12}
          width={38}
          height={60}
          rx={8}
          fill={SOURCE_ACCENTS.manual}
          transform="rotate(13 72 42)"
        />
        <Rect
          x={26}
          y={1}
          width={48}
          height={78}
          rx={11}
          fill={SOURCE_ACCENTS.voice}
          stroke={colors[background]}
          strokeWidth={5}
        />
      </Svg>
    </View>
  );
}
