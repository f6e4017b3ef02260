import type { Embedder } from '@/services/embedder';
import type { LanguageModel } from '@/services/language-model';
import type { TextRecognizer } from '@/services/text-recognizer';

import { createChoice, type DevChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { BrowserEmbedder, EMBEDDER_STATES } from './browser-embedder';
import { BrowserTextRecognizer, RECOGNIZER_BEHAVIOURS } from './browser-text-recognizer';
import {
  AVAILABILITY_STATES,
  DOWNLOAD_OUTCOMES,
  ExtractiveLanguageModel,
  GENERATOR_BEHAVIOURS,
} from './extractive-language-model';

/** The app checks its engines on returning to the foreground, which `onEngineChange` simulates. */
export function createAIFeature(
  { fileStore }: FeatureContext,
  onEngineChange: () => void,
): DevFeature<LanguageModel & Embedder & TextRecognizer> {
  const model = new ExtractiveLanguageModel();
  const embedder = new BrowserEmbedder();
  const recognizer = new BrowserTextRecognizer(fileStore);

  function addChangeNotification(choice: DevChoice): DevChoice {
    return {
      ...choice,
      setValue(value) {
        choice.setValue(value);
        onEngineChange();
      },
    };
  }

  return {
    title: 'On-device AI',
    services: {
      available: model.available,
      downloadModel: model.downloadModel,
      getContextSize: model.getContextSize,
      organise: model.organise,
      answerQuestion: model.answerQuestion,
      getEmbedderInfo: embedder.getEmbedderInfo,
      prepareEmbedder: embedder.prepareEmbedder,
      embed: embedder.embed,
      recognise: recognizer.recognise,
    },
    controls: [
      addChangeNotification(
        createChoice('AI availability', model, 'availability', AVAILABILITY_STATES),
      ),
      createChoice('Model download', model, 'downloadOutcome', DOWNLOAD_OUTCOMES),
      addChangeNotification(createChoice('Generator', model, 'behaviour', GENERATOR_BEHAVIOURS)),
      addChangeNotification(createChoice('Embedder', embedder, 'state', EMBEDDER_STATES)),
      createChoice('Text recognition', recognizer, 'behaviour', RECOGNIZER_BEHAVIOURS),
    ],
  };
}
