import type { FileStore } from '@/services/file-store';

import { FakeMicrophone } from '../../dev/recording/fake-microphone';
import { FakeRecordingPermissions } from '../../dev/recording/fake-permissions';
import { FakeSpeechEngine } from '../../dev/recording/fake-speech-engine';
import { FakeAudioPlayer } from './fake-audio-player';

/** What the fake engine recognises in the first three seconds of a capture, and in any file. */
export const FIXED_TRANSCRIPT = 'The budget review moves to Friday.';

function createFakeWakeLock() {
  const wakeLock = {
    holderCount: 0,
    acquire() {
      wakeLock.holderCount += 1;
      return () => void (wakeLock.holderCount -= 1);
    },
  };
  return wakeLock;
}

export function createRecordingFakes(fileStore: FileStore) {
  const microphone = new FakeMicrophone();
  const speechEngine = new FakeSpeechEngine(fileStore, microphone, [FIXED_TRANSCRIPT]);
  return {
    speechRecognizer: speechEngine.createRecognizer(),
    speechEngine,
    microphone,
    recordingPermissions: new FakeRecordingPermissions(),
    audioPlayer: new FakeAudioPlayer(fileStore),
    wakeLock: createFakeWakeLock(),
  };
}
