import { createSlice } from '@reduxjs/toolkit';

const automationSlice = createSlice({ name: 'automation', initialState: {}, reducers: {} });

export const automationReducer = automationSlice.reducer;
