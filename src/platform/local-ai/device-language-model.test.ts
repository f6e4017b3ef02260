import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { getLocalAIModule } from '../../../modules/local-ai';
import { deviceLanguageModel } from './device-language-model';

jest.mock('../../../modules/local-ai');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const REQUEST = { instructions: 'Reply in JSON.', prompt: '{}', maxOutputTokens: 200 };

const nativeModule = {
  getModelStatus: jest.fn(),
  downloadModel: jest.fn(),
  prepareEmbedder: jest.fn(),
  generateText: jest.fn(),
};

function setLocale(languageTag) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag, languageCode: languageTag.slice(0, 2) }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getLocalAIModule).mockReturnValue(nativeModule);
  setLocale('en-GB');
});

it('is available when the model supports the device locale', async () => {
  nativeModule.getModelStatus.mockResolvedValue('available');

  expect(await deviceLanguageModel.available()).toEqual({ isAvailable: true });
  expect(nativeModule.getModelStatus).toHaveBeenCalledWith('en-GB');
});

it('reports any other status as the reason', async () => {
  nativeModule.getModelStatus.mockResolvedValue('modelDownloading');

  expect(await deviceLanguageModel.available()).toEqual({
    isAvailable: false,
    reason: 'modelDownloading',
  });
});

it('applies the language list on Android only, before it offers a download', async () => {
  setLocale('pl-PL');
  nativeModule.getModelStatus.mockResolvedValue('modelDownloadable');

  expect(await deviceLanguageModel.available()).toMatchObject({
    reason: Platform.OS === 'android' ? 'languageNotSupported' : 'modelDownloadable',
  });
});

it('names the device as the reason when the language is unsupported too', async () => {
  setLocale('pl-PL');
  nativeModule.getModelStatus.mockResolvedValue('deviceNotSupported');

  expect(await deviceLanguageModel.available()).toMatchObject({ reason: 'deviceNotSupported' });
});

it('downloads the generator and the embedder of the device language', async () => {
  setLocale('ja-JP');

  await deviceLanguageModel.downloadModel();

  expect(nativeModule.downloadModel).toHaveBeenCalledTimes(1);
  expect(nativeModule.prepareEmbedder).toHaveBeenCalledWith('ja');
});

it.each([
  ['organise', ['summary', 'category', 'tags']],
  ['answerQuestion', ['found', 'answer', 'sources']],
])('constrains the output of %s to %j', async (methodName, expectedNames) => {
  await deviceLanguageModel[methodName](REQUEST);

  expect(nativeModule.generateText).toHaveBeenCalledWith({
    ...REQUEST,
    outputFields: expectedNames.map((name) => expect.objectContaining({ name })),
  });
});
