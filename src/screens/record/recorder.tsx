import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/components/atoms/haptics';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useLeaveDraft } from '@/hooks/use-leave-draft';
import { useOverlays } from '@/hooks/use-overlays';
import { useReplaceWithEditor } from '@/hooks/use-replace-with-editor';
import type { Draft } from '@/lib/drafts/draft';
import {
  getRecordingPhase,
  type RecordingPhase,
  type RecordingState,
} from '@/lib/recording/recording-state';
import { useGetSpeechSupportQuery } from '@/store/recording-api';

import { LiveTranscript } from './live-transcript';
import { PermissionDenied } from './permission-denied';
import { RecordingBadge } from './recording-badge';
import { RecordingControls } from './recording-controls';
import { RecordingMeter } from './recording-meter';
import { RecordingNotices } from './recording-notices';
import { useRecordingSession } from './use-recording-session';
import { useRecordingStart } from './use-recording-start';

/** Below this window height, the waveform shrinks to leave room for the transcript. */
const COMPACT_WINDOW_HEIGHT = 700;

/** Returns null when a notice says what is happening instead. */
function getHintKey(state: RecordingState): RecordingPhase | 'audioOnly' | null {
  const { transcription, pauseReason } = state;
  if (transcription === 'failed' || (pauseReason && pauseReason !== 'user')) return null;
  const phase = getRecordingPhase(state);
  return phase === 'recording' && transcription === 'off' ? 'audioOnly' : phase;
}

export function Recorder({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const runAction = useAction();
  const replaceWithEditor = useReplaceWithEditor();
  const { showToast } = useOverlays();
  const [session, state] = useRecordingSession(draft);
  const recordingStart = useRecordingStart(session);
  const { data: support } = useGetSpeechSupportQuery(undefined);

  const phase = getRecordingPhase(state);
  const hasContent = phase !== 'idle';
  const isTranscribed = hasContent
    ? state.transcription === 'live'
    : support?.status === 'installed';
  const hintKey = support?.status === 'installed' ? getHintKey(state) : null;
  useLeaveDraft({ draftId: draft.id, hasContent, prepareToLeave: () => session.finish() });

  function stopRecording(): Promise<void> {
    return runAction(async () => {
      playHaptic('record');
      await session.finish();
      // The microphone may have delivered nothing yet.
      if (getRecordingPhase(session.getState()) === 'idle') return;
      replaceWithEditor(draft.id);
    });
  }

  const handleLimit = useEffectEvent(() => {
    showToast(t('record.limitReached'));
    void stopRecording();
  });
  const hasReachedLimit = state.pauseReason === 'limit';
  useEffect(() => {
    if (hasReachedLimit) handleLimit();
  }, [hasReachedLimit]);

  return (
    <>
      <ScreenHeader backIcon="close" onBack={navigation.goBack}>
        {support && !recordingStart.deniedPermission && (
          <RecordingBadge language={support.language} isTranscribed={isTranscribed} />
        )}
      </ScreenHeader>
      {recordingStart.deniedPermission ? (
        <PermissionDenied
          permission={recordingStart.deniedPermission}
          onRecordAudioOnly={recordingStart.startWithoutTranscript}
          onReturnToMemo={hasContent ? recordingStart.dismissDenial : undefined}
        />
      ) : (
        <View
          style={[
            styles.body,
            isCompact && styles.compactBody,
            { paddingBottom: Math.max(insets.bottom, SPACING.sm) + SPACING.sm },
          ]}
        >
          <RecordingMeter
            phase={phase}
            elapsedMs={state.elapsedMs}
            recentLevels={state.recentLevels}
            waveformHeight={isCompact ? 40 : 76}
          />
          <LiveTranscript
            transcript={state.transcript}
            hint={hintKey && t(`record.hint.${hintKey}`)}
          >
            <RecordingNotices
              pauseReason={state.pauseReason}
              transcription={state.transcription}
              elapsedSec={Math.floor(state.elapsedMs / 1000)}
            />
          </LiveTranscript>
          <RecordingControls
            phase={phase}
            onStart={recordingStart.startRecording}
            onPause={() => session.pause('user')}
            onStop={stopRecording}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.xl, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
  compactBody: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
