import { useEffect, useEffectEvent } from 'react';

import { useOverlays } from '@/hooks/use-overlays';
import { usePaywall } from '@/screens/paywall/use-paywall';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { limitSheetClosed, selectIsLimitSheetOpen } from '@/store/quota/limit-sheet-slice';

import { LimitSheet } from './limit-sheet';

/** Shows the limit sheet when `checkQuestionAllowed` refuses a question. */
export function LimitSheetPresenter(): null {
  const dispatch = useAppDispatch();
  const { openSheet } = useOverlays();
  const openPaywall = usePaywall();
  const isOpen = useAppSelector(selectIsLimitSheetOpen);

  const presentSheet = useEffectEvent(async () => {
    const choice = await openSheet<'upgrade'>((close) => (
      <LimitSheet onUpgrade={() => close('upgrade')} onClose={() => close()} />
    ));
    dispatch(limitSheetClosed());
    if (choice === 'upgrade') openPaywall();
  });

  useEffect(() => {
    if (isOpen) void presentSheet();
  }, [isOpen]);

  return null;
}
