import { fireEvent, screen } from '@testing-library/react-native';

import { createJob } from '@test/coinFixtures';
import { buildHome } from '@test/homeFixtures';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/index';
import { buildQuote, createQuoteServer } from '@test/quoteFixtures';

const SUCCESS = { status: 'succeeded', result: buildQuote() };
const FAILURE = { status: 'failed', errorCode: 'engine_error' };

function openForm(homeFields = {}, jobFields = SUCCESS) {
  const home = buildHome({ areaM2: 80, rooms: 3, bathrooms: 1, condition: 'good', ...homeFields });
  const job = createJob({ kind: 'renovation', ...jobFields });
  const server = createQuoteServer({ homes: [home] })
    .on('POST /ai/renovation', job)
    .on('GET /ai/jobs/:jobId', job);
  return renderApp('/homes/home-1/renovation/new', { server });
}

async function buyQuote() {
  await pressButton('Get quote (3 coins)');
  await pressButton('Use 3 coins');
  await advanceTime(1000);
}

function getAreaField() {
  return screen.getByLabelText('Area to renovate');
}

function getRequestBody(server) {
  return server.getRequests('POST /ai/renovation')[0].body;
}

test('the plan is prefilled from the home', async () => {
  const { server } = await openForm({ areaM2: 112.5, rooms: 4, bathrooms: 2 });

  await buyQuote();

  expect(getRequestBody(server)).toEqual({
    homeId: 'home-1',
    expectedCost: 3,
    areaM2: 112.5,
    rooms: 4,
    bathrooms: 2,
    includesKitchen: true,
    works: ['painting', 'floors'],
    finish: 'standard',
  });
});

test('a home in need of renovation starts with the complete preset', async () => {
  await openForm({ condition: 'to_renovate' });

  expect(screen.getByRole('radio', { name: 'Complete' })).toBeChecked();
});

test('the chosen works and finish are sent', async () => {
  const { server } = await openForm();
  await pressControl('Floors', 'checkbox');
  await pressControl('Windows', 'checkbox');
  await pressControl(/Premium/, 'radio');

  await buyQuote();

  expect(getRequestBody(server)).toMatchObject({
    works: ['painting', 'windows'],
    finish: 'premium',
  });
});

test('the area follows the chosen rooms', async () => {
  await openForm();

  await pressButton('Decrease Rooms');

  expect(getAreaField()).toHaveDisplayValue('60');
});

test('correcting a guessed room count keeps the whole area', async () => {
  await openForm({ rooms: null });

  await pressButton('Decrease Rooms');

  expect(getAreaField()).toHaveDisplayValue('80');
});

test('a typed area survives a change of rooms', async () => {
  await openForm();
  fireEvent.changeText(getAreaField(), '45,5');

  await pressButton('Decrease Rooms');

  expect(getAreaField()).toHaveDisplayValue('45,5');
});

test('a work without its room names the cause before any cost is shown', async () => {
  await openForm();
  await pressControl('Bathroom', 'radio');
  await pressControl('Kitchen refit', 'checkbox');

  await pressButton('Get quote (3 coins)');

  expect(screen.getAllByText(/Include the kitchen/)[0]).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use 3 coins' })).toBeNull();
});

test('a successful job shows its quote', async () => {
  await openForm();

  await buyQuote();

  expect(screen.getByText('Plan for €2,300 to €3,300')).toBeOnTheScreen();
});

test('a failed job offers recording a cost by hand', async () => {
  await openForm({}, FAILURE);
  await buyQuote();

  await pressButton('Record a cost by hand');

  expect(screen).toHavePathname('/homes/home-1/entries/new');
});

test('a retry returns to the form with its values', async () => {
  await openForm({}, FAILURE);
  await pressControl('Windows', 'checkbox');
  await buyQuote();

  await pressButton('Try again');

  expect(screen.getByRole('checkbox', { name: 'Windows' })).toBeChecked();
});
