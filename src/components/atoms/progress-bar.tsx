import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  label: string;
  /** In 0..1, or null while the total is unknown. */
  progress: number | null;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === null ? undefined : Math.round(progress * 100)}
    >
      <Bar
        progress={progress ?? 0}
        indeterminate={progress === null && isAnimated}
        animated={isAnimated}
        useNativeDriver
        width={null}
        height={4}
        borderWidth={0}
        borderRadius={2}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}
