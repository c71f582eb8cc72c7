import { createSlice } from '@reduxjs/toolkit';

const notificationsSlice = createSlice({ name: 'notifications', initialState: {}, reducers: {} });

export const notificationsReducer = notificationsSlice.reducer;
