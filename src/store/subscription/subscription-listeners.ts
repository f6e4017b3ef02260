import { isAnyOf } from '@reduxjs/toolkit';

import { getRefreshDelay } from '@/lib/subscription/entitlement';
import { appLaunched, appUnmounted, isLaunchOrForeground } from '@/store/lifecycle-slice';
import type { StartListening } from '@/store/store-types';

import {
  entitlementCheckFailed,
  entitlementReceived,
  selectEntitlement,
} from './entitlement-slice';
import { entitlementRefreshRequested } from './subscription-thunks';

const STORE_TIMEOUT_MS = 10_000;

export function startSubscriptionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, take, extra: { services } }) {
      const unsubscribe = services.billing.subscribeToChanges(() =>
        dispatch(entitlementRefreshRequested()),
      );
      await take(appUnmounted.match);
      unsubscribe();
    },
  });

  const isRefreshTrigger = (action: unknown): boolean =>
    isLaunchOrForeground(action) || entitlementRefreshRequested.match(action);

  // A newer check or result cancels the check under way, so a slow reply cannot undo a purchase.
  startListening({
    predicate: (action) =>
      isRefreshTrigger(action) || isAnyOf(entitlementReceived, appUnmounted)(action),
    async effect(action, { cancelActiveListeners, dispatch, pause, extra: { services } }) {
      cancelActiveListeners();
      if (!isRefreshTrigger(action)) return;

      const reportFailure = (): void => void dispatch(entitlementCheckFailed({ now: Date.now() }));
      const timer = setTimeout(reportFailure, STORE_TIMEOUT_MS);
      const entitlement = await pause(services.billing.getEntitlement().catch(() => null)).finally(
        () => clearTimeout(timer),
      );
      if (entitlement) dispatch(entitlementReceived(entitlement));
      else reportFailure();
    },
  });

  // Premium can lapse while the app stays open.
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  startListening({
    matcher: isAnyOf(entitlementReceived, entitlementCheckFailed, appUnmounted),
    effect(action, { dispatch, getState }) {
      clearTimeout(refreshTimer);
      const entitlement = selectEntitlement(getState());
      if (appUnmounted.match(action) || !entitlement.isPremium) return;
      refreshTimer = setTimeout(
        () => dispatch(entitlementRefreshRequested()),
        getRefreshDelay(entitlement, Date.now()),
      );
    },
  });
}
