import { useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/store-types';
import {
  purchasePremium,
  restorePurchases,
  type PurchaseResult,
  type RestoreResult,
} from '@/store/subscription/subscription-thunks';

export type BillingResult = PurchaseResult | RestoreResult;

type BillingAction = 'purchase' | 'restore';

interface BillingActions {
  runningAction: BillingAction | null;
  /** The result of the last action, until the next one starts. */
  result: BillingResult | null;
  purchase(): void;
  restore(): void;
}

/** Runs one purchase or restore at a time. */
export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [result, setResult] = useState<BillingResult | null>(null);

  function startAction(action: BillingAction, thunk: AppThunk<Promise<BillingResult>>): void {
    void runAction(async () => {
      setRunningAction(action);
      setResult(null);
      setResult(await dispatch(thunk));
      setRunningAction(null);
    });
  }

  return {
    runningAction,
    result,
    purchase: () => startAction('purchase', purchasePremium()),
    restore: () => startAction('restore', restorePurchases()),
  };
}
