import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import {
  LIMIT_WARNING_MS,
  MAX_RECORDING_MS,
  type RecordingState,
} from '@/lib/recording/recording-state';
import { formatDuration } from '@/lib/text/duration';

import { SpeechLanguageNotice } from './speech-language-notice';

interface RecordingNoticesProps extends Pick<RecordingState, 'pauseReason' | 'transcription'> {
  elapsedSec: number;
}

export function RecordingNotices({
  pauseReason,
  transcription,
  elapsedSec,
}: RecordingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const remainingSec = MAX_RECORDING_MS / 1000 - elapsedSec;
  const isNearLimit = remainingSec > 0 && remainingSec <= LIMIT_WARNING_MS / 1000;
  const unrequestedPause = pauseReason === 'user' || pauseReason === 'limit' ? null : pauseReason;
  const isInterruption = unrequestedPause === 'background' || unrequestedPause === 'interrupted';
  const pauseTitle =
    unrequestedPause &&
    t(`record.paused.${unrequestedPause}.title`, { elapsed: formatDuration(elapsedSec) });
  useAnnouncement(isInterruption ? pauseTitle : null);
  useAnnouncement(isNearLimit ? t('record.limitWarning') : null);

  return (
    <>
      {unrequestedPause && pauseTitle && (
        <Notice
          tone={isInterruption ? 'neutral' : 'danger'}
          icon={isInterruption ? 'pause' : undefined}
          title={pauseTitle}
          message={t(`record.paused.${unrequestedPause}.message`)}
        />
      )}
      {transcription === 'failed' && !unrequestedPause && (
        <Notice
          tone="danger"
          title={t('record.transcriptionFailed.title')}
          message={t('record.transcriptionFailed.message')}
        />
      )}
      {isNearLimit && (
        <Notice
          icon="clock"
          title={t('record.limitWarningTitle', { remaining: formatDuration(remainingSec) })}
          message={t('record.limitWarning')}
        />
      )}
      <SpeechLanguageNotice />
    </>
  );
}
