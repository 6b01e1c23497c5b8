import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeAppState } from '@test/appState';
import { JOB_PATH, scanBill } from '@test/billScanRoutes';
import { advanceTime, pressButton, refuse, renderApp } from '@test/index';

async function listStoredJobIds(services) {
  return (await services.storageProvider.openStorage('billPhotos')).getAllKeys();
}

async function openHomes() {
  act(() => router.push('/'));
  await advanceTime(100);
  await advanceTime(100);
}

test('the crops survive a restart', async () => {
  const { services, unmount } = await scanBill('Camera');

  unmount();
  await renderApp(JOB_PATH, { services });
  await advanceTime();

  expect(screen.getByLabelText('The amount in your photo')).toBeOnTheScreen();
});

test('saving the bill removes the photo', async () => {
  const { services } = await scanBill('Camera');

  await pressButton('Save bill');

  expect(await listStoredJobIds(services)).toEqual([]);
});

test('a job list that predates the job keeps the photo', async () => {
  const { services } = await scanBill('Camera');

  await openHomes();

  expect(await listStoredJobIds(services)).toEqual(['job-1']);
});

test.each([
  ['dismissed', (job) => ({ ...job, isAcknowledged: true, revision: 2 })],
  ['deleted', () => refuse(404, 'not_found')],
])('the photo of a %s job is removed', async (_description, buildResponse) => {
  const { server, services, job } = await scanBill('Camera');
  server.on('GET /ai/jobs/job-1', buildResponse(job));

  await openHomes();

  expect(await listStoredJobIds(services)).toEqual([]);
});

test('the end of the session removes the photo', async () => {
  const { server, services } = await scanBill('Camera');
  server.on('.*', refuse(401, 'unauthorized'));

  await changeAppState('background', 'active');
  await advanceTime(100);

  expect(await listStoredJobIds(services)).toEqual([]);
});
