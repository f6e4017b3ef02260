import { getLocales } from 'expo-localization';

import { getLocalAIModule } from '../../../modules/local-ai';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createTextRecognizer } from './device-text-recognizer';

jest.mock('../../../modules/local-ai');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it("passes the image's URI and each of the user's languages once, in order", async () => {
  const recognizeText = jest.fn();
  jest.mocked(getLocalAIModule).mockReturnValue({ recognizeText });
  const languageCodes = ['ja', 'en', null, 'en'];
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  await createTextRecognizer(new MemoryFileStore()).recognise('media/page.jpg');

  expect(recognizeText).toHaveBeenCalledWith('memory://media/page.jpg', ['ja', 'en']);
});
