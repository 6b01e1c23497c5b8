import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeAppState } from '@test/appState';
import { buildHome, buildMortgage } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  fillFields,
  pressButton,
  pressControl,
  refuse,
  renderApp,
} from '@test/index';

const PREPAYMENT = { id: 'event-1', date: '2027-01-08', amount: 20_000, keeps: 'term' };

/** Writes stay in the queue, so the screens show the edits as they do without a connection. */
async function openMortgage(mortgage) {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  const server = createFakeServer()
    .on('GET /homes', { items: [buildHome({ mortgage })], nextCursor: null })
    .on('(PUT|PATCH|DELETE) /homes/.*', () => failNetwork());
  await renderApp('/', { server });
  act(() => router.push('/homes/home-1/mortgage'));
  await advanceTime();
  return server;
}

describe('the form', () => {
  const PAYMENT_FIELDS = { 'Amount borrowed': '200.000', 'Interest rate (TAN)': '3', Term: '25' };

  test('shows the payment before a date is chosen', async () => {
    await openMortgage(null);

    await fillFields(PAYMENT_FIELDS);

    expect(screen.getByText('€948.42')).toBeOnTheScreen();
  });

  test('queues the terms and shows the mortgage at once', async () => {
    const server = await openMortgage(null);
    await fillFields({ ...PAYMENT_FIELDS, 'Start date': '2022-01-08' });

    await pressButton('Save mortgage');

    expect(server.getRequests('PUT /homes/home-1/mortgage')[0].body).toEqual({
      principal: 200_000,
      annualRatePct: 3,
      termMonths: 300,
      startDate: '2022-01-08',
    });
    expect(screen.getByText('€171,010.95')).toBeOnTheScreen();
  });

  test('keeps typed text when a mortgage arrives from another device', async () => {
    const server = await openMortgage(null);
    await fillFields({ 'Amount borrowed': '150000' });

    server.on('GET /homes', {
      items: [buildHome({ mortgage: buildMortgage() })],
      nextCursor: null,
    });
    await changeAppState('background');
    await changeAppState('active');
    await advanceTime();

    expect(screen.getByText(/added to this home on another device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount borrowed')).toHaveDisplayValue('150000');
  });

  test('refuses a number of months typed as years', async () => {
    await openMortgage(null);
    await fillFields({ ...PAYMENT_FIELDS, Term: '300' });

    await pressButton('Save mortgage');

    expect(screen.getByText('50 years at most')).toBeOnTheScreen();
  });

  test('keeps the events when the terms change', async () => {
    await openMortgage(buildMortgage({ prepayments: [PREPAYMENT] }));
    await pressButton('Edit');
    await fillFields({ 'Interest rate (TAN)': '0' });

    await pressButton('Save mortgage');

    expect(screen.getByText('€140,000.00')).toBeOnTheScreen();
  });
});

test('the balance chart marks today', async () => {
  await openMortgage(buildMortgage());

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

describe('an event sheet', () => {
  test('previews the effect of a prepayment', async () => {
    await openMortgage(buildMortgage());
    await pressButton('Add a prepayment');

    await fillFields({ Amount: '20000' });
    expect(screen.getByText('€6,621')).toBeOnTheScreen();

    await pressControl('Shorter term', 'radio');
    expect(screen.getByLabelText('Last payment: from Jan 2047 to Jan 2044')).toBeOnTheScreen();
  });

  test('sends only its own event', async () => {
    const server = await openMortgage(buildMortgage({ prepayments: [PREPAYMENT] }));
    await pressButton('Add a rate change');
    await fillFields({ 'New rate (TAN)': '4,125' });

    await pressButton('Save');

    const { rateChanges, ...otherFields } = server.getRequests('PATCH /homes/:id')[0].body;
    expect(Object.values(rateChanges)).toEqual([{ date: '2027-01-10', annualRatePct: 4.125 }]);
    expect(otherFields).toEqual({});
  });

  test.each([
    [{ Amount: '180000' }, 'Only €171,010.95 is left on that date'],
    [{ Amount: '100', 'Paid on': '2021-12-31' }, 'The mortgage starts after this date'],
    [{ Amount: '100', 'Paid on': '2047-01-08' }, 'The mortgage is paid off by this date'],
  ])('refuses the prepayment %j', async (fields, message) => {
    await openMortgage(buildMortgage());
    await pressButton('Add a prepayment');
    await fillFields(fields);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await openMortgage(buildMortgage());
    await pressButton('Add a prepayment');
    await fillFields({ Amount: '5' });

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes an event, which Undo restores', async () => {
    await openMortgage(buildMortgage({ prepayments: [PREPAYMENT] }));
    await pressButton(/8 Jan 2027/);

    await pressButton('Delete');
    expect(screen.getByText('€171,010.95')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('€151,010.95')).toBeOnTheScreen();
  });

  test('reopens an edit of an event that another phone deleted', async () => {
    const server = await openMortgage(buildMortgage({ prepayments: [PREPAYMENT] }));
    server.on('PATCH /homes/:id', refuse(409, 'gone'));
    await pressButton(/8 Jan 2027/);
    await fillFields({ Amount: '25000' });
    await pressButton('Save');

    await pressButton('Fix it');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25,000');
  });
});

test('the schedule opens on the current year, which a press collapses', async () => {
  await openMortgage(buildMortgage({ startDate: '2027-01-01' }));
  await pressButton(/Repayment schedule/);
  expect(screen.getByText('€199,551.58')).toBeOnTheScreen();

  await pressButton(/2027/);

  expect(screen.queryByText('€199,551.58')).toBeNull();
});

test('deleting the mortgage needs a confirmation', async () => {
  const server = await openMortgage(buildMortgage());
  await pressButton('Delete mortgage');
  expect(server.getRequests('DELETE /homes/home-1/mortgage')).toHaveLength(0);

  await pressButton('Delete');

  expect(server.getRequests('DELETE /homes/home-1/mortgage')).toHaveLength(1);
});
