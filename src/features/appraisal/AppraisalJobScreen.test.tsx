import { screen } from '@testing-library/react-native';

import { createJob, serveCoins } from '@test/coinFixtures';
import { buildAppraisal, buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressButton, renderApp } from '@test/index';

const PARTIAL_RESULT = {
  baseValue: 296_000,
  zoneEurM2: 3700,
  factors: [{ name: 'location', deltaPct: 10 }],
  pendingFactorNames: ['floor'],
};

async function renderJob(fields) {
  const job = createJob({ kind: 'appraisal', homeId: 'home-1', ...fields });
  const server = createFakeServer().on('GET /homes', {
    items: [buildHome({ floor: 0 })],
    nextCursor: null,
  });
  serveCoins(server, { balance: 5 });
  server.on('GET /ai/jobs/:id', job);
  const view = await renderApp(`/homes/home-1/appraisal/jobs/${job.id}`, { server });
  await advanceTime(100);
  await advanceTime(100);
  return { ...view, job };
}

test('a running job shows the value so far and the next factor', async () => {
  await renderJob({ status: 'running', partialResult: PARTIAL_RESULT });

  expect(screen.getByLabelText('€325,600')).toBeOnTheScreen();
  expect(screen.getByLabelText('Position in the zone, +10.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ground floor, in progress')).toBeOnTheScreen();
});

test('success opens the Value tab with the appraisal, without a socket', async () => {
  const { server, job } = await renderJob({ status: 'running' });
  const valuation = buildAppraisal();

  server
    .on('GET /homes', { items: [buildHome({ valuation })], nextCursor: null })
    .on('GET /ai/jobs/:id', { ...job, status: 'succeeded', revision: 9, result: valuation });
  await advanceTime(2500);

  expect(await screen.findByText('Suggested asking price')).toBeOnTheScreen();
});

test('a failure offers the free estimate through the home form', async () => {
  const { getPathname } = await renderJob({ status: 'failed', errorCode: 'engine_error' });

  await pressButton('Adjust the details, free');

  expect(getPathname()).toBe('/homes/home-1/edit');
});
