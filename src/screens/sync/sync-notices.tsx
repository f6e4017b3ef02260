import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { Notice } from '@/components/molecules/notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { removeDamagedObjects } from '@/store/sync/sync-thunks';

import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';
import { useSyncErrorMessage } from './use-sync-error-message';

function DamageNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const provider = useProviderName();
  const { isBusy, errorMessage, runRequest } = useCloudRequest();
  return (
    <Notice
      tone="danger"
      icon="fileError"
      title={t('sync.notices.damagedTitle', { count })}
      message={errorMessage ?? t('sync.notices.damaged', { provider })}
    >
      <Button
        label={t('sync.notices.repair')}
        isCompact
        isBusy={isBusy}
        onPress={() => void runRequest(() => dispatch(removeDamagedObjects()))}
      />
    </Notice>
  );
}

/** Explains why the last sync failed or what it left out. */
export function SyncNotices(): ReactElement | null {
  const { t } = useTranslation();
  const provider = useProviderName();
  const getErrorMessage = useSyncErrorMessage();
  const errorCode = useAppSelector((state) => state.sync.errorCode);
  const report = useAppSelector((state) => state.sync.report);

  if (errorCode === 'offline') return <Notice message={t('sync.notices.offline')} />;
  if (errorCode) return <Notice tone="danger" message={getErrorMessage(errorCode)} />;
  if (!report) return null;

  const { waitingCount, damagedCount, newerCount } = report;
  // A damaged or newer object keeps the records that depend on it waiting.
  const isOnlyWaiting = waitingCount > 0 && damagedCount + newerCount === 0;
  return (
    <>
      {newerCount > 0 && (
        <Notice
          icon="download"
          title={t('sync.notices.newerTitle')}
          message={t('sync.notices.newer')}
        />
      )}
      {damagedCount > 0 && <DamageNotice count={damagedCount} />}
      {isOnlyWaiting && (
        <Notice message={t('sync.notices.waiting', { count: waitingCount, provider })} />
      )}
    </>
  );
}
