import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange } from '@/api';

import { EMPTY_QUEUE, type Queue } from './edits';

/** A copy of the signed-in user's stored queue, for rendering. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: EMPTY_QUEUE,
  reducers: { queueChanged: (_queue, { payload }: PayloadAction<Queue>) => payload },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => EMPTY_QUEUE),
});

export const { queueChanged } = queueSlice.actions;
