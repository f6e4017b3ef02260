import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AIMarker } from '@/components/atoms/ai-marker';
import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SOURCE_ACCENTS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import { ITEM_SOURCES } from '@/lib/items/item-content';
import type { ItemCounts } from '@/lib/labels/list-labels';

interface LabelRowProps {
  name: string;
  counts: ItemCounts;
  /** The item count that fills the whole bar. */
  maxItemCount: number;
  isCreatedByAI?: boolean;
  onOpen(): void;
  onShowMenu?(): void;
}

export function LabelRow({
  name,
  counts,
  maxItemCount,
  isCreatedByAI = false,
  onOpen,
  onShowMenu,
}: LabelRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { itemCount, countsBySource } = counts;
  const usedSources = ITEM_SOURCES.filter((source) => countsBySource[source] > 0);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={`${name}, ${t('common.itemCount', { count: itemCount })}`}
        onPress={() => onOpen()}
        style={styles.content}
      >
        <View style={[styles.line, (onShowMenu || !isLargeText) && styles.menuClearance]}>
          <View style={[styles.title, isLargeText && styles.wrappingTitle]}>
            <AppText variant="rowTitle" numberOfLines={isLargeText ? 3 : 1} style={styles.name}>
              {name}
            </AppText>
            {isCreatedByAI && <AIMarker />}
          </View>
          <AppText variant="mono">{t('common.count', { count: itemCount })}</AppText>
        </View>
        <View style={styles.bar}>
          {usedSources.map((source) => (
            <View
              key={source}
              style={[
                styles.segment,
                { flex: countsBySource[source], backgroundColor: SOURCE_ACCENTS[source] },
              ]}
            />
          ))}
          {itemCount === 0 && <View style={[styles.segment, { backgroundColor: colors.track }]} />}
          <View style={{ flex: maxItemCount - itemCount }} />
        </View>
      </Touchable>
      {onShowMenu && (
        <IconButton
          icon="more"
          color="textSecondary"
          label={t('organise.options', { name })}
          onPress={onShowMenu}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.card },
  content: { gap: 10, paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: 14 },
  line: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  menuClearance: { paddingRight: 34 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrappingTitle: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 6, height: 4, borderRadius: RADII.full },
  menu: { position: 'absolute', top: 2, right: 2, bottom: 16, height: 'auto' },
});
