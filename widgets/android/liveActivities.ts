import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationContentInput,
} from 'expo-notifications';
import noop from 'lodash/noop';

import type { LiveActivities, LiveActivityContent } from '@/platform';
import { STALE_AFTER_MS } from '@/platform/liveActivities';

const CHANNEL_ID = 'jobs';
const IDENTIFIER_PREFIX = 'job:';

let lastOperation = Promise.resolve();

/** Serializes the operations, so that a slow update cannot restore an ended notification. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(noop);
  return result;
}

function buildContent(
  { title, path }: LiveActivityContent,
  body: string,
): NotificationContentInput {
  return { title, body, data: { href: path }, sound: false };
}

/** A notification replaces the presented one that has the same `identifier`. */
async function presentNotification(
  identifier: string,
  content: LiveActivityContent,
): Promise<void> {
  await cancelScheduledNotificationAsync(identifier);
  if (!(await getPermissionsAsync()).granted) return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: content.category,
    importance: AndroidImportance.LOW,
    showBadge: false,
  });

  const isRunning = content.status === 'running';
  await scheduleNotificationAsync({
    identifier,
    content: { ...buildContent(content, content.detail), sticky: isRunning },
    trigger: { channelId: CHANNEL_ID },
  });
  if (!isRunning) return;
  // If the app is suspended or killed, a dismissible notification replaces the ongoing one.
  await scheduleNotificationAsync({
    identifier,
    content: buildContent(content, content.staleDetail),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Date.now() + STALE_AFTER_MS,
      channelId: CHANNEL_ID,
    },
  });
}

async function removeNotification(identifier: string): Promise<void> {
  await cancelScheduledNotificationAsync(identifier);
  await dismissNotificationAsync(identifier);
}

async function removeAllNotifications(): Promise<void> {
  const scheduledRequests = await getAllScheduledNotificationsAsync();
  const presentedRequests = (await getPresentedNotificationsAsync()).map(({ request }) => request);
  for (const { identifier } of [...scheduledRequests, ...presentedRequests]) {
    if (identifier.startsWith(IDENTIFIER_PREFIX)) await removeNotification(identifier);
  }
}

export const liveActivities: LiveActivities = {
  showActivity: (id, content) =>
    enqueueOperation(() => presentNotification(IDENTIFIER_PREFIX + id, content)),

  endActivity: (id, finalContent) =>
    enqueueOperation(() =>
      finalContent
        ? presentNotification(IDENTIFIER_PREFIX + id, finalContent)
        : removeNotification(IDENTIFIER_PREFIX + id),
    ),

  endAllActivities: () => enqueueOperation(removeAllNotifications),
};
