export { getAccountKeyName } from './accountKey';
export { useAppDispatch, usePreferences, useSession } from './hooks';
export type { LoanAssumptions } from './preferencesSlice';
export type { RootState } from './rootReducer';
export { runWithStore } from './sharedStore';
export { StoreProvider } from './StoreProvider';
