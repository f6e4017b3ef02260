import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { removeDamagedObjects, syncWithoutMissingMedia } from '@/store/sync/sync-thunks';

import { useCloudRequest } from './use-cloud-request';
import { useProviderName } from './use-provider-name';
import { useSyncErrorMessage } from './use-sync-error-message';

function DamageNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const provider = useProviderName();
  const { errorMessage, runRequest } = useCloudRequest();
  return (
    <Notice
      tone="danger"
      icon="fileError"
      title={t('sync.notices.damagedTitle', { count })}
      message={errorMessage ?? t('sync.notices.damaged', { provider })}
    >
      <Chip
        label={t('sync.notices.repair')}
        onPress={() => void runRequest(() => dispatch(removeDamagedObjects()))}
      />
    </Notice>
  );
}

/** Explains why the last sync failed or what it left out. */
export function SyncNotices(): ReactElement | null {
  const { t } = useTranslation();
  const provider = useProviderName();
  const dispatch = useAppDispatch();
  const getErrorMessage = useSyncErrorMessage();
  const errorCode = useAppSelector((state) => state.sync.errorCode);
  const report = useAppSelector((state) => state.sync.report);

  if (errorCode === 'offline') return <Notice message={t('sync.notices.offline')} />;
  if (errorCode) return <Notice tone="danger" message={getErrorMessage(errorCode)} />;
  if (!report) return null;

  const { waitingCount, hasMissingMedia, damagedCount, newerCount, isUploading } = report;
  // A damaged or newer object keeps the records that depend on it waiting.
  const isOnlyWaiting = waitingCount > 0 && !hasMissingMedia && damagedCount + newerCount === 0;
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
      {hasMissingMedia && (
        <Notice
          title={t('sync.notices.missingMediaTitle')}
          message={t('sync.notices.missingMedia', { provider })}
        >
          <Chip
            label={t('sync.notices.acceptMissingMedia')}
            onPress={() => void dispatch(syncWithoutMissingMedia())}
          />
        </Notice>
      )}
      {isOnlyWaiting && (
        <Notice message={t('sync.notices.waiting', { count: waitingCount, provider })} />
      )}
      {isUploading && <Notice message={t('sync.notices.queued', { provider })} />}
    </>
  );
}
