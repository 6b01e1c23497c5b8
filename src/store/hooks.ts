import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { SessionState } from '@/api';
import type { ThunkServices } from '@/offline';

import { preferencesChanged, type LoanAssumptions, type Preferences } from './preferencesSlice';
import type { RootState } from './rootReducer';
import { deleteAccount, signOut, startSession, type VerifiedSession } from './sessionThunks';

export const useAppDispatch =
  useDispatch.withTypes<ThunkDispatch<RootState, ThunkServices, UnknownAction>>();
const useAppSelector = useSelector.withTypes<RootState>();

/** Each action rejects, and leaves the session as it was, if the secure store fails. */
interface SessionActions {
  startSession(session: VerifiedSession): Promise<void>;
  /** Also discards the queued edits, so the caller warns first if there are any. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useSession(): SessionState & SessionActions {
  const dispatch = useAppDispatch();
  const actions = useMemo<SessionActions>(
    () => ({
      startSession: (session) => dispatch(startSession(session)),
      signOut: () => dispatch(signOut()),
      deleteAccount: () => dispatch(deleteAccount()),
    }),
    [dispatch],
  );
  return { ...useAppSelector((state) => state.session), ...actions };
}

interface PreferenceActions {
  setLanguage(language: Preferences['language']): void;
  setTheme(theme: Preferences['theme']): void;
  setCityId(cityId: string): void;
  setLoanAssumptions(loanAssumptions: LoanAssumptions): void;
  markNotificationsOffered(): void;
}

export function usePreferences(): Preferences & PreferenceActions {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector((state) => state.preferences),
    setLanguage: (language) => dispatch(preferencesChanged({ language })),
    setTheme: (theme) => dispatch(preferencesChanged({ theme })),
    setCityId: (cityId) => dispatch(preferencesChanged({ cityId })),
    setLoanAssumptions: (loanAssumptions) => dispatch(preferencesChanged({ loanAssumptions })),
    markNotificationsOffered: () => dispatch(preferencesChanged({ hasOfferedNotifications: true })),
  };
}
