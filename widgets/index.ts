// Metro resolves index.android.ts on Android, so each bundle holds one platform's library.
export { liveActivities } from './ios/liveActivities';
export { marketWidget } from './ios/marketWidget';

/** WidgetKit draws the widget from the stored snapshot without running the app. */
export function registerWidgetTask(): void {}
