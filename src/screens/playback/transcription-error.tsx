import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { Notice } from '@/components/molecules/notice';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { SpeechLanguageNotice } from '@/screens/record/speech-language-notice';

interface TranscriptionErrorProps {
  errorCode: string;
  language: string | undefined;
}

export function TranscriptionError({ errorCode, language }: TranscriptionErrorProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies().services;
  const runAction = useAction();

  switch (errorCode) {
    case 'languageMissing':
      return <SpeechLanguageNotice language={language} />;
    case 'permissionDenied':
      return (
        <Notice icon="micOff" tone="danger" message={t('transcribe.errors.permissionDenied')}>
          <Chip
            label={t('common.openSettings')}
            onPress={() => runAction(() => systemSettings.openAppSettings())}
          />
        </Notice>
      );
    case 'noSpeech':
      return <Notice message={t('transcribe.errors.noSpeech')} />;
    case 'fileMissing':
      return <Notice tone="danger" message={t('errors.fileMissing')} />;
    default:
      return <Notice tone="danger" message={t('transcribe.errors.transcriptionFailed')} />;
  }
}
