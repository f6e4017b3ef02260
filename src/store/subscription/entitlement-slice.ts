import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entitlementSchema, getOfflineEntitlement } from '@/lib/subscription/entitlement';
import type { Entitlement } from '@/services/billing-service';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: entitlementSchema.parse({}),
  reducers: {
    entitlementReceived: (_entitlement, { payload }: PayloadAction<Entitlement>) => payload,
    entitlementCheckFailed: (entitlement, { payload }: PayloadAction<{ now: number }>) =>
      getOfflineEntitlement(entitlement, payload.now),
  },
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectIsPremium: (entitlement) => entitlement.isPremium,
  },
});

export const { entitlementReceived, entitlementCheckFailed } = entitlementSlice.actions;
export const { selectEntitlement, selectIsPremium } = entitlementSlice.selectors;
