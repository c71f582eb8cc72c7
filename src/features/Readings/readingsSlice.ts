import { createSlice } from '@reduxjs/toolkit';

const readingsSlice = createSlice({ name: 'readings', initialState: {}, reducers: {} });

export const readingsReducer = readingsSlice.reducer;
