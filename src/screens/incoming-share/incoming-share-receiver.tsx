import { StackActions, useNavigation } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button } from '@/components/atoms/button';
import { Underlay } from '@/components/atoms/underlay';
import { BottomSheet } from '@/components/organisms/bottom-sheet';
import { useDependencies } from '@/hooks/use-dependencies';
import { useOverlays } from '@/hooks/use-overlays';
import { ShareQueue, type QueueResult } from '@/lib/import/share-queue';
import { TaskStatus } from '@/screens/scan/task-status';
import { useImportFailureSheet } from '@/screens/scan/use-import-failure-sheet';
import { usePageTask } from '@/screens/scan/use-page-task';
import { getErrorCode } from '@/services/coded-error';
import type { IncomingShare } from '@/services/share-inbox';
import { useAppSelector } from '@/store/hooks';
import { selectLifecycleState } from '@/store/lifecycle-slice';
import { selectIsActiveAndUnlocked, selectIsLocked } from '@/store/lock/lock-slice';
import type { RootState } from '@/store/root-reducer';

/** Stores what another app shares as a draft at once, and opens it when the app is unlocked. */
export function IncomingShareReceiver({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { showToast } = useOverlays();
  const showFailures = useImportFailureSheet();
  const task = usePageTask();
  const store = useStore<RootState>();
  const lifecycleState = useAppSelector(selectLifecycleState);
  const isLocked = useAppSelector(selectIsLocked);
  const isOnboarded = useAppSelector((state) => state.settings.onboarded);
  const isCleanupComplete = useAppSelector((state) => state.lifecycle.isStartupCleanupComplete);
  const [queue] = useState(() => new ShareQueue(dependencies));
  const [readMutex] = useState(() => new Mutex());
  const [importMutex] = useState(() => new Mutex());
  const { shareInbox } = dependencies.services;

  async function presentResult({ draftIds, failures, isComplete }: QueueResult): Promise<void> {
    const opensEditor = isComplete && draftIds.length === 1;
    const hasDrafts = draftIds.length > 0;
    if (opensEditor) navigation.dispatch(StackActions.push('Editor', { draftId: draftIds[0] }));
    // A toast would cover the sheet.
    await showFailures(failures, { isPartial: hasDrafts });
    if (hasDrafts && !opensEditor) showToast(t('import.draftsAdded', { count: draftIds.length }));
  }

  async function receiveShare(share: IncomingShare | null): Promise<void> {
    if (!share && queue.isEmpty) return;
    await task.runTask(async (options) => {
      if (share) await queue.addShare(share, options);
      // The lock may have changed while the share was stored.
      if (!selectIsActiveAndUnlocked(store.getState())) return;
      void presentResult(await queue.drainShares(options));
    });
  }

  const checkInbox = useEffectEvent(() => {
    // The inbox holds one share, so reading it does not wait for the import of an earlier one.
    readMutex
      .runExclusive(() => shareInbox.readShare())
      .then((share) => importMutex.runExclusive(() => receiveShare(share)))
      .catch((error: unknown) =>
        showFailures([{ fileName: null, code: getErrorCode(error) }], { isPartial: false }),
      );
  });

  useEffect(() => {
    // The start-up clean-up empties the directories that an import works in.
    if (!isCleanupComplete || !isOnboarded) return;
    checkInbox();
    return shareInbox.subscribe(() => checkInbox());
  }, [isCleanupComplete, isOnboarded, lifecycleState, isLocked, shareInbox]);

  const isSheetOpen = task.progress !== null && !task.isCancelling;
  return (
    <>
      <Underlay hasOverlay={isSheetOpen}>{children}</Underlay>
      <BottomSheet isOpen={isSheetOpen} onDismiss={task.cancelTask}>
        {task.progress && <TaskStatus progress={task.progress} />}
        <Button label={t('common.cancel')} variant="secondary" onPress={task.cancelTask} />
      </BottomSheet>
    </>
  );
}
