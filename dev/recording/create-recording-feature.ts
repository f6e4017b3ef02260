import type { RecordingServices } from '@/services/recording-services';
import type { SpeechRecognizer } from '@/services/speech-recognizer';

import type { DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';

export function createRecordingFeature(
  _context: FeatureContext,
): DevFeature<RecordingServices & { speechRecognizer: SpeechRecognizer }> {
  return { title: 'Recording', services: { speechRecognizer: {} }, controls: [] };
}
