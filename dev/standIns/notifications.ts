import type { NotificationPermission, Notifications } from '@/platform';

import { showChoiceDialog } from './choiceDialog';

/** Set this `localStorage` key to `undetermined` or `denied` to preview those states. */
const PERMISSION_KEY = 'notificationPermission';

const tapListeners = new Set<(href: string) => void>();
const banners = new Map<string, HTMLElement>();

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as NotificationPermission;
}

async function requestPermission(): Promise<NotificationPermission> {
  const choice = await showChoiceDialog('Notification permission', 'Allow notifications?', [
    'Refuse',
    'Allow',
  ]);
  localStorage.setItem(PERMISSION_KEY, choice === 'Allow' ? 'granted' : 'denied');
  return getPermission();
}

/** A dialog stands in for the system's prompt and settings, and a button for each notification. */
export const browserNotifications: Notifications = {
  getPermission,
  requestPermission,
  openSettings: async () => void (await requestPermission()),
  setChannels: () => Promise.resolve(),

  async show({ id, title, body, href }) {
    banners.get(id)?.remove();
    const banner = document.createElement('button');
    banner.innerText = `${title}\n${body}`;
    banner.style.cssText =
      'position: fixed; inset: 8px 8px auto; padding: 12px 16px; border-radius: 16px; background: #333; color: white; font: 15px sans-serif; text-align: left';
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((listener) => listener(href));
    };
    banners.set(id, document.body.appendChild(banner));
  },

  async dismiss(idPrefix) {
    for (const [id, banner] of banners) if (id.startsWith(idPrefix)) banner.remove();
  },

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
