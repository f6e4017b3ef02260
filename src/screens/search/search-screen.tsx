import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/atoms/app-text';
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
import { SearchEmptyState } from './search-empty-state';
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

  function getModeNote(): string | null {
    if (!isAIAvailable) return t('search.meaningUnavailable');
    if (!canSearchByMeaning) return t('search.meaningNotReady');
    const count = embedder?.pendingItemCount ?? 0;
    return mode === 'meaning' && count > 0 ? t('search.meaningPending', { count }) : null;
  }

  const modeNote = getModeNote();
  const controls = (
    <View style={styles.controls}>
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
  );
  const emptyState = (
    <SearchEmptyState
      hasText={request.text !== ''}
      hasFilters={Object.values(filters).some((value) => value !== undefined)}
      onSearchByMeaning={
        mode === 'keyword' && canSearchByMeaning ? () => changeState({ mode: 'meaning' }) : null
      }
      onClearFilters={() => changeState({ filters: {} })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Search')} />
      <View style={styles.field}>
        <SearchField
          value={input}
          mode={mode}
          onChange={(value) => changeState({ input: value })}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResults request={request} header={controls} emptyState={emptyState} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  controls: { gap: SPACING.sm },
  results: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
