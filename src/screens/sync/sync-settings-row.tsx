import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/atoms/toggle';
import { ListRow } from '@/components/molecules/list-row';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSync } from '@/store/sync/sync-slice';
import { disableSync, enableSync } from '@/store/sync/sync-thunks';

import { getSyncStatus } from './sync-status';
import { useLastSyncTime } from './use-last-sync-time';
import { useProviderName } from './use-provider-name';

function useSubtitle(isEnabled: boolean): string {
  const { t } = useTranslation();
  const sync = useAppSelector(selectSync);
  const provider = useProviderName();
  const time = useLastSyncTime();
  if (!isEnabled) return t(sync.stopReason ? 'sync.row.attention' : 'sync.row.off');

  const status = getSyncStatus(sync);
  if (status === 'incomplete' || status === 'failed') return t('sync.row.attention');
  const showsTime = status === 'upToDate' || status === 'checking' || status === 'offline';
  return showsTime && time
    ? t('sync.row.synced', { time })
    : t(`sync.status.${status}`, { provider });
}

export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { keyStore } = useDependencies().services;
  const isEnabled = useAppSelector((state) => state.settings.syncEnabled);
  const stopReason = useAppSelector((state) => state.sync.stopReason);
  const subtitle = useSubtitle(isEnabled);

  async function turnOn(): Promise<void> {
    const canResume = stopReason === null && (await keyStore.getKey('current')) !== null;
    if (canResume) await dispatch(enableSync());
    else navigation.navigate('Sync');
  }

  return (
    <ListRow
      icon={stopReason ? 'cloudOff' : 'cloud'}
      title={t('sync.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Sync')}
      control={
        <Toggle
          label={t('sync.title')}
          isOn={isEnabled}
          onChange={(isOn) => void (isOn ? runAction(turnOn) : dispatch(disableSync()))}
        />
      }
    />
  );
}
