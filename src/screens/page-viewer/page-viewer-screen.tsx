import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { ThemeProvider } from '@/components/organisms/theme-provider';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDependencies } from '@/hooks/use-dependencies';
import type { Page } from '@/lib/items/item-content';
import type { StackRoutes } from '@/navigation/routes';

import type { Size } from './zoom';
import { ZoomablePage } from './zoomable-page';

export function PageViewerScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'PageViewer'>): ReactElement {
  const { pages, initialIndex } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { fileStore } = useDependencies().services;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const list = useRef<FlatList<Page>>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function formatPosition(index: number): string {
    return t('pages.position', { number: index + 1, total: pages.length });
  }

  useAnnouncement(formatPosition(pageIndex));

  function showPage(index: number): void {
    setPageIndex(index);
    setZoomedIndex(null);
    list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <ThemeProvider appearance="dark" setsStatusBar={isFocused}>
      <Screen>
        <ScreenHeader backIcon="close" onBack={navigation.goBack} />
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
        >
          {viewport && (
            <FlatList
              ref={list}
              horizontal
              pagingEnabled
              scrollEnabled={zoomedIndex !== pageIndex}
              showsHorizontalScrollIndicator={false}
              data={pages}
              keyExtractor={(page) => page.id}
              initialScrollIndex={initialIndex}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_pages, index) => ({
                index,
                length: viewport.width,
                offset: viewport.width * index,
              })}
              onScroll={(event) =>
                setPageIndex(Math.round(event.nativeEvent.contentOffset.x / viewport.width))
              }
              renderItem={({ item: page, index }) => (
                <ZoomablePage
                  uri={fileStore.getUri(page.imagePath)}
                  label={formatPosition(index)}
                  pageSize={{ width: page.width, height: page.height }}
                  viewport={viewport}
                  isZoomed={zoomedIndex === index}
                  onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
                />
              )}
            />
          )}
        </View>
        <View style={[styles.pager, { paddingBottom }]}>
          <IconButton
            icon="back"
            background="surface"
            label={t('pages.previous')}
            isDisabled={pageIndex <= 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText variant="overline" color="textPrimary">
            {formatPosition(pageIndex)}
          </AppText>
          <IconButton
            icon="chevronRight"
            background="surface"
            label={t('pages.next')}
            isDisabled={pageIndex >= pages.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
});
