import { createSlice } from '@reduxjs/toolkit';

const permissionsSlice = createSlice({ name: 'permissions', initialState: {}, reducers: {} });

export const permissionsReducer = permissionsSlice.reducer;
