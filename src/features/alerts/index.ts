export { AlertsButton } from './AlertsButton';
export { AlertsScreen } from './AlertsScreen';
