import { act, screen } from '@testing-library/react-native';

import { buildEntry, createStatementServer } from '@test/entryFixtures';
import { advanceTime, fillFields, pressButton, pressControl, refuse, renderApp } from '@test/index';

const ENTRIES_PATH = '/homes/home-1/entries';
const RENT = buildEntry({ category: 'rent', amount: 950, recurrence: 'monthly' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-12-10T12:00:00') });
});

function openEntries(entries = []) {
  return renderApp(ENTRIES_PATH, { server: createStatementServer({ entries }) });
}

async function fillNewRent() {
  await pressButton('Add income or a cost');
  await pressControl('Rent received', 'radio');
  await fillFields({ Amount: '1.250,50' });
}

function getEntryBodies(server, method) {
  return server.getBodies(`${method} ${ENTRIES_PATH}.*`);
}

test('a new recurring entry is sent and listed', async () => {
  const { server } = await openEntries();
  await fillNewRent();
  await pressControl('Every month', 'radio');

  await pressButton('Save');

  expect(getEntryBodies(server, 'POST')).toEqual([
    {
      id: expect.any(String),
      category: 'rent',
      amount: 1250.5,
      label: null,
      date: '2026-12-10',
      recurrence: 'monthly',
      endDate: null,
    },
  ]);
  expect(screen.getByText('+€1,250.50')).toBeOnTheScreen();
});

test('an entry saved offline is listed as waiting', async () => {
  const { services } = await openEntries();
  await act(async () => services.connectivity.setOnline(false));
  await fillNewRent();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Rent received/ })).toHaveTextContent(
    /Waiting to sync/,
  );
});

test('an empty form names each missing field', async () => {
  await openEntries();
  await pressButton('Add income or a cost');

  await pressButton('Save');

  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
});

test.each([
  ['Ends on', '2026-03-04', 'The end cannot be before the first payment'],
  ['First payment', '1999-12-31', 'Choose a date between 2000 and 2099'],
])('"%s" refuses %s', async (label, date, expectedError) => {
  await openEntries([RENT]);
  await pressButton(/Rent received/);
  await fillFields({ [label]: date });

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { server } = await openEntries([RENT]);
  await pressButton(/Rent received/);
  await fillFields({ Amount: '980' });

  await pressButton('Save');

  expect(getEntryBodies(server, 'PATCH')).toEqual([{ amount: 980 }]);
});

test('stopping a recurrence ends it today', async () => {
  await openEntries([RENT]);
  await pressButton(/Rent received/);

  await pressButton('Stop repeating');

  expect(screen.getByText('Every month until 10 Dec 2026')).toBeOnTheScreen();
});

test('removing the recurrence clears the end date', async () => {
  const { server } = await openEntries([{ ...RENT, endDate: '2026-08-31' }]);
  await pressButton(/Rent received/);
  await pressControl('Once', 'radio');

  await pressButton('Save');

  expect(getEntryBodies(server, 'PATCH')).toEqual([{ recurrence: null, endDate: null }]);
});

test('deleting the only entry shows the empty state', async () => {
  await openEntries([RENT]);
  await pressButton(/Rent received/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  expect(screen.getByText('Everything that isn’t a bill')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await openEntries();
  await fillNewRent();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a rejected entry is corrected with its id and input', async () => {
  const { server } = await openEntries();
  server.on(`POST ${ENTRIES_PATH}`, refuse(422, 'validation_failed'));
  await fillNewRent();
  await pressButton('Save');

  await pressButton('Fix it');
  await pressButton('Save');

  const [rejectedBody, correctedBody] = getEntryBodies(server, 'POST');
  expect(correctedBody).toEqual({ ...rejectedBody, amount: 1250.5 });
});

test('a list that failed to load can be retried', async () => {
  const server = createStatementServer().on(`GET ${ENTRIES_PATH}`, refuse(500, 'internal_error'));
  await renderApp(ENTRIES_PATH, { server });
  await advanceTime();
  server.on(`GET ${ENTRIES_PATH}`, { items: [RENT], nextCursor: null });

  await pressButton('Try again');

  expect(screen.getByText('+€950.00')).toBeOnTheScreen();
});

test('a link to a deleted entry says that it is gone', async () => {
  await renderApp(`${ENTRIES_PATH}/deleted-entry`, { server: createStatementServer() });

  expect(await screen.findByText('This entry is no longer here')).toBeOnTheScreen();
});
