import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/atoms/haptics';
import { useConfirm } from '@/hooks/use-confirm';
import { useDependencies } from '@/hooks/use-dependencies';
import { useLongTask } from '@/hooks/use-long-task';
import type { ExportResult } from '@/lib/archive/export-library';
import {
  deleteTemporaryDirectory,
  scheduleSharedDirectoryDeletion,
} from '@/lib/share/temporary-directory';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from '@/store/settings-slice';

interface ExportDelivery {
  savedPaths: readonly string[];
  isSaving: boolean;
  error: unknown;
  saveParts(): void;
  sharePart(path: string): void;
}

/** Hands the parts to the user, and removes their temporary copies on unmount. */
export function useExportDelivery({ directory, exportedAt, parts }: ExportResult): ExportDelivery {
  const { t } = useTranslation();
  const { library, services } = useDependencies();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { progress, error, runTask } = useLongTask();
  const [savedPaths, setSavedPaths] = useState<readonly string[]>([]);
  const [destination, setDestination] = useState<'directory' | 'app' | null>(null);
  const isSharedRef = useRef(false);

  useEffect(
    () => () => {
      if (isSharedRef.current) scheduleSharedDirectoryDeletion(library, directory);
      else void deleteTemporaryDirectory(library, directory);
    },
    [library, directory],
  );

  function markSaved(paths: readonly string[]): void {
    const allSavedPaths = [...new Set([...savedPaths, ...paths])];
    setSavedPaths(allSavedPaths);
    if (allSavedPaths.length < parts.length) return;
    dispatch(settingsChanged({ lastExportAt: exportedAt }));
    playHaptic('save');
  }

  async function saveParts(): Promise<void> {
    setDestination('directory');
    const paths = parts.map((part) => part.path);
    if (await services.shareService.saveFiles(paths)) markSaved(paths);
  }

  async function sharePart(path: string): Promise<void> {
    setDestination('app');
    isSharedRef.current = true;
    await services.shareService.shareFile(path, 'zip');
    // The share sheet closes the same way when it is cancelled, so only the user knows.
    if (await confirm(t('export.confirmShared', { returnObjects: true }))) markSaved([path]);
  }

  return {
    savedPaths,
    isSaving: progress !== null && destination === 'directory',
    error,
    saveParts: () => void runTask(saveParts),
    sharePart: (path) => void runTask(() => sharePart(path)),
  };
}
