import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';
import { useDownloadSpeechLanguageMutation, useGetSpeechSupportQuery } from '@/store/recording-api';

import { useLanguageName } from './use-language-name';

/** Android may only schedule a download, and it reports no completion. */
const DOWNLOAD_POLL_INTERVAL_MS = 3_000;

interface SpeechLanguageNoticeProps {
  /** Defaults to the device's language. */
  language?: string;
}

/** Explains why a language cannot be transcribed, and disappears once it can. */
export function SpeechLanguageNotice({ language }: SpeechLanguageNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isActive = useAppSelector(selectLifecycleState) === 'active';
  const { data: support, refetch } = useGetSpeechSupportQuery(language);
  const [downloadLanguage, download] = useDownloadSpeechLanguageMutation();
  const languageName = useLanguageName(support?.language ?? '');
  const isDownloading =
    support?.status === 'downloadable' && (download.isLoading || download.isSuccess);

  useEffect(() => {
    if (!isActive) return;
    void refetch();
    if (!isDownloading) return;
    const timer = setInterval(() => void refetch(), DOWNLOAD_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isDownloading, refetch]);

  if (!support || support.status === 'installed') return null;

  const titleKey = support.status === 'unsupported' ? 'unsupportedTitle' : 'title';
  const idleMessageKey = download.isError ? 'downloadFailed' : support.status;
  return (
    <Notice
      icon="language"
      title={t(`speechLanguage.${titleKey}`, { language: languageName })}
      message={t(`speechLanguage.${isDownloading ? 'downloading' : idleMessageKey}`)}
    >
      {support.status === 'downloadable' && !isDownloading && (
        <Chip
          icon="download"
          label={t('speechLanguage.download', { language: languageName })}
          onPress={() => downloadLanguage(support.language)}
        />
      )}
    </Notice>
  );
}
