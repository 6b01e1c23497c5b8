import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange, type ApiError } from '@/api';

import type { Lane } from './queueRules';

/** An edit is stalled once it has received this many 5xx responses. */
const STALL_THRESHOLD = 3;

interface ReplayState {
  /** True if the lane's last attempt left its edit in the queue. */
  hasFailed: Record<Lane, boolean>;
  /** The number of 5xx responses since launch, by edit id. */
  serverErrorCounts: Record<string, number>;
}

interface Attempt {
  editId: string;
  lane: Lane;
  error: ApiError | null;
}

const initialState: ReplayState = {
  hasFailed: { records: false, messages: false },
  serverErrorCounts: {},
};

export function isServerError({ status }: ApiError): boolean {
  return status !== null && status >= 500;
}

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    attemptEnded(state, { payload }: PayloadAction<Attempt>) {
      const { editId, lane, error } = payload;
      state.hasFailed[lane] = error !== null;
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
