import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImportPicker } from '@/services/import-picker';

/** Some Android file providers report Markdown as `application/octet-stream`. */
const FILE_TYPES = ['application/pdf', 'image/*', 'text/*', 'application/octet-stream'];

export const deviceImportPicker: ImportPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? null,
      mimeType: mimeType ?? 'image/*',
    }));
  },

  async pickFiles() {
    const { assets } = await getDocumentAsync({
      type: FILE_TYPES,
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? null,
    }));
  },
};
