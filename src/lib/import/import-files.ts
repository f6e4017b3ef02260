import { createDraft } from '@/lib/drafts/edit-drafts';
import type { Library } from '@/lib/library';
import { MAX_PAGE_COUNT, MAX_PAGE_SIDE_PIXELS } from '@/lib/limits';
import { runWithReservedFiles, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { addPage, type ScanContext } from '@/lib/scan/edit-pages';
import { assertPageCapacity } from '@/lib/scan/page-rows';
import type { PageTaskOptions } from '@/lib/scan/page-task';
import { CodedError, getErrorCode } from '@/services/coded-error';
import type { ExternalFile } from '@/services/import-picker';

import { getFileKind } from './file-kind';
import { readTextFile } from './imported-text';

export interface ImportProgress {
  stage: 'importing';
  /** A PDF reports its pages. Other files report their position among the chosen files. */
  unit: 'file' | 'page';
  /** From 1. */
  number: number;
  count: number;
  fileName: string | null;
}

export interface ImportFailure {
  fileName: string | null;
  code: string;
  /** Set when one page of a PDF failed and its other pages were imported. */
  pageNumber?: number;
}

export interface ImportResult {
  /** One draft for each text file. */
  noteDraftIds: string[];
  failures: ImportFailure[];
}

/** Runs `task` on a copy of `file` in the `FileStore`, which is deleted afterwards. */
function runWithTemporaryCopy<Result>(
  library: Library,
  file: ExternalFile,
  extension: string,
  task: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${TEMPORARY_DIRECTORY}/${library.createId()}.${extension}`;
  return runWithReservedFiles(library, [path], async () => {
    await library.fileStore.copyFromUri(file.uri, path);
    return task(path);
  });
}

/** Returns a failure for each page that could not be rendered. */
function importPdf(
  context: ScanContext,
  draftId: string,
  file: ExternalFile,
  { signal, onProgress }: PageTaskOptions<ImportProgress>,
): Promise<ImportFailure[]> {
  const { library, services } = context;
  return runWithTemporaryCopy(library, file, 'pdf', async (path) => {
    const count = await services.pdfRenderer.getPageCount(path);
    if (count === 0) throw new CodedError('pdfDamaged', 'The PDF has no pages');
    if (count > MAX_PAGE_COUNT) {
      throw new CodedError('pdfTooLong', `PDF page count ${count} exceeds ${MAX_PAGE_COUNT}`);
    }
    await assertPageCapacity(library.database, draftId, count);

    const failures: ImportFailure[] = [];
    for (let number = 1; number <= count && !signal.aborted; number++) {
      onProgress({ stage: 'importing', unit: 'page', number, count, fileName: file.name });
      try {
        const uri = await services.pdfRenderer.renderPage(path, number - 1, MAX_PAGE_SIDE_PIXELS);
        await addPage(context, draftId, uri);
      } catch (error) {
        if (getErrorCode(error) !== 'pdfDamaged') throw error;
        failures.push({ fileName: file.name, code: 'pdfPageDamaged', pageNumber: number });
      }
    }
    return failures;
  });
}

async function importTextFile(library: Library, file: ExternalFile): Promise<string> {
  const body = await runWithTemporaryCopy(library, file, 'txt', (path) =>
    readTextFile(library.fileStore, path),
  );
  return createDraft(library, 'manual', { body });
}

/**
 * Appends images and PDF pages to the scan draft `draftId`, one at a time, and makes a note draft
 * of each text file. A file that fails does not stop the others, and an abort keeps what has been
 * imported. The cached copies of `files` are deleted.
 */
export async function importFiles(
  context: ScanContext,
  draftId: string,
  files: readonly ExternalFile[],
  options: PageTaskOptions<ImportProgress>,
): Promise<ImportResult> {
  const noteDraftIds: string[] = [];
  const failures: ImportFailure[] = [];

  for (const [index, file] of files.entries()) {
    if (options.signal.aborted) break;
    const fileName = file.name;
    const count = files.length;
    options.onProgress({ stage: 'importing', unit: 'file', number: index + 1, count, fileName });
    try {
      switch (getFileKind(file)) {
        case 'image':
          await addPage(context, draftId, file.uri);
          break;
        case 'pdf':
          failures.push(...(await importPdf(context, draftId, file, options)));
          break;
        case 'text':
          noteDraftIds.push(await importTextFile(context.library, file));
          break;
        case null:
          failures.push({ fileName, code: 'fileUnsupported' });
      }
    } catch (error) {
      failures.push({ fileName, code: getErrorCode(error) });
    }
  }

  for (const file of files) await context.services.cacheFiles.deleteFile(file.uri);
  return { noteDraftIds, failures };
}
