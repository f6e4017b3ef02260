import { useEffect, useState } from 'react';

import { playHaptic } from '@/components/atoms/haptics';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { useLongTask } from '@/hooks/use-long-task';
import type { Manifest } from '@/lib/archive/archive-format';
import { openArchive, type OpenedArchive } from '@/lib/archive/open-archive';
import { restoreArchive, type RestoreResult } from '@/lib/archive/restore-archive';
import { countItems } from '@/lib/items/list-items';
import { deleteTemporaryDirectory } from '@/lib/share/temporary-directory';
import type { PickedArchive } from '@/services/archive-picker';
import { useAppDispatch } from '@/store/hooks';
import { libraryChanged } from '@/store/lifecycle-slice';
import { settingsChanged } from '@/store/settings-slice';

import { getRefusalCode } from './refusal';

type RestoreState =
  | { step: 'choose' | 'open' }
  | { step: 'preview'; archive: OpenedArchive }
  | { step: 'summary'; result: RestoreResult; manifest: Manifest };

interface RestoreFlow {
  state: RestoreState;
  progress: number | null;
  error: unknown;
  chooseFile(): void;
  startRestore(archive: OpenedArchive): void;
  cancelRestore(): void;
}

export function useRestore(): RestoreFlow {
  const { library, services } = useDependencies();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { progress, error, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<RestoreState>({ step: 'choose' });

  const directory = state.step === 'preview' ? state.archive.directory : null;
  useEffect(() => {
    if (directory) return () => void deleteTemporaryDirectory(library, directory);
  }, [library, directory]);

  function openFile(file: PickedArchive): Promise<void> {
    return runTask(async ({ signal }) => {
      setState({ step: 'open' });
      const archive = await openArchive(library, file).catch((cause: unknown) => {
        setState({ step: 'choose' });
        throw cause;
      });
      if (signal.aborted) await deleteTemporaryDirectory(library, archive.directory);
      else setState({ step: 'preview', archive });
    });
  }

  function restore(archive: OpenedArchive): Promise<void> {
    return runTask(async (options) => {
      const wasEmpty = (await countItems(library.database)) === 0;
      const result = await restoreArchive(library, archive, options).catch((cause: unknown) => {
        // After any other failure, such as a full disk, the same file can be tried again.
        if (getRefusalCode(cause)) setState({ step: 'choose' });
        throw cause;
      });
      dispatch(libraryChanged());
      // The file holds every item here, so this phone's copy is not the only one.
      if (wasEmpty) dispatch(settingsChanged({ lastExportAt: archive.manifest.exportedAt }));
      playHaptic('save');
      setState({ step: 'summary', result, manifest: archive.manifest });
    });
  }

  async function pickAndOpenFile(): Promise<void> {
    const file = await services.archivePicker.pickArchive();
    if (file) await openFile(file);
  }

  return {
    state,
    progress,
    error,
    chooseFile: () => void runAction(pickAndOpenFile),
    startRestore: (archive) => void restore(archive),
    cancelRestore: cancelTask,
  };
}
