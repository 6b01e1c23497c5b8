import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged: (_state, { payload }: PayloadAction<boolean>) => ({ isOnline: payload }),
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
