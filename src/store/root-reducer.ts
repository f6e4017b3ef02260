import { combineSlices } from '@reduxjs/toolkit';

import { aiSlice } from './ai/ai-slice';
import { api } from './api';
import { askSlice } from './ask/ask-slice';
import { lifecycleSlice } from './lifecycle-slice';
import { lockSlice } from './lock/lock-slice';
import { limitSheetSlice } from './quota/limit-sheet-slice';
import { quotaSlice } from './quota/quota-slice';
import { settingsSlice } from './settings-slice';
import { entitlementSlice } from './subscription/entitlement-slice';
import { syncSlice } from './sync/sync-slice';

export const rootReducer = combineSlices(
  api,
  aiSlice,
  askSlice,
  entitlementSlice,
  lifecycleSlice,
  limitSheetSlice,
  lockSlice,
  quotaSlice,
  settingsSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
