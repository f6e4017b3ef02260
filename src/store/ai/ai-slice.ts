import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AIAvailability } from '@/services/language-model';

interface AIState {
  /** Null until the first check of this launch ends; `settings.aiAvailable` has the last result. */
  availability: AIAvailability | null;
}

const initialState: AIState = { availability: null };

export const aiSlice = createSlice({
  name: 'ai',
  initialState,
  reducers: {
    aiAvailabilityChecked(state, { payload }: PayloadAction<AIAvailability>) {
      state.availability = payload;
    },
  },
  selectors: { selectAIAvailability: (state) => state.availability },
});

export const { aiAvailabilityChecked } = aiSlice.actions;
export const { selectAIAvailability } = aiSlice.selectors;
