import type { FileStore } from '@/services/file-store';
import type { RecordingServices } from '@/services/recording-services';
import type { SpeechRecognizer } from '@/services/speech-recognizer';

export function createRecordingServices(
  _fileStore: FileStore,
): RecordingServices & { speechRecognizer: SpeechRecognizer } {
  return { speechRecognizer: {} };
}
