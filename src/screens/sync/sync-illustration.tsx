import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { RADII, SOURCE_ACCENTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ITEM_SOURCES } from '@/lib/items/item-content';

function Phone(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.phone}>
      {ITEM_SOURCES.map((source) => (
        <View key={source} style={styles.item}>
          <View style={[styles.tile, { backgroundColor: SOURCE_ACCENTS[source] }]} />
          <View style={[styles.line, { backgroundColor: colors.track }]} />
        </View>
      ))}
    </Card>
  );
}

function Connection(): ReactElement {
  const dot = [styles.dot, { backgroundColor: useTheme().colors.textSecondary }];
  return (
    <View style={styles.connection}>
      <View style={dot} />
      <View style={dot} />
      <View style={dot} />
    </View>
  );
}

/** Two phones with the same items, and a lock between them. */
export function SyncIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <Phone />
      <Connection />
      <Card background="primary" style={styles.lock}>
        <Icon name="lock" size={24} color="onPrimary" />
      </Card>
      <Connection />
      <Phone />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  phone: { width: 72, height: 120, justifyContent: 'center', gap: SPACING.md, padding: 11 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tile: { width: 14, height: 14, borderRadius: 4 },
  line: { flex: 1, height: 5, borderRadius: RADII.full },
  connection: { flexDirection: 'row', gap: 5 },
  dot: { width: 4, height: 4, borderRadius: RADII.full },
  lock: { padding: SPACING.md, borderRadius: RADII.full },
});
