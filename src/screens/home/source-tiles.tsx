import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/atoms/icon-tile';
import { SPACING } from '@/constants/theme';
import { ITEM_SOURCES } from '@/lib/items/item-content';

/** The three sources, fanned like the logo. */
export function SourceTiles(): ReactElement {
  return (
    <View style={styles.row}>
      {ITEM_SOURCES.map((source) => (
        <View key={source} style={styles[source]}>
          <IconTile icon={source} source={source} size={60} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  scan: { transform: [{ rotate: '-9deg' }] },
  voice: { transform: [{ translateY: -6 }] },
  manual: { transform: [{ rotate: '9deg' }] },
});
