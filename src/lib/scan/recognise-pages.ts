import type { DraftPage } from '@/lib/drafts/draft';
import { readDraft, writeDraftFields } from '@/lib/drafts/draft-rows';
import type { Library } from '@/lib/library';

import type { PageTaskOptions } from './page-task';
import { composePageText } from './reading-order/page-text';

export interface RecognitionProgress {
  stage: 'recognising';
  /** The page that is being read, from 1. */
  number: number;
  count: number;
  imagePath: string;
  /** The pages so far that failed or hold no text. */
  unreadPageNumbers: number[];
}

/** Returns null when the engine fails, so that one page does not cost the others. */
async function recognisePage(library: Library, page: DraftPage): Promise<string | null> {
  const lines = await library.localAI.recognise(page.imagePath).catch(() => null);
  return lines && composePageText(lines, page.width / page.height);
}

/**
 * Pages leave `pending` in the transaction that appends their text to the body, so a draft that
 * a kill interrupts reopens in Scan and never reaches the editor without its text.
 */
function completePendingPages(
  library: Library,
  draftId: string,
  failedPageIds: readonly string[],
): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const draft = await readDraft(transaction, draftId);
    if (!draft) return;
    const pendingPages = draft.pages.filter((page) => page.ocrStatus === 'pending');
    const body = [draft.fields.body, ...pendingPages.map((page) => page.ocrText)]
      .filter((text) => text !== '')
      .join('\n\n');
    const fields = { ...draft.fields, body };
    await writeDraftFields(transaction, { ...draft, fields }, library.getCurrentTime());
    await transaction.run(
      `UPDATE draft_pages
       SET ocr_status = iif(id IN (SELECT value FROM json_each(?)), 'failed', 'done')
       WHERE draft_id = ? AND ocr_status = 'pending'`,
      [JSON.stringify(failedPageIds), draftId],
    );
  });
}

/**
 * Reads the draft's pending pages, one at a time, and appends their text to its body. Each page's
 * text is stored as it arrives, so a run after an abort or a kill skips the pages already read.
 * Returns false when `signal` stopped it.
 */
export async function recognisePendingPages(
  library: Library,
  draftId: string,
  { signal, onProgress }: PageTaskOptions<RecognitionProgress>,
): Promise<boolean> {
  const pages = (await readDraft(library.database, draftId))?.pages ?? [];
  const failedPageIds: string[] = [];
  let unreadPageNumbers: number[] = [];

  for (const [index, page] of pages.entries()) {
    if (signal.aborted) break;
    if (page.ocrStatus !== 'pending' || page.ocrText !== '') continue;
    const { imagePath } = page;
    const number = index + 1;
    const count = pages.length;
    onProgress({ stage: 'recognising', number, count, imagePath, unreadPageNumbers });

    const text = await recognisePage(library, page);
    if (text === null) failedPageIds.push(page.id);
    if (text) {
      // Matching on the image drops a result for a page that was rotated or retaken meanwhile.
      await library.database.run(
        'UPDATE draft_pages SET ocr_text = ? WHERE draft_id = ? AND image_path = ?',
        [text, draftId, imagePath],
      );
    } else {
      unreadPageNumbers = [...unreadPageNumbers, number];
    }
  }
  if (signal.aborted) return false;
  await completePendingPages(library, draftId, failedPageIds);
  return true;
}
