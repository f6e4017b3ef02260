import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const KOTLIN_ROOT = 'android/src/main/java/expo/modules';

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function readPackageFile(relativePath: string): string {
  return readProjectFile(`node_modules/${relativePath}`).replace(/\s+/g, ' ');
}

describe('package.json', () => {
  const { dependencies, expo } = JSON.parse(readProjectFile('package.json'));
  const patches = readdirSync(path.join(PROJECT_ROOT, 'patches')).map((fileName) => {
    const [name, version] = path.basename(fileName, '.patch').split('+');
    return { name, version };
  });

  it.each(patches)('pins $name to the version of its patch', ({ name, version }) => {
    expect(dependencies[name]).toBe(version);
  });

  it('has Android compile each patched package that ships a prebuilt library', () => {
    const prebuiltNames = patches
      .map(({ name }) => name)
      .filter((name) => readPackageFile(`${name}/expo-module.config.json`).includes('publication'));

    expect(expo?.autolinking.android.buildFromSource).toEqual(prebuiltNames);
  });
});

describe('the installed expo-image-manipulator', () => {
  it('saves a JPEG on a white background on Android', () => {
    const source = readPackageFile(
      `expo-image-manipulator/${KOTLIN_ROOT}/imagemanipulator/ImageManipulatorModule.kt`,
    );

    expect(source).toContain('if (isJpeg) drawOnWhite(image.ref)');
  });
});

describe('the installed expo-sharing', () => {
  const kotlinDirectory = `expo-sharing/${KOTLIN_ROOT}/sharing`;

  it.each(['SimpleShareIntentDataParser', 'ResolvingShareIntentDataParser'])(
    'tells a text file from inline text in %s',
    (className) => {
      const source = readPackageFile(`${kotlinDirectory}/dataParsers/${className}.kt`);

      expect(source).toContain('if (isInlineText(intent))');
    },
  );

  it('ignores a share that Android delivers again from Recents', () => {
    expect(readPackageFile(`${kotlinDirectory}/ShareIntoUtils.kt`)).toContain('!isRedelivered &&');
  });
});

describe('the installed expo-speech-recognition', () => {
  const kotlinDirectory = `expo-speech-recognition/${KOTLIN_ROOT}/speechrecognition`;
  const swiftRecognizer = readPackageFile('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');
  const kotlinService = readPackageFile(`${kotlinDirectory}/ExpoSpeechService.kt`);
  const kotlinRecorder = readPackageFile(`${kotlinDirectory}/ExpoAudioRecorder.kt`);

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
