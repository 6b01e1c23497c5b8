export { useAppDispatch, usePreferences, useSession } from './hooks';
export { StoreProvider } from './StoreProvider';
