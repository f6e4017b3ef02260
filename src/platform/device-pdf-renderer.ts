import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';
import type { PdfRenderer } from '@/services/pdf-renderer';

import { getPdfPagesModule } from '../../modules/pdf-pages';
import { PDF_CACHE_NAME } from './storage/cache-directories';
import { runWrite } from './storage/run-write';

const ESTIMATED_JPEG_BYTES = 2 ** 20;

export function createPdfRenderer(fileStore: FileStore): PdfRenderer {
  return {
    getPageCount: (pdfPath) => getPdfPagesModule().getPageCount(fileStore.getUri(pdfPath)),
    async renderPage(pdfPath, pageIndex, maxSidePixels) {
      const pdfUri = fileStore.getUri(pdfPath);
      const image = new File(Paths.cache, PDF_CACHE_NAME, `${randomUUID()}.jpg`);
      await runWrite(ESTIMATED_JPEG_BYTES, () => {
        image.parentDirectory.create({ idempotent: true });
        return getPdfPagesModule().renderPage(pdfUri, pageIndex, maxSidePixels, image.uri);
      });
      return image.uri;
    },
  };
}
