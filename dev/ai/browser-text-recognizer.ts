import { createWorker, PSM, type Worker as TesseractWorker } from 'tesseract.js';

import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { RecognizedLine, TextRecognizer } from '@/services/text-recognizer';

import { delay } from '../delay';

export const RECOGNIZER_BEHAVIOURS = ['normal', 'slow', 'finds no text', 'fails'] as const;

const SLOW_RECOGNITION_MS = 10_000;

async function createTesseractWorker(): Promise<TesseractWorker> {
  const worker = await createWorker('eng', undefined, {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
    langPath: '/vendor',
    cacheMethod: 'none',
  });
  await worker.setParameters({
    // The default mode reads a page as one block, which joins the lines of adjacent columns.
    tessedit_pageseg_mode: PSM.AUTO,
    // Tesseract's diagnostics would otherwise go to the console as errors.
    debug_file: '/dev/null',
  });
  return worker;
}

/** Reads English text with tesseract.js. */
export class BrowserTextRecognizer implements TextRecognizer {
  behaviour: (typeof RECOGNIZER_BEHAVIOURS)[number] = 'normal';
  private workerPromise?: Promise<TesseractWorker>;

  constructor(private readonly fileStore: FileStore) {}

  recognise = async (imagePath: string): Promise<RecognizedLine[]> => {
    if (this.behaviour === 'slow') await delay(SLOW_RECOGNITION_MS);
    if (this.behaviour === 'finds no text') return [];
    if (this.behaviour === 'fails') {
      throw new CodedError('recognitionFailed', 'The Text recognition switch is "fails"');
    }

    const image = new Blob([new Uint8Array(await this.fileStore.readBytes(imagePath))]);
    const { width, height } = await createImageBitmap(image);
    const worker = await (this.workerPromise ??= createTesseractWorker());
    const { data } = await worker.recognize(image, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .map(({ text, bbox }) => ({
        text: text.trim(),
        x: bbox.x0 / width,
        y: bbox.y0 / height,
        width: (bbox.x1 - bbox.x0) / width,
        height: (bbox.y1 - bbox.y0) / height,
      }))
      .filter((line) => line.text !== '');
  };
}
