import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { CodedError, getErrorCode } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { SharedFileType, ShareService } from '@/services/share-service';

/** Few Android apps register for `text/markdown`, and all that do also take plain text. */
const MIME_TYPES: Record<SharedFileType, string> = {
  md: 'text/plain',
  pdf: 'application/pdf',
  wav: 'audio/x-wav',
  zip: 'application/zip',
};

/** Expo derives these from the names of its exception classes on iOS and Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

export function createDeviceShareService(fileStore: FileStore): ShareService {
  return {
    shareFile: (path, type) => shareAsync(fileStore.getUri(path), { mimeType: MIME_TYPES[type] }),

    // Android's share sheet has no target that saves a file, so this is the way to a drive or card.
    async saveFiles(paths) {
      const directory = await pickDirectory();
      if (!directory) return false;
      try {
        for (const path of paths) {
          await new File(fileStore.getUri(path)).copy(directory, { overwrite: true });
        }
      } catch (error) {
        throw new CodedError('saveFailed', 'A copy to the picked directory failed', {
          cause: error,
        });
      }
      return true;
    },
  };
}
