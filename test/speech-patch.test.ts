import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.join(__dirname, '../node_modules/expo-speech-recognition');
const KOTLIN_DIRECTORY = 'android/src/main/java/expo/modules/speechrecognition';

function readSource(relativePath: string): string {
  return readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), 'utf8').replace(/\s+/g, ' ');
}

describe('the installed expo-speech-recognition', () => {
  const swiftRecognizer = readSource('ios/ExpoSpeechRecognizer.swift');
  const kotlinService = readSource(`${KOTLIN_DIRECTORY}/ExpoSpeechService.kt`);
  const kotlinRecorder = readSource(`${KOTLIN_DIRECTORY}/ExpoAudioRecorder.kt`);

  it('fails to start on iOS without on-device support', () => {
    expect(swiftRecognizer).toMatch(
      /guard recognizer\.supportsOnDeviceRecognition else \{ errorHandler[^}]+return \}/,
    );
  });

  it('makes only on-device requests on iOS', () => {
    expect(swiftRecognizer.match(/request\.requiresOnDeviceRecognition = \S+/g)).toEqual([
      'request.requiresOnDeviceRecognition = true',
    ]);
  });

  it('creates only the on-device recogniser on Android', () => {
    expect(kotlinService.match(/SpeechRecognizer\.create\w+/g)).toEqual([
      'SpeechRecognizer.createOnDeviceSpeechRecognizer',
    ]);
  });

  it('writes no transcript to logcat', () => {
    expect(kotlinService).toContain('private fun log(message: String) {}');
  });

  it('records straight into the output file on Android', () => {
    expect(kotlinRecorder).toContain('FileOutputStream(outputFile ?: tempPcmFile, true)');
  });
});
