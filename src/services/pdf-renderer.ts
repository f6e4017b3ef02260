export type PdfErrorCode = 'pdfProtected' | 'pdfDamaged';

/** Reads a PDF in the `FileStore`. Both methods reject with a `PdfErrorCode`. */
export interface PdfRenderer {
  getPageCount(pdfPath: string): Promise<number>;
  /** Renders one upright page on white, and returns the URI of a JPEG in a cache directory. */
  renderPage(pdfPath: string, pageIndex: number, maxSidePixels: number): Promise<string>;
}
