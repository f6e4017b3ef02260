import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useMenu } from '@/hooks/use-menu';
import { useOverlays } from '@/hooks/use-overlays';
import { useReplaceWithEditor } from '@/hooks/use-replace-with-editor';
import { hasUnsavedContent, type Draft } from '@/lib/drafts/draft';
import { importFiles } from '@/lib/import/import-files';
import { MAX_PAGE_COUNT } from '@/lib/limits';
import type { ExternalFile } from '@/services/import-picker';

import { useImportFailureSheet } from './use-import-failure-sheet';
import type { PageTask } from './use-page-task';

export interface ImportActions {
  importPhotos(): void;
  importDocuments(): void;
  showImportMenu(): void;
}

export function useImportActions(draft: Draft, task: PageTask): ImportActions {
  const { t } = useTranslation();
  const replaceWithEditor = useReplaceWithEditor();
  const dependencies = useDependencies();
  const { showToast } = useOverlays();
  const showMenu = useMenu();
  const showFailures = useImportFailureSheet();
  const runAction = useAction();
  const { importPicker } = dependencies.services;

  async function importPickedFiles(files: ExternalFile[]): Promise<void> {
    const { noteDraftIds, failures } = await task.runTask((options) =>
      importFiles(dependencies, draft.id, files, options),
    );
    const noteCount = noteDraftIds.length;
    const failedFileCount = failures.filter((failure) => failure.pageNumber === undefined).length;
    const isOnlyContent = files.length === 1 && !hasUnsavedContent(draft);

    if (noteCount === 1 && isOnlyContent && replaceWithEditor(noteDraftIds[0]!)) return;
    // A toast would cover the sheet.
    await showFailures(failures, { isPartial: failedFileCount < files.length });
    if (noteCount > 0) showToast(t('import.notesAdded', { count: noteCount }));
  }

  function importPhotos(): void {
    const maxCount = MAX_PAGE_COUNT - draft.pages.length;
    void runAction(() => importPicker.pickPhotos(maxCount).then(importPickedFiles));
  }

  function importDocuments(): void {
    void runAction(() => importPicker.pickFiles().then(importPickedFiles));
  }

  function showImportMenu(): void {
    void showMenu({
      title: t('import.title'),
      options: [
        {
          icon: 'image',
          label: t('import.photos'),
          description: t('import.photosDescription'),
          onSelect: importPhotos,
        },
        {
          icon: 'document',
          label: t('import.files'),
          description: t('import.filesDescription'),
          onSelect: importDocuments,
        },
      ],
    });
  }

  return { importPhotos, importDocuments, showImportMenu };
}
