import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useOverlays } from '@/hooks/use-overlays';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings-slice';

/** Says why the lock turned itself off, at each launch until the user has closed the sheet. */
export function LockRemovalNotice(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSheet } = useOverlays();
  const hasNotice = useAppSelector((state) => state.settings.hasLockRemovalNotice);

  const presentNotice = useEffectEvent(async () => {
    await openSheet((close) => (
      <>
        <SheetHeader title={t('lock.removedTitle')} message={t('lock.removedMessage')} />
        <Button label={t('lock.removedAction')} onPress={close} />
      </>
    ));
    dispatch(settingsChanged({ hasLockRemovalNotice: false }));
  });

  useEffect(() => {
    if (hasNotice) void presentNotice();
  }, [hasNotice]);

  return null;
}
