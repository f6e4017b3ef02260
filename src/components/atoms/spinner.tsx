import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

interface SpinnerProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** `ActivityIndicator` does not pass `aria-label` to the platform, so a view carries the label. */
export function Spinner({ label, style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
    </View>
  );
}
