import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { DatePreset, DayRange } from '@/lib/dates/date-range';
import type { SearchFilters, SearchMode } from '@/lib/search/search-types';
import type { TabRoutes } from '@/navigation/routes';

const DEBOUNCE_DELAY_MS = 200;

export interface SelectedFilters extends Pick<SearchFilters, 'categoryId' | 'tagId' | 'source'> {
  dates?: DatePreset | DayRange;
}

interface SearchState {
  /** What the field shows. */
  input: string;
  /** What is searched for: `input`, once typing has paused. */
  text: string;
  mode: SearchMode;
  filters: SelectedFilters;
}

function createSearchState({ query = '', ...filters }: TabRoutes['Search'] = {}): SearchState {
  return { input: query, text: query, mode: 'keyword', filters };
}

/** Holds the query and its filters. A visit with `params` replaces them. */
export function useSearchState(
  params: TabRoutes['Search'],
): [SearchState, (changes: Partial<SearchState>) => void] {
  const [state, setState] = useState(() => createSearchState(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setState(createSearchState(params));
  }

  const scheduleSearch = useMemo(
    () =>
      debounce(
        () => setState((current) => ({ ...current, text: current.input })),
        DEBOUNCE_DELAY_MS,
      ),
    [],
  );
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function changeState(changes: Partial<SearchState>): void {
    setState((current) => ({ ...current, ...changes }));
    if (changes.input !== undefined) scheduleSearch();
  }

  return [state, changeState];
}
