import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({ background = 'surface', style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, borderRadius: RADII.card } });
