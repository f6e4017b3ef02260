import { createAction } from '@reduxjs/toolkit';

import type { BillingErrorCode, PurchaseOutcome } from '@/services/billing-service';
import { getErrorCode } from '@/services/coded-error';
import type { AppThunk } from '@/store/store-types';

import { entitlementReceived } from './entitlement-slice';

/** `unconfirmed` is a completed purchase that the store's entitlement does not show yet. */
export type PurchaseResult = PurchaseOutcome | 'unconfirmed' | BillingErrorCode;
export type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreRefused' | 'storeUnreachable';

export const entitlementRefreshRequested = createAction('entitlement/refreshRequested');

function isRefusal(error: unknown): boolean {
  return getErrorCode(error) === ('purchaseRefused' satisfies BillingErrorCode);
}

export function purchasePremium(): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    try {
      const outcome = await billing.purchase();
      if (outcome !== 'purchased') return outcome;
    } catch (error) {
      return isRefusal(error) ? 'purchaseRefused' : 'storeUnreachable';
    }
    // The user has paid, so a failure from here on must not read as a failed purchase.
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (!entitlement?.isPremium) return 'unconfirmed';
    dispatch(entitlementReceived(entitlement));
    return 'purchased';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    try {
      const entitlement = await billing.restore();
      dispatch(entitlementReceived(entitlement));
      return entitlement.isPremium ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return isRefusal(error) ? 'restoreRefused' : 'storeUnreachable';
    }
  };
}
