export { DashboardScreen } from './DashboardScreen';
export { HomeScreen } from './HomeScreen';
