import { useNavigation, useNavigationState, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { SectionLabel } from '@/components/molecules/section-label';
import { SavedItemRow } from '@/components/organisms/saved-item-row';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { SearchHit, SearchRequest } from '@/lib/search/search-types';
import { getErrorCode } from '@/services/coded-error';
import { useSearchItemsInfiniteQuery } from '@/store/search-api';

interface SearchResultsProps {
  request: SearchRequest;
  /** Scrolls with the results, which leaves them room above the keyboard and at large text. */
  header: ReactElement;
  emptyState: ReactElement;
}

export function SearchResults({ request, header, emptyState }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<SearchHit>>(null);
  useScrollToTop(list);
  // A hidden tab must not search again after each organised item. Under an opened item it keeps
  // its pages, so that Back returns to the same row.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Search');
  // `data` is the previous request's result until this one's arrives, so the list does not blink.
  const { data, currentData, error, isError, refetch, hasNextPage, fetchNextPage } =
    useSearchItemsInfiniteQuery(request, { skip: !isTabSelected });

  const pages = isError ? [] : (data?.pages ?? []);
  const count = pages[0]?.totalCount ?? 0;
  // This describes the request that produced `data`, so it changes only with a result.
  const [hasText, setHasText] = useState(request.text !== '');
  if (currentData && hasText !== (request.text !== '')) setHasText(!hasText);
  const countLabel = t(hasText ? 'search.matchCount' : 'common.itemCount', { count });
  useAnnouncement(hasText && currentData ? countLabel : null);

  const requestKey = JSON.stringify(request);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [requestKey]);

  function renderHit({ item: hit }: ListRenderItemInfo<SearchHit>): ReactElement {
    const { item, titleHighlights, snippet, passage, pageNumber } = hit;
    return (
      <View style={styles.entry}>
        <SavedItemRow
          item={item}
          titleHighlights={titleHighlights}
          preview={snippet.text}
          previewHighlights={snippet.highlights}
          previewLineCount={hasText ? 2 : 1}
          extent={pageNumber === null ? undefined : t('search.page', { number: pageNumber })}
          onPress={() =>
            navigation.navigate('Item', { itemId: item.id, passage: passage ?? undefined })
          }
        />
      </View>
    );
  }

  function renderEmptyList(): ReactElement {
    if (getErrorCode(error) === 'embedderUnavailable') {
      return (
        <EmptyState
          icon="language"
          title={t('search.languageTitle')}
          message={t('search.languageMessage')}
        />
      );
    }
    if (isError) return <LoadError onRetry={refetch} />;
    return currentData ? emptyState : <LoadingState />;
  }

  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={pages.flatMap((page) => page.hits)}
      keyExtractor={(hit) => hit.item.id}
      renderItem={renderHit}
      ListHeaderComponent={
        <>
          {header}
          {count > 0 && <SectionLabel>{countLabel}</SectionLabel>}
        </>
      }
      ListEmptyComponent={renderEmptyList()}
      onEndReached={() => hasNextPage && fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  entry: { paddingBottom: SPACING.sm },
});
