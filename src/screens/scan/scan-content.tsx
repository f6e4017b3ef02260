import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ScreenHeader } from '@/components/molecules/screen-header';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useLeaveDraft } from '@/hooks/use-leave-draft';
import { useReplaceWithEditor } from '@/hooks/use-replace-with-editor';
import { hasUnsavedContent, type Draft } from '@/lib/drafts/draft';
import { recognisePendingPages } from '@/lib/scan/recognise-pages';

import { CaptureView } from './capture-view';
import { PageReview } from './page-review';
import { RetakeView } from './retake-view';
import { TaskProgress } from './task-progress';
import { useCameraStatus } from './use-camera-status';
import { useImportActions } from './use-import-actions';
import { usePageTask } from './use-page-task';

interface PageSelection {
  pageId: string;
  isRetaking: boolean;
}

/** Chooses between the camera, one page's review or retake, and a running import or recognition. */
export function ScanContent({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const { library } = useDependencies();
  const runAction = useAction();
  const replaceWithEditor = useReplaceWithEditor();
  const guardPress = useDoubleTapGuard();
  const task = usePageTask();
  const cameraStatus = useCameraStatus();
  const importActions = useImportActions(draft, task);
  const [selection, setSelection] = useState<PageSelection | null>(null);
  const selectedPage = draft.pages.find((page) => page.id === selection?.pageId);

  function reviewPage(pageId: string): void {
    setSelection({ pageId, isRetaking: false });
  }

  // While a page is open, Back returns to the previous view and stays on this screen.
  usePreventRemove(selectedPage !== undefined, () => {
    if (selection?.isRetaking) reviewPage(selection.pageId);
    else setSelection(null);
  });
  useLeaveDraft({
    draftId: draft.id,
    hasContent: selectedPage === undefined && hasUnsavedContent(draft),
    prepareToLeave: async () => task.cancelTask(),
  });

  async function finishScan(): Promise<void> {
    const isComplete = await task.runTask((options) =>
      recognisePendingPages(library, draft.id, options),
    );
    if (isComplete) replaceWithEditor(draft.id);
  }

  if (task.progress) {
    return (
      <>
        <ScreenHeader backIcon="close" onBack={navigation.goBack} />
        <TaskProgress
          progress={task.progress}
          isCancelling={task.isCancelling}
          onCancel={() => guardPress(task.cancelTask)}
        />
      </>
    );
  }
  if (selectedPage && selection?.isRetaking) {
    return (
      <RetakeView
        draft={draft}
        page={selectedPage}
        cameraStatus={cameraStatus}
        onSelectPage={reviewPage}
        onStored={() => reviewPage(selectedPage.id)}
        onCancel={() => guardPress(() => reviewPage(selectedPage.id))}
      />
    );
  }
  if (selectedPage) {
    return (
      <PageReview
        draft={draft}
        page={selectedPage}
        canRetake={cameraStatus.state === 'available'}
        onSelectPage={reviewPage}
        onRetake={() =>
          guardPress(() => setSelection({ pageId: selectedPage.id, isRetaking: true }))
        }
        onClose={() => setSelection(null)}
      />
    );
  }
  return (
    <CaptureView
      draft={draft}
      cameraStatus={cameraStatus}
      importActions={importActions}
      onSelectPage={reviewPage}
      onDone={() => guardPress(() => runAction(finishScan))}
    />
  );
}
