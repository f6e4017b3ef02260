import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenPlaceholder } from './screen-placeholder';

interface DraftPlaceholderProps {
  /** The draft has been saved or discarded. */
  isMissing: boolean;
  isError: boolean;
  onRetry(): void;
  onBack(): void;
}

/** Replaces a capture screen or the editor while its draft is loading, failed to load or is missing. */
export function DraftPlaceholder({ isMissing, ...props }: DraftPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenPlaceholder
      backIcon="close"
      missingState={
        isMissing && {
          icon: 'document',
          title: t('drafts.missingTitle'),
          message: t('drafts.missingMessage'),
        }
      }
      {...props}
    />
  );
}
