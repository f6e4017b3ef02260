import { createDraft, discardDraft } from '@/lib/drafts/edit-drafts';
import type { ScanContext } from '@/lib/scan/edit-pages';
import { listPageIds } from '@/lib/scan/page-rows';
import type { PageTaskOptions } from '@/lib/scan/page-task';
import { getErrorCode } from '@/services/coded-error';
import type { IncomingShare } from '@/services/share-inbox';

import { importFiles, type ImportFailure, type ImportProgress } from './import-files';
import { normalizeImportedText } from './imported-text';

export interface ShareResult {
  draftIds: string[];
  failures: ImportFailure[];
}

function joinSharedTexts(texts: readonly string[]): { body: string; failures: ImportFailure[] } {
  const text = texts.join('\n\n');
  try {
    return { body: text.trim() === '' ? '' : normalizeImportedText(text), failures: [] };
  } catch (error) {
    return { body: '', failures: [{ fileName: null, code: getErrorCode(error) }] };
  }
}

async function createShareDrafts(
  context: ScanContext,
  share: IncomingShare,
  options: PageTaskOptions<ImportProgress>,
): Promise<ShareResult> {
  const { library } = context;
  const { body, failures: textFailures } = joinSharedTexts(share.texts);
  // The text is stored before the files, which can take minutes.
  const scanDraftId = await createDraft(library, 'scan', { body });
  const imported = await importFiles(context, scanDraftId, share.files, options);
  const draftIds = [...imported.noteDraftIds];

  if ((await listPageIds(library.database, scanDraftId)).length > 0) {
    draftIds.push(scanDraftId);
  } else {
    if (body !== '') draftIds.push(await createDraft(library, 'manual', { body }));
    await discardDraft(library, scanDraftId);
  }
  return { draftIds, failures: [...textFailures, ...imported.failures] };
}

/**
 * Stores `share` as drafts whose pages are pending, and removes it from the inbox. Text that came
 * with pages leads their body.
 */
export function importShare(
  context: ScanContext,
  share: IncomingShare,
  options: PageTaskOptions<ImportProgress>,
): Promise<ShareResult> {
  // A share that fails is acknowledged too, or it would fail again at every launch.
  return createShareDrafts(context, share, options).finally(share.acknowledge);
}
