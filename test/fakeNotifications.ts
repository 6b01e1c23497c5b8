/** Keeps a value that is emitted before the first subscription, like the event that launches an app. */
export function createLaunchEmitter() {
  const listeners = new Set();
  let launchValues = [];
  return {
    emit(value) {
      if (listeners.size === 0) launchValues = [value];
      listeners.forEach((listener) => listener(value));
    },
    addListener(listener) {
      launchValues.splice(0).forEach((value) => listener(value));
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNotifications() {
  const delivered = new Map();
  const taps = createLaunchEmitter();
  const notifications = {
    permission: 'granted',
    getDelivered: () => [...delivered.values()],
    emitTap: taps.emit,
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => (notifications.permission = 'granted')),
    openSettings: jest.fn(async () => {}),
    setChannels: jest.fn(async () => {}),
    show: jest.fn(async (notification) => void delivered.set(notification.id, notification)),
    async dismiss(idPrefix) {
      for (const id of delivered.keys()) if (id.startsWith(idPrefix)) delivered.delete(id);
    },
    addTapListener: taps.addListener,
  };
  return notifications;
}
