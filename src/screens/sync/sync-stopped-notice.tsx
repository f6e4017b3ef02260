import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { disableSync } from '@/store/sync/sync-thunks';

import { useProviderName } from './use-provider-name';

/** Says on Home why sync turned itself off. Dismissing it leaves sync off. */
export function SyncStoppedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const provider = useProviderName();
  const stopReason = useAppSelector((state) => state.sync.stopReason);
  if (!stopReason) return null;

  return (
    <Notice
      tone="danger"
      icon="cloudOff"
      title={t(`sync.stopped.${stopReason}.title`)}
      message={t(`sync.stopped.${stopReason}.message`, { provider })}
      onDismiss={() => void dispatch(disableSync())}
    >
      <Chip label={t('sync.stopped.review')} onPress={() => navigation.navigate('Sync')} />
    </Notice>
  );
}
