import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type UpgradeSheet = 'limit' | 'paywall';

/** Which of the two sheets that offer Premium is open. They are mounted once, at the root. */
export const upgradeSheetSlice = createSlice({
  name: 'upgradeSheet',
  initialState: { openSheet: null as UpgradeSheet | null },
  reducers: {
    upgradeSheetOpened(state, { payload }: PayloadAction<UpgradeSheet>) {
      state.openSheet = payload;
    },
    /** The limit sheet finishes closing after the paywall has replaced it, so it names itself. */
    upgradeSheetClosed(state, { payload }: PayloadAction<UpgradeSheet>) {
      if (state.openSheet === payload) state.openSheet = null;
    },
  },
  selectors: { selectOpenUpgradeSheet: (state) => state.openSheet },
});

export const { upgradeSheetOpened, upgradeSheetClosed } = upgradeSheetSlice.actions;
export const { selectOpenUpgradeSheet } = upgradeSheetSlice.selectors;
