import { AppState, Button } from 'react-native';

import { useSession } from '@/store';
import { createJob } from '@test/coinFixtures';
import {
  advanceTime,
  createFakeServer,
  createFakeServices,
  pressButton,
  refuse,
  renderScreen,
} from '@test/index';

import { JobActivities } from './JobActivities';

function createCurrentJob(overrides) {
  return createJob({ expiresAt: new Date(Date.now() + 120_000).toISOString(), ...overrides });
}

function SignOutButton() {
  return <Button title="Sign out" onPress={useSession().signOut} />;
}

async function renderActivities(job = createCurrentJob({ progress: 0.4 }), options = {}) {
  const server = createFakeServer()
    .on('GET /ai/jobs', { items: [job], nextCursor: null })
    .on('GET /ai/jobs/job-1', job);
  const { services } = await renderScreen(
    <>
      <JobActivities />
      <SignOutButton />
    </>,
    { server, ...options },
  );
  async function updateJob(changes) {
    server.on('GET /ai/jobs/job-1', { ...job, revision: 2, ...changes });
    await advanceTime(2500);
  }
  return { server, updateJob, contentById: services.liveActivities.contentById };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a running job has an activity that follows its progress and opens it', async () => {
  const { contentById, updateJob } = await renderActivities();
  await updateJob({ progress: 0.8 });
  expect(contentById.get('job-1')).toMatchObject({
    title: 'Appraising your home',
    detail: '80%',
    path: '/homes/home-1/appraisal/jobs/job-1',
  });
});

test.each(['succeeded', 'failed'])('the activity ends when the job has %s', async (status) => {
  const { contentById, updateJob } = await renderActivities();
  expect(contentById.size).toBe(1);
  await updateJob({ status });
  expect(contentById.size).toBe(0);
});

test('a job that finishes in the background leaves its outcome, without the result', async () => {
  const { contentById, updateJob } = await renderActivities();
  AppState.currentState = 'background';
  await updateJob({ status: 'succeeded', result: { valueEur: 336_000 } });
  expect(contentById.get('job-1').title).toBe('Your appraisal is ready');
  expect(JSON.stringify(contentById.get('job-1'))).not.toContain('336');
});

test('the activity ends when the server no longer has the job', async () => {
  const { contentById, server } = await renderActivities();
  server.on('GET /ai/jobs/job-1', refuse(404, 'not_found'));
  await advanceTime(2500);
  expect(contentById.size).toBe(0);
});

test('signing out ends the activity', async () => {
  const { contentById } = await renderActivities();
  await pressButton('Sign out');
  expect(contentById.size).toBe(0);
});

test('a job past its deadline starts no activity', async () => {
  const { contentById } = await renderActivities(createJob({ expiresAt: '2020-01-01T00:00:00Z' }));
  expect(contentById.size).toBe(0);
});

test.each([true, false])(
  'a launch ends leftover activities (signed in: %s)',
  async (isSignedIn) => {
    const { liveActivities } = createFakeServices();
    await liveActivities.showActivity('leftover', {});
    await renderActivities(undefined, { isSignedIn, services: { liveActivities } });
    expect([...liveActivities.contentById.keys()]).toEqual(isSignedIn ? ['job-1'] : []);
  },
);
