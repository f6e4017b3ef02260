import { useDependencies } from '@/hooks/use-dependencies';
import { useOverlays } from '@/hooks/use-overlays';
import { readRecoveryCode } from '@/lib/sync/cloud-copy';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { removeSyncFromDevice } from '@/store/sync/sync-thunks';

import { RemovalSheet } from './removal-sheet';

/** Returns the step of "Delete all data" that ends sync. It resolves false if the user backs out. */
export function useSyncRemoval(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  const { openSheet } = useOverlays();
  const isSyncEnabled = useAppSelector((state) => state.settings.syncEnabled);

  return async () => {
    const recoveryCode = await readRecoveryCode(services);
    if (recoveryCode) {
      const isConfirmed = await openSheet<boolean>((close) => (
        <RemovalSheet recoveryCode={recoveryCode} wasSyncEnabled={isSyncEnabled} onClose={close} />
      ));
      if (!isConfirmed) return false;
    }
    await dispatch(removeSyncFromDevice());
    return true;
  };
}
