import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const MUTED_VARIANTS: readonly TextVariant[] = [
  'secondary',
  'caption',
  'mono',
  'overline',
  'aside',
];

/** Large type scales less, so that a long word still fits a 320 pt screen. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'display') return 1.5;
  return variant === 'title' ? 1.75 : 2;
}

export function AppText({
  variant = 'body',
  color,
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[colorName] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
