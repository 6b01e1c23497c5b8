export { DevicesScreen } from './DevicesScreen';
export { DisplayNameScreen } from './DisplayNameScreen';
export { ProfileScreen } from './ProfileScreen';
export { useSyncAccountLanguage } from './useSyncAccountLanguage';
