import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';

const EXPLAINED_ERROR_CODES = ['diskFull', 'databaseTooNew', 'erasureFailed'] as const;

interface StartupErrorScreenProps {
  errorCode: string;
  onRetry(): void;
}

export function StartupErrorScreen({ errorCode, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const cause = EXPLAINED_ERROR_CODES.find((code) => code === errorCode) ?? 'unknown';

  return (
    <Screen>
      <ScreenBody footer={<Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}>
        <EmptyState icon="alert" title={t('startup.title')} message={t(`startup.${cause}`)} />
      </ScreenBody>
    </Screen>
  );
}
