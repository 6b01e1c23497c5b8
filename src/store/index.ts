export { useAppDispatch, useAppSelector, usePreferences, useSession } from './hooks';
export { StoreProvider } from './StoreProvider';
