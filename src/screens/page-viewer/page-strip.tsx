import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/badge';
import { Touchable } from '@/components/atoms/touchable';
import { PageImage } from '@/components/molecules/page-image';
import { GUTTER, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Page } from '@/lib/items/item-content';
import { hasRecognisedText } from '@/lib/items/item-text';

/** The thumbnails of an item or a draft, scrolling through the gutters. Each opens the viewer. */
export function PageStrip({ pages }: { pages: Page[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore } = useDependencies().services;
  const isLargeText = useIsLargeText();
  if (pages.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={pages}
      keyExtractor={(page) => page.id}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: page, index }) => (
        <Touchable
          aria-label={t('pages.open', { number: index + 1 })}
          accessibilityHint={hasRecognisedText(page) ? undefined : t('pages.noText')}
          onPress={() => navigation.navigate('PageViewer', { pages, initialIndex: index })}
        >
          <PageImage
            uri={fileStore.getUri(page.imagePath)}
            variant="thumbnail"
            style={isLargeText ? styles.largeThumbnail : styles.thumbnail}
          />
          {!hasRecognisedText(page) && (
            <View style={styles.flag}>
              <Badge label={t('pages.noText')} color="textPrimary" />
            </View>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  thumbnail: { width: 78, height: 104 },
  largeThumbnail: { width: 108, height: 144 },
  flag: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    alignItems: 'center',
  },
});
