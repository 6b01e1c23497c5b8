export { liveActivities } from './android/liveActivities';
export { marketWidget, registerWidgetTask } from './android/marketWidget';
