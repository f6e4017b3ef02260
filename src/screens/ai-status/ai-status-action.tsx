import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { Notice } from '@/components/molecules/notice';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { refreshAIAvailability } from '@/store/ai/ai-listeners';
import { useAppDispatch } from '@/store/hooks';
import { useDownloadModelMutation } from '@/store/model-download-api';

import type { AIStatus } from './use-ai-status';

const DOWNLOAD_POLL_INTERVAL_MS = 3_000;

/** What the user can do about `status`. */
export function AIStatusAction({ status }: { status: AIStatus }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { systemSettings } = useDependencies().services;
  // The fixed key keeps the download's state when the user leaves the screen and returns.
  const [downloadModel, download] = useDownloadModelMutation({ fixedCacheKey: 'modelDownload' });
  const isDownloading = download.isLoading || status === 'modelDownloading';

  // The OS reports neither progress nor the end of a download that it started by itself.
  useEffect(() => {
    if (!isDownloading) return;
    const timer = setInterval(() => dispatch(refreshAIAvailability()), DOWNLOAD_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isDownloading]);

  async function downloadAndRefresh(): Promise<void> {
    await downloadModel();
    await dispatch(refreshAIAvailability());
  }

  if (status === 'available') return null;
  if (isDownloading) return <ProgressBar label={t('aiStatus.downloading')} progress={null} />;
  if (status === 'modelDownloadable') {
    return (
      <>
        {download.isError && <Notice tone="danger" message={t('aiStatus.downloadFailed')} />}
        <Button
          label={t('aiStatus.download')}
          icon="download"
          variant="secondary"
          onPress={() => runAction(downloadAndRefresh)}
        />
      </>
    );
  }
  if (status === 'disabledInSystemSettings') {
    return (
      <Button
        label={t('common.openSettings')}
        variant="secondary"
        onPress={() => runAction(() => systemSettings.openAppSettings())}
      />
    );
  }
  if (status !== 'checking') return null;
  return (
    <Button
      label={t('aiStatus.checkAgain')}
      icon="refresh"
      variant="secondary"
      onPress={() => runAction(() => dispatch(refreshAIAvailability()))}
    />
  );
}
