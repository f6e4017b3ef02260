import { Mutex } from 'async-mutex';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { AppState } from 'react-native';

import type { CaptureEndReason } from '@/services/audio-capture';
import type { RecognitionRequest } from '@/services/speech-recognizer';

const START_TIMEOUT_MS = 10_000;
const END_TIMEOUT_MS = 2_000;
/** The range of `volumechange` values on both platforms. */
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, CaptureEndReason>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  interrupted: 'interrupted',
};

type SessionRequest = RecognitionRequest & { onLevel?(level: number): void };

/** The native module runs one session, and its events do not say which session they belong to. */
const sessionMutex = new Mutex();

function runSession(
  { language, signal, onResult, onLevel }: SessionRequest,
  sourceOptions: ExpoSpeechRecognitionOptions,
): Promise<CaptureEndReason> {
  return new Promise((resolve) => {
    let hasStarted = false;
    let endReason: CaptureEndReason | null = null;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function setDeadline(action: () => void, delayMs: number): void {
      clearTimeout(timeout);
      timeout = setTimeout(action, delayMs);
    }

    function settleSession(): void {
      clearTimeout(timeout);
      signal.removeEventListener('abort', stopSession);
      for (const subscription of subscriptions) subscription.remove();
      resolve(endReason ?? 'silence');
    }

    function abortSession(): void {
      endReason ??= 'failed';
      setDeadline(settleSession, END_TIMEOUT_MS);
      recognizer.abort();
    }

    function stopSession(): void {
      // On iOS `stop` can run before `start` and leave the microphone on, so it is deferred.
      if (!hasStarted) return;
      endReason ??= 'stopped';
      // Android's `stop` may never end the session, and timers do not fire in the background.
      if (AppState.currentState === 'background') return abortSession();
      setDeadline(abortSession, END_TIMEOUT_MS);
      recognizer.stop();
    }

    const subscriptions = [
      recognizer.addListener('audiostart', ({ uri }) => {
        hasStarted = true;
        clearTimeout(timeout);
        // Without a file, iOS would recognise the words and discard the audio.
        if (sourceOptions.recordingOptions && !uri) abortSession();
        else if (signal.aborted) stopSession();
      }),
      recognizer.addListener('result', ({ results, isFinal }) => {
        onResult({ text: results[0]?.transcript ?? '', isFinal });
      }),
      recognizer.addListener('volumechange', ({ value }) => {
        onLevel?.(Math.min(1, Math.max(0, (value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME))));
      }),
      recognizer.addListener('error', ({ error }) => {
        if (error === 'aborted') return;
        endReason ??= END_REASONS[error] ?? 'failed';
        // One iOS start failure emits no `end`.
        setDeadline(abortSession, END_TIMEOUT_MS);
      }),
      recognizer.addListener('end', () => {
        // Android can emit the previous session's `end` a second time.
        if (hasStarted || endReason !== null) settleSession();
      }),
    ];
    signal.addEventListener('abort', stopSession);
    setDeadline(abortSession, START_TIMEOUT_MS);

    recognizer.start({
      ...sourceOptions,
      lang: language,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      // The patch in patches/ turns this from a preference into a requirement.
      requiresOnDeviceRecognition: true,
    });
  });
}

/** Runs one on-device session on the audio that `sourceOptions` names, until it has ended. */
export function runRecognition(
  request: SessionRequest,
  sourceOptions: ExpoSpeechRecognitionOptions,
): Promise<CaptureEndReason> {
  return sessionMutex.runExclusive(() =>
    request.signal.aborted ? 'stopped' : runSession(request, sourceOptions),
  );
}
