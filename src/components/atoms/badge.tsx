import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** Counts and markers are monospaced; names are not. */
  isMono?: boolean;
  color?: ColorName;
  background?: ColorName;
}

/** A small static label. `Chip` is the one that can be pressed. */
export function Badge({
  label,
  icon,
  isMono = false,
  color = 'textSecondary',
  background = 'surfaceRecessed',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant={isMono ? 'mono' : 'caption'}
        color={color}
        numberOfLines={isMono ? 2 : 1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
