import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecordingPermissions } from '@/services/recording-permissions';

/** Android has no separate permission for speech recognition. */
export const devicePermissions: RecordingPermissions = {
  async isGranted(permission) {
    if (permission === 'microphone') {
      return (await recognizer.getMicrophonePermissionsAsync()).granted;
    }
    return (
      Platform.OS !== 'ios' || (await recognizer.getSpeechRecognizerPermissionsAsync()).granted
    );
  },

  async requestPermission(permission) {
    if (permission === 'microphone') {
      return (await recognizer.requestMicrophonePermissionsAsync()).granted;
    }
    return (
      Platform.OS !== 'ios' || (await recognizer.requestSpeechRecognizerPermissionsAsync()).granted
    );
  },
};
