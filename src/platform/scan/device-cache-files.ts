import { File, Paths } from 'expo-file-system';

import type { CacheFiles } from '@/services/cache-files';

export const deviceCacheFiles: CacheFiles = {
  async deleteFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    try {
      new File(uri).delete();
    } catch {
      // The file is gone already, or the clean-up at the next launch deletes it.
    }
  },
};
