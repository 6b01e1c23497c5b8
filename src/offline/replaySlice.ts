import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange } from '@/api';

interface ReplayState {
  /** True if the last attempt left its edit in the queue. */
  hasFailed: boolean;
}

const initialState: ReplayState = { hasFailed: false };

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: { attemptEnded: (_state, { payload }: PayloadAction<ReplayState>) => payload },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { attemptEnded } = replaySlice.actions;
