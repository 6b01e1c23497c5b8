import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `undetermined` while the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

interface NotificationChannel {
  id: string;
  name: string;
}

export interface LocalNotification {
  /** A notification replaces the delivered one that has the same `id`. */
  id: string;
  channelId: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Creates or renames Android's channels. */
  setChannels(channels: NotificationChannel[]): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Removes the delivered notifications whose id starts with `idPrefix`. */
  dismiss(idPrefix: string): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscriber. */
  addTapListener(listener: (href: string) => void): () => void;
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceNotifications(): Notifications {
  // In the foreground the app shows its own toasts and badges.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    async setChannels(channels) {
      if (Platform.OS !== 'android') return;
      for (const { id, name } of channels) {
        const importance = ExpoNotifications.AndroidImportance.DEFAULT;
        await ExpoNotifications.setNotificationChannelAsync(id, { name, importance });
      }
    },

    async show({ id, channelId, title, body, href }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { href } },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      });
    },

    async dismiss(idPrefix) {
      for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
        if (request.identifier.startsWith(idPrefix))
          await ExpoNotifications.dismissNotificationAsync(request.identifier);
      }
    },

    addTapListener(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        const href = response.notification.request.content.data?.href;
        if (typeof href === 'string') listener(href);
      }

      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
