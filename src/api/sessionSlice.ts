import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

type SessionEndReason = 'expired' | 'signedOut';

export interface SessionState {
  userId: string | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { userId: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<string>) => ({
      userId: payload,
      endReason: null,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEndReason>) => ({
      userId: null,
      endReason: payload,
    }),
  },
  selectors: { selectUserId: (session) => session.userId },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectUserId } = sessionSlice.selectors;

/** Matches the actions on which every slice that holds account data resets. */
export const isSessionChange = isAnyOf(sessionStarted, sessionEnded);
