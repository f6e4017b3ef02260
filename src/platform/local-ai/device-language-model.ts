import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { LanguageModel } from '@/services/language-model';

import { getLocalAIModule, type OutputField } from '../../../modules/local-ai';

/** ML Kit has no language query. These are the languages of its Gemini Nano proofreading API. */
const GEMINI_NANO_LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'ja', 'ko'];

const ORGANISE_FIELDS: readonly OutputField[] = [
  { name: 'summary', type: 'string' },
  { name: 'category', type: 'string' },
  { name: 'tags', type: 'stringArray' },
];

const ANSWER_FIELDS: readonly OutputField[] = [
  { name: 'found', type: 'boolean' },
  { name: 'answer', type: 'string' },
  { name: 'sources', type: 'integerArray' },
];

export const deviceLanguageModel: LanguageModel = {
  async available() {
    const [{ languageTag, languageCode }] = getLocales();
    const status = await getLocalAIModule().getModelStatus(languageTag);
    const hasModel = status !== 'deviceNotSupported' && status !== 'osTooOld';
    const isUnlisted = !GEMINI_NANO_LANGUAGES.includes(languageCode ?? '');
    if (Platform.OS === 'android' && hasModel && isUnlisted) {
      return { isAvailable: false, reason: 'languageNotSupported' };
    }
    return status === 'available' ? { isAvailable: true } : { isAvailable: false, reason: status };
  },
  async downloadModel() {
    const [{ languageCode }] = getLocales();
    await getLocalAIModule().downloadModel();
    if (languageCode) await getLocalAIModule().prepareEmbedder(languageCode);
  },
  getContextSize: () => getLocalAIModule().getContextSize(),
  organise: (request) =>
    getLocalAIModule().generateText({ ...request, outputFields: ORGANISE_FIELDS }),
  answerQuestion: (request) =>
    getLocalAIModule().generateText({ ...request, outputFields: ANSWER_FIELDS }),
};
