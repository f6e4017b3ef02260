import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { HighlightedText, type TextRange } from '@/components/atoms/highlighted-text';
import { Icon } from '@/components/atoms/icon';
import { IconTile } from '@/components/atoms/icon-tile';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import type { ItemSource } from '@/lib/items/item-content';

export interface ItemRowProps {
  source: ItemSource;
  title: string;
  titleHighlights?: readonly TextRange[];
  preview: string;
  previewHighlights?: readonly TextRange[];
  previewLineCount?: number;
  badge: ReactNode;
  metadata: string;
  isPinned?: boolean;
  accessibilityLabel: string;
  onPress(): void;
}

/** The layout of an item or a draft in a list. */
export function ItemRow({
  source,
  title,
  titleHighlights,
  preview,
  previewHighlights,
  previewLineCount = 1,
  badge,
  metadata,
  isPinned = false,
  accessibilityLabel,
  onPress,
}: ItemRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <IconTile icon={source} source={source} />
      <View style={styles.content}>
        <View style={styles.line}>
          <HighlightedText
            variant="rowTitle"
            numberOfLines={isLargeText ? 3 : 1}
            text={title}
            highlights={titleHighlights}
            style={styles.title}
          />
          {isPinned && <Icon name="pin" size={16} color="textSecondary" />}
        </View>
        {preview !== '' && (
          <HighlightedText
            variant="secondary"
            numberOfLines={previewLineCount * (isLargeText ? 3 : 1)}
            text={preview}
            highlights={previewHighlights}
          />
        )}
        <View style={[styles.line, styles.footer]}>
          <View style={[styles.badge, isLargeText && styles.wrappingBadge]}>{badge}</View>
          <AppText variant="mono">{metadata}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.card },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  // A long badge is truncated down to this basis before the metadata wraps below it.
  badge: { flexDirection: 'row', flexBasis: 72, flexGrow: 1, flexShrink: 1 },
  wrappingBadge: { flexBasis: 'auto' },
  footer: { flexWrap: 'wrap', rowGap: SPACING.xs, paddingTop: SPACING.xs },
});
