import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/icon';
import { IconTile } from '@/components/atoms/icon-tile';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const ROW_SOURCES = ['scan', 'voice', 'manual', 'scan'] as const;

/** A phone that holds a list of items, with a shield. `isCompact` suits a short screen. */
export function PrivacyIllustration({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors } = useTheme();
  const sources = isCompact ? ROW_SOURCES.slice(0, 2) : ROW_SOURCES;

  return (
    <View aria-hidden style={[styles.phone, { backgroundColor: colors.surface }]}>
      {sources.map((source, index) => (
        <View key={index} style={[styles.row, { backgroundColor: colors.background }]}>
          <IconTile icon={source} source={source} size={36} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: 94, backgroundColor: colors.textSecondary }]} />
            <View style={[styles.line, { width: 64, backgroundColor: colors.track }]} />
          </View>
        </View>
      ))}
      <View style={[styles.shield, { backgroundColor: colors.primary }]}>
        <Icon name="shield" size={32} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    width: 210,
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxxl,
    borderRadius: 34,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  lines: { gap: 6 },
  line: { height: 6, borderRadius: RADII.full },
  shield: {
    position: 'absolute',
    right: -22,
    bottom: -18,
    padding: SPACING.lg,
    borderRadius: RADII.full,
  },
});
