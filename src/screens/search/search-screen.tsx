import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SegmentedControl } from '@/components/molecules/segmented-control';
import { GUTTER, SPACING } from '@/constants/theme';
import { useCurrentHour } from '@/hooks/use-current-hour';
import { getPresetRange, getTimeBounds } from '@/lib/dates/date-range';
import type { SearchFilters, SearchMode } from '@/lib/search/search-types';
import type { TabRoutes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useGetEmbedderStatusQuery } from '@/store/search-api';

import { FilterBar } from './filter-bar';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { useSearchState, type SelectedFilters } from './use-search-state';

function toSearchFilters(
  { dates, ...filters }: SelectedFilters,
  currentTime: number,
): SearchFilters {
  if (dates === undefined) return filters;
  return {
    ...filters,
    ...getTimeBounds(typeof dates === 'string' ? getPresetRange(dates, currentTime) : dates),
  };
}

export function SearchScreen({ route }: BottomTabScreenProps<TabRoutes, 'Search'>): ReactElement {
  const { t } = useTranslation();
  const currentHour = useCurrentHour();
  const [{ input, text, mode: selectedMode, filters }, changeState] = useSearchState(route.params);
  const isAIAvailable = useAppSelector((state) => state.settings.aiAvailable);
  const { data: embedder } = useGetEmbedderStatusQuery(undefined, { skip: !isAIAvailable });

  const canSearchByMeaning = isAIAvailable && embedder?.isReady !== false;
  const mode = canSearchByMeaning ? selectedMode : 'keyword';
  const request = { text: text.trim(), mode, filters: toSearchFilters(filters, currentHour) };
  const hasFilters = Object.values(filters).some((value) => value !== undefined);

  function getModeNote(): string | null {
    if (!isAIAvailable) return t('search.meaningUnavailable');
    if (!canSearchByMeaning) return t('search.meaningNotReady');
    const count = embedder?.pendingItemCount ?? 0;
    return mode === 'meaning' && count > 0 ? t('search.meaningPending', { count }) : null;
  }

  function renderEmptyState(): ReactElement {
    if (request.text === '' && !hasFilters) {
      return (
        <EmptyState
          icon="search"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          aside={t('search.emptyAside')}
        />
      );
    }
    const offersMeaning = request.text !== '' && mode === 'keyword' && canSearchByMeaning;
    return (
      <EmptyState
        icon="search"
        title={t('search.noMatches')}
        message={t(hasFilters ? 'search.filteredHint' : 'search.hint')}
      >
        {offersMeaning && (
          <Button
            icon="ai"
            isCompact
            label={t('search.tryMeaning')}
            onPress={() => changeState({ mode: 'meaning' })}
          />
        )}
        {hasFilters && (
          <Button
            variant="secondary"
            isCompact
            label={t('search.clearFilters')}
            onPress={() => changeState({ filters: {} })}
          />
        )}
      </EmptyState>
    );
  }

  const modeNote = getModeNote();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Search')} />
      <View style={styles.controls}>
        <SearchField
          value={input}
          mode={mode}
          onChange={(value) => changeState({ input: value })}
        />
        <SegmentedControl<SearchMode>
          options={[
            { value: 'keyword', label: t('search.keyword') },
            { value: 'meaning', label: t('search.meaning'), isDisabled: !canSearchByMeaning },
          ]}
          value={mode}
          onChange={(value) => changeState({ mode: value })}
        />
        {modeNote && (
          <AppText variant="secondary" style={styles.note}>
            {modeNote}
          </AppText>
        )}
        <FilterBar filters={filters} onChange={(value) => changeState({ filters: value })} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResults request={request} emptyState={renderEmptyState()} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  results: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
