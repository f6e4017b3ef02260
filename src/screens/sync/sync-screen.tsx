import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { useAppSelector } from '@/store/hooks';

import { CreateStep } from './create-step';
import { JoinStep } from './join-step';
import { SyncOff } from './sync-off';
import { SyncOverview } from './sync-overview';
import { useSyncSetup } from './use-sync-setup';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useAppSelector((state) => state.settings.syncEnabled);
  const { step, startSetup, cancelSetup, createCopy, joinCopy, eraseCopy } = useSyncSetup();

  function renderBody(): ReactElement {
    if (isEnabled) return <SyncOverview />;
    if (step?.action === 'join') {
      return <JoinStep onJoin={joinCopy} onErase={eraseCopy} onBack={cancelSetup} />;
    }
    if (step?.action === 'create') {
      return (
        <CreateStep recoveryCode={step.recoveryCode} onCreate={createCopy} onBack={cancelSetup} />
      );
    }
    return <SyncOff onStart={startSetup} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} onBack={navigation.goBack} />
      {renderBody()}
    </Screen>
  );
}
