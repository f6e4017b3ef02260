import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { PageImage } from '@/components/molecules/page-image';
import { GUTTER, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';
import type { Page } from '@/lib/items/item-content';

const THUMBNAIL_WIDTH = 52;
const THUMBNAIL_HEIGHT = 68;
/** The remove button overhangs the thumbnail by this much, above it and after it. */
const OVERHANG = 20;
const CELL_WIDTH = THUMBNAIL_WIDTH + OVERHANG;
const SELECTION_MARK_HEIGHT = 3;
export const PAGE_STRIP_HEIGHT = OVERHANG + THUMBNAIL_HEIGHT + SPACING.sm;

interface PageStripProps {
  pages: readonly Page[];
  selectedPageId?: string;
  onSelectPage(pageId: string): void;
  onRemovePage?(pageId: string): void;
}

/** Thumbnails in page order, scrolled to the selected page or else to the last one. */
export function PageStrip({
  pages,
  selectedPageId,
  onSelectPage,
  onRemovePage,
}: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileStore } = useDependencies().library;
  const { width: windowWidth } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<Page>>(null);
  const targetIndex = selectedPageId
    ? pages.findIndex((page) => page.id === selectedPageId)
    : pages.length - 1;
  const targetOffset = Math.max(0, GUTTER + (targetIndex + 0.5) * CELL_WIDTH - windowWidth / 2);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: targetOffset, animated: isAnimated });
  }, [targetOffset, isAnimated]);

  function renderPage({ item: page, index }: { item: Page; index: number }): ReactElement {
    const isSelected = page.id === selectedPageId;
    return (
      <View style={styles.cell}>
        <Touchable
          aria-label={t('scan.pageNumber', { number: index + 1 })}
          aria-selected={isSelected}
          onPress={() => onSelectPage(page.id)}
        >
          <PageImage
            uri={fileStore.getUri(page.imagePath)}
            variant="thumbnail"
            style={styles.thumbnail}
          />
        </Touchable>
        {isSelected && <View style={[styles.selectionMark, { backgroundColor: colors.scan }]} />}
        {onRemovePage && (
          <Touchable
            aria-label={t('scan.removePage', { number: index + 1 })}
            onPress={() => onRemovePage(page.id)}
            style={styles.removeButton}
          >
            <View style={[styles.removeDisc, { backgroundColor: colors.track }]}>
              <Icon name="close" size={14} />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      renderItem={renderPage}
      getItemLayout={(_pages, index) => ({
        index,
        length: CELL_WIDTH,
        offset: GUTTER + index * CELL_WIDTH,
      })}
      // A scroll that is requested before the new cell has a layout stops short of it.
      onContentSizeChange={() =>
        listRef.current?.scrollToOffset({ offset: targetOffset, animated: false })
      }
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, height: PAGE_STRIP_HEIGHT },
  content: { paddingLeft: GUTTER },
  cell: { width: CELL_WIDTH, alignItems: 'flex-start', gap: SPACING.xs, paddingTop: OVERHANG },
  thumbnail: { width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT },
  selectionMark: {
    width: THUMBNAIL_WIDTH,
    height: SELECTION_MARK_HEIGHT,
    borderRadius: RADII.full,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: SPACING.xs, borderRadius: RADII.full },
});
