import type { FileStore } from '@/services/file-store';
import type { RecordingServices } from '@/services/recording-services';
import type { SpeechRecognizer } from '@/services/speech-recognizer';

import { createDeviceAudioPlayer } from './device-audio-player';
import { deviceMicrophone } from './device-microphone';
import { devicePermissions } from './device-permissions';
import { createDeviceSpeechRecognizer } from './device-speech-recognizer';
import { deviceWakeLock } from './device-wake-lock';

export function createRecordingServices(
  fileStore: FileStore,
): RecordingServices & { speechRecognizer: SpeechRecognizer } {
  return {
    speechRecognizer: createDeviceSpeechRecognizer(fileStore),
    microphone: deviceMicrophone,
    audioPlayer: createDeviceAudioPlayer(fileStore),
    recordingPermissions: devicePermissions,
    wakeLock: deviceWakeLock,
  };
}
