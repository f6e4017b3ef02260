import { createDraft, discardDraft, updateDraftFields } from '@/lib/drafts/edit-drafts';
import type { ScanContext } from '@/lib/scan/edit-pages';
import { listPageIds } from '@/lib/scan/page-rows';
import {
  recognisePendingPages,
  type RecognitionProgress,
  type TaskOptions,
} from '@/lib/scan/recognise-pages';
import { getErrorCode } from '@/services/coded-error';
import type { IncomingShare } from '@/services/share-inbox';

import { importFiles, type ImportFailure, type ImportProgress } from './import-files';
import { normaliseImportedText } from './imported-text';

export interface ShareResult {
  /** The new drafts. The one with pages, if there is one, comes first. */
  draftIds: string[];
  failures: ImportFailure[];
  /** False after an abort, which leaves the pages pending. */
  isComplete: boolean;
}

function joinSharedTexts(texts: readonly string[]): { body: string; failures: ImportFailure[] } {
  const text = texts.join('\n\n');
  try {
    return { body: text.trim() === '' ? '' : normaliseImportedText(text), failures: [] };
  } catch (error) {
    return { body: '', failures: [{ fileName: null, code: getErrorCode(error) }] };
  }
}

async function createShareDrafts(
  context: ScanContext,
  share: IncomingShare,
  options: TaskOptions<ImportProgress>,
): Promise<Omit<ShareResult, 'isComplete'>> {
  const { library } = context;
  const scanDraftId = await createDraft(library, 'scan');
  const imported = await importFiles(context, scanDraftId, share.files, options);
  const { body, failures: textFailures } = joinSharedTexts(share.texts);
  const draftIds = [...imported.noteDraftIds];

  if ((await listPageIds(library.database, scanDraftId)).length > 0) {
    await updateDraftFields(library, scanDraftId, { body });
    draftIds.unshift(scanDraftId);
  } else {
    await discardDraft(library, scanDraftId);
    if (body !== '') draftIds.unshift(await createDraft(library, 'manual', { body }));
  }
  return { draftIds, failures: [...textFailures, ...imported.failures] };
}

/** Turns a share into drafts and reads their pages. Text that came with pages leads their body. */
export async function importShare(
  context: ScanContext,
  share: IncomingShare,
  options: TaskOptions<ImportProgress | RecognitionProgress>,
): Promise<ShareResult> {
  // A share that fails is acknowledged too, or it would fail again at every launch.
  const result = await createShareDrafts(context, share, options).finally(share.acknowledge);
  const [firstDraftId] = result.draftIds;
  const isComplete =
    firstDraftId === undefined ||
    (await recognisePendingPages(context.library, firstDraftId, options));
  return { ...result, isComplete };
}
