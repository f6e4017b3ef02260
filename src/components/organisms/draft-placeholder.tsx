import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';

import { ScreenPlaceholder } from './screen-placeholder';

interface DraftPlaceholderProps {
  /** The draft has been saved or discarded. */
  isMissing: boolean;
  isError: boolean;
  onRetry(): void;
  onBack(): void;
}

/** Replaces a capture screen or the editor while its draft is loading, failed to load or is missing. */
export function DraftPlaceholder(props: DraftPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenPlaceholder backIcon="close" {...props}>
      <EmptyState
        icon="document"
        title={t('drafts.missingTitle')}
        message={t('drafts.missingMessage')}
      >
        <Button label={t('item.goBack')} isCompact onPress={props.onBack} />
      </EmptyState>
    </ScreenPlaceholder>
  );
}
