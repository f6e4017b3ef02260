import { readDraft } from '@/lib/drafts/draft-rows';
import { createDraft } from '@/lib/drafts/edit-drafts';
import { addPage } from '@/lib/scan/edit-pages';

import { createTestLibrary } from './create-test-library';
import { createCachedPhoto, createScanFakes, readImageLabel } from './fakes/scan-fakes';

/** A library with one scan draft, which has a page for each of `pageLabels`. */
export async function createScanContext(pageLabels: string[] = []) {
  const library = await createTestLibrary();
  const { fileStore } = library;
  const context = { library, services: createScanFakes(fileStore) };
  const draftId = await createDraft(library, 'scan');
  for (const label of pageLabels)
    await addPage(context, draftId, createCachedPhoto(fileStore, label).uri);

  const loadDraft = async (id = draftId) => (await readDraft(library.database, id))!;
  const controller = new AbortController();
  return {
    ...context,
    fileStore,
    draftId,
    pageKeys: (await loadDraft()).pages.map((page) => ({ draftId, pageId: page.id })),
    controller,
    options: { signal: controller.signal, onProgress: jest.fn() },
    loadDraft,
    loadPageLabels: async (id = draftId) =>
      (await loadDraft(id)).pages.map((page) => readImageLabel(fileStore, page.imagePath)),
  };
}
