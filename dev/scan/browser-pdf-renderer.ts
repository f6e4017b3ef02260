import type * as PdfJs from 'pdfjs-dist';

import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { PdfRenderer } from '@/services/pdf-renderer';

const VENDOR_URL = '/vendor/pdfjs';

/** The module's own `import.meta` cannot be bundled by Metro, so a script element loads it. */
function loadPdfJs(): Promise<typeof PdfJs> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = `${VENDOR_URL}/pdf.min.mjs`;
    script.onload = () => {
      const { pdfjsLib } = globalThis as unknown as { pdfjsLib: typeof PdfJs };
      pdfjsLib.GlobalWorkerOptions.workerSrc = `${VENDOR_URL}/pdf.worker.min.mjs`;
      resolve(pdfjsLib);
    };
    script.onerror = () => reject(new Error(`${script.src} could not be loaded`));
    document.head.append(script);
  });
}

export function createBrowserPdfRenderer(fileStore: FileStore): PdfRenderer {
  let pdfJsPromise: Promise<typeof PdfJs> | undefined;

  async function runWithDocument<Result>(
    pdfPath: string,
    task: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    const pdfJs = await (pdfJsPromise ??= loadPdfJs());
    const loadingTask = pdfJs.getDocument({
      data: await fileStore.readBytes(pdfPath),
      cMapUrl: `${VENDOR_URL}/cmaps/`,
      standardFontDataUrl: `${VENDOR_URL}/standard_fonts/`,
      wasmUrl: `${VENDOR_URL}/wasm/`,
      verbosity: pdfJs.VerbosityLevel.ERRORS,
    });
    try {
      return await task(await loadingTask.promise);
    } catch (error) {
      const isProtected = error instanceof Error && error.name === 'PasswordException';
      const code = isProtected ? 'pdfProtected' : 'pdfDamaged';
      throw new CodedError(code, `${pdfPath} could not be read`, { cause: error });
    } finally {
      await loadingTask.destroy();
    }
  }

  return {
    getPageCount: (pdfPath) => runWithDocument(pdfPath, async (pdf) => pdf.numPages),
    renderPage: (pdfPath, pageIndex, maxSidePixels) =>
      runWithDocument(pdfPath, async (pdf) => {
        const page = await pdf.getPage(pageIndex + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({ scale: maxSidePixels / Math.max(width, height) });
        const canvas = document.createElement('canvas');
        canvas.width = Math.round(viewport.width);
        canvas.height = Math.round(viewport.height);
        await page.render({ canvas, viewport }).promise;
        return canvas.toDataURL('image/jpeg');
      }),
  };
}
