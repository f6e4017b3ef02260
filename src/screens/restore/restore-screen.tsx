import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';

import { ChooseArchiveStep } from './choose-archive-step';
import { PreviewArchiveStep } from './preview-archive-step';
import { RestoreSummaryStep } from './restore-summary-step';
import { useRestore } from './use-restore';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, progress, error, chooseFile, startRestore, cancelRestore } = useRestore();
  const isRestoring = state.step === 'preview' && progress !== null;
  useLeaveConfirmation(isRestoring ? t('restore.confirmStop', { returnObjects: true }) : null);

  return (
    <Screen>
      <ScreenHeader title={t('restore.title')} onBack={navigation.goBack} />
      {(state.step === 'choose' || state.step === 'open') && (
        <ChooseArchiveStep isOpening={state.step === 'open'} error={error} onChoose={chooseFile} />
      )}
      {state.step === 'preview' && (
        <PreviewArchiveStep
          archive={state.archive}
          progress={progress}
          error={error}
          onRestore={() => startRestore(state.archive)}
          onCancel={cancelRestore}
          onChoose={chooseFile}
        />
      )}
      {state.step === 'summary' && (
        <RestoreSummaryStep result={state.result} manifest={state.manifest} onChoose={chooseFile} />
      )}
    </Screen>
  );
}
