import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';

import { EmptyState } from './empty-state';

/** The state of a screen whose query failed. */
export function LoadError({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert" title={t('errors.loadTitle')} message={t('errors.loadMessage')}>
      <Button label={t('common.tryAgain')} icon="refresh" isCompact onPress={onRetry} />
    </EmptyState>
  );
}
