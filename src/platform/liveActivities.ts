export interface LiveActivityContent {
  /** The route that a tap opens. */
  path: string;
  /** The name of the Android notification channel. */
  category: string;
  title: string;
  status: 'running' | 'succeeded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** The progress as text, or the next step once the work has finished. */
  detail: string;
  /** Replaces `detail` when no update has arrived for `STALE_AFTER_MS`. */
  staleDetail: string;
}

/** A suspended app receives no progress, and there is no remote push to deliver it. */
export const STALE_AFTER_MS = 20_000;

/** Progress outside the app: a Live Activity on iOS, an ongoing notification on Android. */
export interface LiveActivities {
  /** Starts or updates the activity `id`. It may reject if the user has disabled activities. */
  showActivity(id: string, content: LiveActivityContent): Promise<void>;
  /** Removes the activity `id`, or leaves `finalContent` in its place. */
  endActivity(id: string, finalContent?: LiveActivityContent): Promise<void>;
  /** Also ends the activities of an earlier process. */
  endAllActivities(): Promise<void>;
}
