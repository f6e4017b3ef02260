import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { IconButton } from '@/components/atoms/icon-button';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useConfirm } from '@/hooks/use-confirm';
import type { AudioClip } from '@/lib/items/item-content';
import { useListMissingAudioQuery } from '@/store/recording-api';

import { TranscriptionError } from './transcription-error';
import { useMemoTranscription } from './use-memo-transcription';

const PREVIEW_WORD_COUNT = 6;

interface TranscribeButtonProps {
  clips: readonly AudioClip[];
  /** Asks before starting, because the transcript will replace that text. */
  hasText: boolean;
  onTranscript(text: string): void;
}

export function TranscribeButton({
  clips,
  hasText,
  onTranscript,
}: TranscribeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useAction();
  const { data: missingPaths = [] } = useListMissingAudioQuery(clips.map((clip) => clip.filePath));
  const [isReplacementConfirmed, setIsReplacementConfirmed] = useState(false);

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('transcribe.confirmTitle'),
      message: t('transcribe.confirmMessage'),
      confirmLabel: t('transcribe.confirm'),
      cancelLabel: t('transcribe.decline'),
    });
  }

  /** The user may have typed into an empty field while the recogniser ran. */
  async function confirmAndDeliver(text: string): Promise<void> {
    if (!hasText || isReplacementConfirmed || (await confirmReplacement())) onTranscript(text);
  }

  const { progress, errorCode, startTranscription, cancelTranscription } =
    useMemoTranscription(confirmAndDeliver);
  useAnnouncement(progress && t('transcribe.progress'));

  async function confirmAndStart(): Promise<void> {
    if (hasText && !(await confirmReplacement())) return;
    setIsReplacementConfirmed(hasText);
    startTranscription(clips);
  }

  if (missingPaths.length > 0) return null;

  if (progress) {
    const latestWords = progress.text.split(' ').slice(-PREVIEW_WORD_COUNT).join(' ');
    return (
      <Card style={styles.stack}>
        <View style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="label">{t('transcribe.progress')}</AppText>
            <AppText variant="secondary" numberOfLines={1} ellipsizeMode="head">
              {latestWords || t('transcribe.waiting')}
            </AppText>
          </View>
          <IconButton
            icon="close"
            background="surfaceRecessed"
            label={t('common.cancel')}
            onPress={cancelTranscription}
          />
        </View>
        <ProgressBar
          label={t('transcribe.progress')}
          progress={progress.fraction > 0 ? progress.fraction : null}
          color="voice"
        />
      </Card>
    );
  }

  return (
    <View style={styles.stack}>
      {errorCode && <TranscriptionError errorCode={errorCode} language={clips[0]?.language} />}
      <Button
        label={t(hasText ? 'transcribe.again' : 'transcribe.start')}
        variant="secondary"
        icon={hasText ? 'refresh' : 'document'}
        isCompact
        onPress={() => runAction(confirmAndStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
});
