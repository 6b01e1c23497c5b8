import * as Notifications from 'expo-notifications';

import { buildActivityContent } from '@/features/jobs/activityContent';
import { createJob } from '@test/coinFixtures';

import { liveActivities } from './liveActivities';

const mockPresented = new Map();
const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async (request) =>
    (request.trigger.date ? mockScheduled : mockPresented).set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
  dismissNotificationAsync: async (identifier) => mockPresented.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  getPresentedNotificationsAsync: async () =>
    [...mockPresented.values()].map((request) => ({ request })),
}));

const CONTENT = buildActivityContent(createJob({ progress: 0.4 }), 'en');

beforeEach(() => {
  mockPresented.clear();
  mockScheduled.clear();
});

test('a running job is ongoing, with a dismissible replacement scheduled', async () => {
  await liveActivities.showActivity('1', CONTENT);
  expect(mockPresented.get('job:1').content).toMatchObject({
    body: '40%',
    sticky: true,
    data: { href: CONTENT.path },
  });
  const { body, sticky } = mockScheduled.get('job:1').content;
  expect([body, sticky]).toEqual([CONTENT.staleDetail, undefined]);
});

test('without the permission, nothing is shown', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await liveActivities.showActivity('1', CONTENT);
  expect([mockPresented.size, mockScheduled.size]).toEqual([0, 0]);
});

test('an end that overlaps an update leaves nothing', async () => {
  await Promise.all([liveActivities.showActivity('1', CONTENT), liveActivities.endActivity('1')]);
  expect([mockPresented.size, mockScheduled.size]).toEqual([0, 0]);
});

test('the final content is dismissible and is not replaced', async () => {
  await liveActivities.showActivity('1', CONTENT);
  await liveActivities.endActivity('1', { ...CONTENT, status: 'succeeded' });
  expect([mockPresented.get('job:1').content.sticky, mockScheduled.size]).toEqual([false, 0]);
});

test('ending all activities keeps other notifications', async () => {
  mockPresented.set('alert', { identifier: 'alert' });
  await liveActivities.showActivity('1', CONTENT);
  await liveActivities.endAllActivities();
  expect([...mockPresented.keys(), ...mockScheduled.keys()]).toEqual(['alert']);
});
