import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ArchivePicker } from '@/services/archive-picker';
import type { FileStore } from '@/services/file-store';

/** Android's providers label a ZIP file in any of these ways. */
const MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export function createDeviceArchivePicker(fileStore: FileStore): ArchivePicker {
  return {
    async pickArchive() {
      // The picker's own copy would run on Android's main thread, for up to 4 GB.
      const { assets } = await getDocumentAsync({
        type: MIME_TYPES,
        copyToCacheDirectory: false,
        base64: false,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      return {
        name: asset.name,
        size: asset.size ?? null,
        copyToStore: (path) => fileStore.copyFromUri(asset.uri, path),
        release() {
          // iOS always hands over a copy. On Android the URI is the user's own file.
          if (Platform.OS === 'ios') new File(asset.uri).delete();
        },
      };
    },
  };
}
