import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { grantAdBonus, quotaSchema, resetQuotaIfExpired, spendQuestion } from '@/lib/quota/quota';

export const quotaSlice = createSlice({
  name: 'quota',
  initialState: quotaSchema.parse({}),
  reducers: {
    localDateRead: (quota, { payload }: PayloadAction<string>) =>
      resetQuotaIfExpired(quota, payload),
    questionSpent: (quota) => spendQuestion(quota),
    adCompleted: (quota) => grantAdBonus(quota),
  },
  selectors: { selectQuota: (quota) => quota },
});

export const { localDateRead, questionSpent, adCompleted } = quotaSlice.actions;
export const { selectQuota } = quotaSlice.selectors;
