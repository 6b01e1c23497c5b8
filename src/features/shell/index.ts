export { AppProviders } from './AppProviders';
export { CrashScreen } from './FailureScreen';
export { NotFoundScreen } from './NotFoundScreen';
export { OfflineStripLayout } from './OfflineStripLayout';
