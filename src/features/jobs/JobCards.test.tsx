import { screen } from '@testing-library/react-native';

import { createJob, serveCoins } from '@test/coinFixtures';
import { buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressButton, renderScreen } from '@test/index';

import { JobCards } from './JobCards';

function serveJobs(server, ...items) {
  return server.on('GET /ai/jobs', { items, nextCursor: null });
}

function renderCards(job) {
  const server = serveJobs(serveCoins(createFakeServer()), job);
  return renderScreen(<JobCards homes={[buildHome()]} />, { server });
}

test.each([
  ['appraisal', '/homes/home-1/appraisal/jobs/job-1'],
  ['bill', '/homes/home-1/bills/jobs/job-1'],
  ['renovation', '/homes/home-1/renovation/jobs/job-1'],
])('the %s card opens %s', async (kind, expectedPath) => {
  const { getPathname } = await renderCards(createJob({ kind }));
  await pressButton(/Via del Pigneto 83/);
  expect(getPathname()).toBe(expectedPath);
});

test('a running card becomes ready by polling', async () => {
  const { server } = await renderCards(createJob());
  serveJobs(server, createJob({ status: 'succeeded' }));
  await advanceTime(6000);
  expect(screen.getByText('Your appraisal is ready')).toBeVisible();
});

test('a failed card says that nothing was charged', async () => {
  await renderCards(createJob({ status: 'failed' }));
  expect(screen.getByText('No coins were charged.')).toBeVisible();
});

test('dismissing a card acknowledges its job', async () => {
  const { server } = await renderCards(createJob({ status: 'failed' }));
  serveJobs(server);
  await pressButton('Dismiss');
  expect(server.getRequests('POST /ai/jobs/job-1/acknowledge')).toHaveLength(1);
  expect(screen.queryByRole('button')).toBeNull();
});

test('the job of a deleted home has no card', async () => {
  await renderCards(createJob({ homeId: 'deleted-home' }));
  expect(screen.queryByRole('button')).toBeNull();
});
