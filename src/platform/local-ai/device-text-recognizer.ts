import { getLocales } from 'expo-localization';

import type { FileStore } from '@/services/file-store';
import type { TextRecognizer } from '@/services/text-recognizer';

import { getLocalAIModule } from '../../../modules/local-ai';

export function createTextRecognizer(fileStore: FileStore): TextRecognizer {
  return {
    recognise(imagePath) {
      const languages = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
      return getLocalAIModule().recognizeText(fileStore.getUri(imagePath), [...new Set(languages)]);
    },
  };
}
