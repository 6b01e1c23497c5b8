export { AlertsButton } from './AlertsButton';
export { AlertsScreen } from './AlertsScreen';
export { NewAlertToast } from './NewAlertToast';
