import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { SAMPLE_RATE_HZ } from '@/services/audio-capture';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { SpeechRecognizer } from '@/services/speech-recognizer';

import { runRecognition } from './run-recognition';
import { getSpeechSupport } from './speech-support';

const LEVEL_INTERVAL_MS = 100;

export function createDeviceSpeechRecognizer(fileStore: FileStore): SpeechRecognizer {
  return {
    getSpeechSupport,

    async downloadSpeechLanguage(language) {
      await recognizer.androidTriggerOfflineModelDownload({ locale: language });
    },

    async startTranscription({ filePath, ...request }) {
      // Android does not create `outputDirectory`.
      await fileStore.writeBytes(filePath, new Uint8Array());
      const uri = fileStore.getUri(filePath);
      const separatorIndex = uri.lastIndexOf('/');
      return runRecognition(request, {
        volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
        recordingOptions: {
          persist: true,
          outputDirectory: uri.slice(0, separatorIndex),
          outputFileName: uri.slice(separatorIndex + 1),
          outputSampleRate: SAMPLE_RATE_HZ,
          outputEncoding: 'pcmFormatInt16',
        },
      });
    },

    async transcribe(filePath, request) {
      const endReason = await runRecognition(request, {
        audioSource: {
          uri: fileStore.getUri(filePath),
          sampleRate: SAMPLE_RATE_HZ,
          audioChannels: 1,
        },
      });
      if (endReason === 'failed' || endReason === 'interrupted') {
        throw new CodedError('transcriptionFailed', `Recognition of ${filePath} ${endReason}`);
      }
    },
  };
}
