import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { SheetHeader } from '@/components/molecules/sheet-header';

import { useOverlays } from './use-overlays';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a sheet, and resolves true only when the user confirms. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();

  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const isConfirmed = await openSheet<boolean>((close) => (
      <>
        <SheetHeader title={title} message={message} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => close(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => close(false)}
        />
      </>
    ));
    return isConfirmed === true;
  };
}
