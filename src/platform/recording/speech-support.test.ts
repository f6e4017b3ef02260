import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { supportsOnDeviceSpeech } from '../../../modules/local-ai';
import { getSpeechSupport } from './speech-support';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getSupportedLocales: jest.fn() },
}));
jest.mock('../../../modules/local-ai', () => ({ supportsOnDeviceSpeech: jest.fn() }));

const LOCALES = ['cmn-Hans-CN', 'cmn-Hant-TW', 'de-DE', 'en-AU', 'en-GB', 'en-US'];
const getSupportedLocales = jest.mocked(ExpoSpeechRecognitionModule.getSupportedLocales);

/** On iOS the library lists every locale as installed, and only the local module knows better. */
function installLocales(installedLocales: string[]) {
  const isIos = Platform.OS === 'ios';
  getSupportedLocales.mockResolvedValue({
    locales: LOCALES,
    installedLocales: isIos ? LOCALES : installedLocales,
  });
  jest
    .mocked(supportsOnDeviceSpeech)
    .mockImplementation(async (tag) => !isIos || installedLocales.includes(tag));
}

it("defaults to the device's language and region", async () => {
  installLocales(['en-AU', 'en-GB']);

  expect(await getSpeechSupport()).toEqual({ status: 'installed', language: 'en-GB' });
});

it('uses an installed variant of the language for a region that has none', async () => {
  installLocales(['de-DE', 'en-US']);

  expect(await getSpeechSupport('en-DE')).toEqual({ status: 'installed', language: 'en-US' });
});

it('matches Chinese by script', async () => {
  installLocales(LOCALES);

  expect((await getSpeechSupport('zh-Hant-HK')).language).toBe('cmn-Hant-TW');
});

it('says how to get a language that is not on the device', async () => {
  installLocales(['de-DE']);

  expect(await getSpeechSupport('en-GB')).toEqual({
    status: Platform.select({ ios: 'needsDictation', android: 'downloadable' }),
    language: 'en-GB',
  });
});

it('reports a language that the recogniser lacks as unsupported', async () => {
  installLocales(LOCALES);

  expect((await getSpeechSupport('cy-GB')).status).toBe('unsupported');
});

it('never reports a listed language as installed without on-device recognition', async () => {
  installLocales(LOCALES);
  jest.mocked(supportsOnDeviceSpeech).mockResolvedValue(false);

  expect((await getSpeechSupport()).status).toBe(
    Platform.select({ ios: 'needsDictation', android: 'unsupported' }),
  );
});

it('reports unsupported when the recogniser cannot list its languages', async () => {
  installLocales(LOCALES);
  getSupportedLocales.mockRejectedValue(new Error('error_14'));

  expect((await getSpeechSupport()).status).toBe('unsupported');
});
