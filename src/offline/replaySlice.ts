import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange, type ApiError } from '@/api';

/** An edit is stalled once it has received this many 5xx responses. */
const STALL_THRESHOLD = 3;

interface ReplayState {
  /** True if the last attempt left its edit in the queue. */
  hasFailed: boolean;
  /** The number of 5xx responses since launch, by edit id. */
  serverErrorCounts: Record<string, number>;
}

const initialState: ReplayState = { hasFailed: false, serverErrorCounts: {} };

export function isServerError({ status }: ApiError): boolean {
  return status !== null && status >= 500;
}

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    attemptEnded(state, { payload }: PayloadAction<{ editId: string; error: ApiError | null }>) {
      const { editId, error } = payload;
      state.hasFailed = error !== null;
      if (error && isServerError(error)) {
        state.serverErrorCounts[editId] = (state.serverErrorCounts[editId] ?? 0) + 1;
      }
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
  selectors: {
    selectIsStalled: (state, editId: string) =>
      (state.serverErrorCounts[editId] ?? 0) >= STALL_THRESHOLD,
  },
});

export const { attemptEnded } = replaySlice.actions;
export const { selectIsStalled } = replaySlice.selectors;
