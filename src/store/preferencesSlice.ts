import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n';
import type { SchemePreference } from '@/theme';

export interface LoanAssumptions {
  downPaymentPct: number;
  termYears: number;
  annualRatePct: number;
}

/** Settings of this phone, which outlast a sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: SchemePreference;
  /** The city of the market; absent until the user picks one. */
  cityId?: string;
  /** The basis of a listing's monthly payment; absent until the user adjusts it. */
  loanAssumptions?: LoanAssumptions;
  /** True once the app has explained notifications by itself. */
  hasOfferedNotifications?: boolean;
}

const initialState: Preferences = { language: 'system', theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
