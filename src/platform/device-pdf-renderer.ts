import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/services/file-store';
import type { PdfRenderer } from '@/services/pdf-renderer';

import { getPdfPagesModule } from '../../modules/pdf-pages';
import { createCacheFile } from './storage/cache-directories';

export function createPdfRenderer(fileStore: FileStore): PdfRenderer {
  return {
    getPageCount: (pdfPath) => getPdfPagesModule().getPageCount(fileStore.getUri(pdfPath)),
    async renderPage(pdfPath, pageIndex, maxSidePixels) {
      const pdfUri = fileStore.getUri(pdfPath);
      const imageUri = createCacheFile('PdfPages', `${randomUUID()}.jpg`).uri;
      await getPdfPagesModule().renderPage(pdfUri, pageIndex, maxSidePixels, imageUri);
      return imageUri;
    },
  };
}
