import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';

interface SearchEmptyStateProps {
  hasText: boolean;
  hasFilters: boolean;
  /** Null when Meaning is selected already or is unavailable. */
  onSearchByMeaning: (() => void) | null;
  onClearFilters(): void;
}

export function SearchEmptyState({
  hasText,
  hasFilters,
  onSearchByMeaning,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  if (!hasText && !hasFilters) {
    return (
      <EmptyState
        icon="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        aside={t('search.emptyAside')}
      />
    );
  }

  return (
    <EmptyState
      icon="search"
      title={t('search.noMatches')}
      message={t(hasFilters ? 'search.filteredHint' : 'search.hint')}
    >
      {hasText && onSearchByMeaning && (
        <Button icon="ai" isCompact label={t('search.tryMeaning')} onPress={onSearchByMeaning} />
      )}
      {hasFilters && (
        <Button
          variant="secondary"
          isCompact
          label={t('search.clearFilters')}
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
