import { Platform } from 'react-native';

import { devicePermissions } from './device-permissions';

// Each permission is denied until its prompt is shown.
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getMicrophonePermissionsAsync: async () => ({ granted: false }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    getSpeechRecognizerPermissionsAsync: async () => ({ granted: false }),
    requestSpeechRecognizerPermissionsAsync: async () => ({ granted: true }),
  },
}));

it('reads the microphone permission without a prompt', async () => {
  expect(await devicePermissions.isGranted('microphone')).toBe(false);
});

it('needs the speech permission only on iOS', async () => {
  expect(await devicePermissions.isGranted('speech')).toBe(Platform.OS === 'android');
});

it.each(['microphone', 'speech'] as const)('prompts for the %s permission', async (permission) => {
  expect(await devicePermissions.requestPermission(permission)).toBe(true);
});
