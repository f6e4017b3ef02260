import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { playHaptic } from '@/components/atoms/haptics';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import type { RecordingSession } from '@/lib/recording/recording-session';
import type { RecordingPermission } from '@/services/recording-permissions';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';

interface RecordingStart {
  /** The permission that blocked the last start. It clears when the user returns having granted it. */
  deniedPermission: RecordingPermission | null;
  startRecording(): Promise<void>;
  /** Starts, and leaves transcription off for this memo unless its permission is granted later. */
  startWithoutTranscript(): Promise<void>;
  dismissDenial(): void;
}

/** Checks permissions and on-device support before each start and resume. */
export function useRecordingStart(session: RecordingSession): RecordingStart {
  const navigation = useNavigation();
  const runAction = useAction();
  const { localAI, recordingPermissions } = useDependencies().services;
  const isActive = useAppSelector(selectLifecycleState) === 'active';
  const [deniedPermission, setDeniedPermission] = useState<RecordingPermission | null>(null);
  const [isTranscriptOptional, setIsTranscriptOptional] = useState(false);

  useEffect(() => {
    if (!isActive || !deniedPermission) return;
    void recordingPermissions.isGranted(deniedPermission).then((isGranted) => {
      if (isGranted) setDeniedPermission(null);
    });
  }, [deniedPermission, isActive, recordingPermissions]);

  async function startSession(allowsAudioOnly: boolean): Promise<void> {
    if (!(await recordingPermissions.requestPermission('microphone'))) {
      return setDeniedPermission('microphone');
    }
    const { status, language } = await localAI.getSpeechSupport();
    const isSupported = status === 'installed';
    const isTranscribed = isSupported && (await recordingPermissions.requestPermission('speech'));
    if (isSupported && !isTranscribed && !allowsAudioOnly) return setDeniedPermission('speech');
    // The screen may have closed during the checks.
    if (!navigation.isFocused()) return;

    setDeniedPermission(null);
    playHaptic('record');
    session.start({ language, isTranscribed });
  }

  return {
    deniedPermission,
    startRecording: () => runAction(() => startSession(isTranscriptOptional)),
    startWithoutTranscript() {
      setIsTranscriptOptional(true);
      return runAction(() => startSession(true));
    },
    dismissDenial: () => setDeniedPermission(null),
  };
}
