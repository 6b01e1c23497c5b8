export { BackgroundSchedule } from './BackgroundSchedule';
export { runBackgroundRefresh } from './runBackgroundRefresh';
export { SeenActivityTracker } from './SeenActivityTracker';
