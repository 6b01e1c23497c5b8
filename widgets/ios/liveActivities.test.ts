import { createLiveActivity } from 'expo-widgets';

import { buildActivityContent } from '@/features/jobs/activityContent';
import { STALE_AFTER_MS } from '@/platform/liveActivities';
import { createJob } from '@test/coinFixtures';

import { liveActivities } from './liveActivities';

jest.mock('expo-linking', () => ({ createURL: (path) => `soglia://${path}` }));
jest.mock('expo-widgets', () => {
  const activity = { update: jest.fn(), end: jest.fn() };
  const factory = { start: jest.fn(() => activity), getInstances: () => [activity] };
  return { after: (date) => ({ after: date }), createLiveActivity: () => factory };
});

const CONTENT = buildActivityContent(createJob(), 'en');
const factory = createLiveActivity();
const [activity] = factory.getInstances();

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  await liveActivities.endAllActivities();
  jest.clearAllMocks();
});

test('starts one activity per job, and each update postpones its stale date', async () => {
  await liveActivities.showActivity('1', CONTENT);
  jest.setSystemTime(5000);
  await liveActivities.showActivity('1', CONTENT);
  expect(factory.start.mock.calls).toEqual([
    [expect.anything(), `soglia://${CONTENT.path}`, new Date(STALE_AFTER_MS)],
  ]);
  expect(activity.update.mock.lastCall[1]).toEqual(new Date(5000 + STALE_AFTER_MS));
});

test('ends an activity once', async () => {
  await liveActivities.showActivity('1', CONTENT);
  await liveActivities.endActivity('1');
  await liveActivities.endActivity('1');
  expect(activity.end.mock.calls).toEqual([['immediate']]);
});

test('ends the activities that an earlier process started', async () => {
  await liveActivities.endAllActivities();
  expect(activity.end).toHaveBeenCalledWith('immediate');
});
