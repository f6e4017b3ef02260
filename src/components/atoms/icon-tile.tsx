import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ItemSource } from '@/lib/items/item-content';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  /** Colours the tile. Without a source it is neutral. */
  source?: ItemSource;
  size?: number;
}

export function IconTile({ icon, source, size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = source ? colors[`${source}Background`] : colors.surfaceRecessed;
  const borderRadius = size > 56 ? RADII.card : RADII.tile;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={source ?? 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
