import { createSlice } from '@reduxjs/toolkit';

const commandsSlice = createSlice({ name: 'commands', initialState: {}, reducers: {} });

export const commandsReducer = commandsSlice.reducer;
