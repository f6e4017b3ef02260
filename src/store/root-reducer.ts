import { combineSlices } from '@reduxjs/toolkit';

import { aiSlice } from './ai/ai-slice';
import { api } from './api';
import { askSlice } from './ask/ask-slice';
import { lifecycleSlice } from './lifecycle-slice';
import { settingsSlice } from './settings-slice';
import { syncSlice } from './sync/sync-slice';

export const rootReducer = combineSlices(
  api,
  aiSlice,
  askSlice,
  lifecycleSlice,
  settingsSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
