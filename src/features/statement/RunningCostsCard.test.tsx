import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildBill } from '@test/billFixtures';
import { buildEntry, createStatementServer } from '@test/entryFixtures';
import { buildHome, buildMortgage } from '@test/homeFixtures';
import {
  advanceTime,
  createDeferred,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
  renderStoreHook,
} from '@test/index';

import { RunningCostsCard } from './RunningCostsCard';
import { useLatestCosts } from './useStatement';

const LIST_BILLS = 'GET /homes/home-1/bills';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T12:00:00') });
});

async function renderCard(server, home = buildHome()) {
  await renderScreen(<RunningCostsCard home={home} />, { server });
  await advanceTime(100);
}

test('the card opens on the latest month with data', async () => {
  await renderCard(createStatementServer({ bills: [buildBill()], entries: [buildEntry()] }));

  expect(screen.getByRole('heading', { name: /March 2026/ })).toHaveTextContent(/€210\.00/);
});

test('a selected month without data shows a dash', async () => {
  await renderCard(createStatementServer({ bills: [buildBill()] }));

  fireEvent(screen.getByLabelText('Costs by month'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('heading', { name: /February 2026/ })).toHaveTextContent(/—/);
});

test('choosing a year selects its latest month with data', async () => {
  await renderCard(
    createStatementServer({ bills: [buildBill()], entries: [buildEntry({ date: '2025-06-01' })] }),
  );

  await pressButton('Year: 2026');
  await pressControl('2025', 'radio');

  expect(screen.getByRole('heading', { name: /June 2025/ })).toHaveTextContent(/€120\.00/);
});

test.each([
  [/Gas/, 'bills/gas-bill'],
  [/Boiler/, 'entries/boiler-entry'],
  [/Mortgage interest/, 'mortgage'],
  [/IMU/, 'ownership'],
])('the line %s opens %s', async (name, expectedSubpath) => {
  const server = createStatementServer({
    bills: [buildBill({ id: 'gas-bill' })],
    entries: [buildEntry({ id: 'boiler-entry', label: 'Boiler' })],
  });
  await renderCard(
    server,
    buildHome({ mortgage: buildMortgage(), isMainResidence: false, cadastralIncomeEur: 900 }),
  );

  await pressButton(name);

  expect(screen).toHavePathname(`/homes/home-1/${expectedSubpath}`);
});

test('a long month lists its remaining lines on request', async () => {
  await renderCard(createStatementServer({ bills: times(17, () => buildBill()) }));

  await pressButton('Show more');

  expect(screen.getAllByText('Gas')).toHaveLength(17);
});

test('a home without data is invited to add a cost', async () => {
  await renderCard(createStatementServer());

  expect(screen.getByText('No costs yet')).toBeOnTheScreen();
});

test('the skeleton stays until the bills have loaded', async () => {
  await renderCard(
    createStatementServer({ entries: [buildEntry()] }).on(
      LIST_BILLS,
      () => createDeferred().promise,
    ),
  );

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createStatementServer().on(LIST_BILLS, refuse(500, 'internal_error'));
  await renderCard(server);
  server.on(LIST_BILLS, { items: [buildBill()], nextCursor: null });

  await pressButton('Try again');

  expect(screen.getByText('Gas')).toBeOnTheScreen();
});

test('figures without the bills are marked as incomplete', async () => {
  await renderCard(
    createStatementServer({ entries: [buildEntry()] }).on(
      LIST_BILLS,
      refuse(500, 'internal_error'),
    ),
  );

  expect(screen.getByText(/may be incomplete/)).toBeOnTheScreen();
});

test.each([
  [210, { items: [buildBill()], nextCursor: null }],
  [null, refuse(500, 'internal_error')],
])('useLatestCosts returns %s, never a partial total', async (expectedCosts, billsResponse) => {
  const home = buildHome();
  const server = createStatementServer({ entries: [buildEntry()] }).on(LIST_BILLS, billsResponse);

  const { result } = await renderStoreHook(() => useLatestCosts(home), { server });

  expect(result.current).toEqual({ month: '2026-03', costs: expectedCosts });
});
