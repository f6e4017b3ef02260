import { createSlice } from '@reduxjs/toolkit';

export const limitSheetSlice = createSlice({
  name: 'limitSheet',
  initialState: { isOpen: false },
  reducers: {
    limitSheetOpened: () => ({ isOpen: true }),
    limitSheetClosed: () => ({ isOpen: false }),
  },
  selectors: { selectIsLimitSheetOpen: (state) => state.isOpen },
});

export const { limitSheetOpened, limitSheetClosed } = limitSheetSlice.actions;
export const { selectIsLimitSheetOpen } = limitSheetSlice.selectors;
