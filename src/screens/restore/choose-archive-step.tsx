import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/atoms/button';
import { EmptyState } from '@/components/molecules/empty-state';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { Notice } from '@/components/molecules/notice';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { useTransferErrorMessage } from '@/hooks/use-transfer-error-message';

import { getRefusalCode } from './refusal';

interface ChooseArchiveStepProps {
  isOpening: boolean;
  error: unknown;
  onChoose(): void;
}

export function ChooseArchiveStep({
  isOpening,
  error,
  onChoose,
}: ChooseArchiveStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useTransferErrorMessage();
  const refusalCode = getRefusalCode(error);
  const failure = refusalCode
    ? t(`restore.refusals.${refusalCode}`, { returnObjects: true })
    : { title: t('restore.openFailed'), message: getErrorMessage(error) };
  useAnnouncement(isOpening ? t('restore.opening.title') : null);
  useAnnouncement(error === null ? null : failure.title);

  if (isOpening) {
    return (
      <ScreenBody>
        <EmptyState
          illustration={<ActivityIndicator size="large" color={colors.textSecondary} />}
          {...t('restore.opening', { returnObjects: true })}
        />
      </ScreenBody>
    );
  }

  if (error !== null) {
    return (
      <ScreenBody footer={<Button label={t('restore.chooseAnother')} onPress={onChoose} />}>
        <EmptyState icon="fileError" {...failure} />
        <Notice icon="shield" message={t('restore.unchanged')} />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody footer={<Button label={t('restore.choose')} icon="archive" onPress={onChoose} />}>
      <EmptyState icon="download" {...t('restore.intro', { returnObjects: true })} />
      <ListGroup>
        <ListRow icon="search" {...t('restore.previewFirst', { returnObjects: true })} />
        <ListRow icon="shield" {...t('restore.addsOnly', { returnObjects: true })} />
      </ListGroup>
    </ScreenBody>
  );
}
