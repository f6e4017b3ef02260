import { createSlice } from '@reduxjs/toolkit';

export const askSlice = createSlice({ name: 'ask', initialState: {}, reducers: {} });
