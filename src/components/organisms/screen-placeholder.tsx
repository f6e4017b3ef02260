import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import type { IconName } from '@/components/atoms/icon';
import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/molecules/screen-header';

interface ScreenPlaceholderProps extends Omit<ScreenHeaderProps, 'children'> {
  /** The explanation to show, when the query succeeded and found no record. */
  missingState?: { icon: IconName; title: string; message: string } | false;
  isError: boolean;
  onRetry(): void;
  onBack(): void;
}

/** The header and body of a stack screen whose record is loading, failed to load or is missing. */
export function ScreenPlaceholder({
  missingState,
  isError,
  onRetry,
  ...headerProps
}: ScreenPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  function renderState(): ReactElement {
    if (!missingState) return isError ? <LoadError onRetry={onRetry} /> : <LoadingState />;
    return (
      <EmptyState {...missingState}>
        <Button label={t('item.goBack')} isCompact onPress={headerProps.onBack} />
      </EmptyState>
    );
  }

  return (
    <>
      <ScreenHeader {...headerProps} />
      <ScreenBody>{renderState()}</ScreenBody>
    </>
  );
}
