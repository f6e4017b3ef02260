import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const TONES = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  recessed: { background: 'surfaceRecessed', foreground: 'textSecondary' },
  selected: { background: 'primary', foreground: 'onPrimary' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  tone?: keyof typeof TONES;
  isSmall?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** Draws inside a 44 pt target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  tone = 'surface',
  isSmall = false,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <View
        style={[styles.chip, isSmall && styles.smallChip, { backgroundColor: colors[background] }]}
      >
        {icon && <Icon name={icon} size={isSmall ? 13 : 16} color={foreground} />}
        <AppText
          variant={isSmall ? 'caption' : 'label'}
          color={foreground}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
  },
  smallChip: {
    minHeight: 26,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
