import type { FileStore } from '@/services/file-store';

export function createRecordingFakes(_fileStore: FileStore) {
  return { speechRecognizer: {} };
}
