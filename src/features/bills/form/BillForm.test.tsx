import { screen } from '@testing-library/react-native';

import { buildBill } from '@test/billFixtures';
import { BILLS_PATH, renderBillsRoute } from '@test/billRoutes';
import { fillFields, pressButton, pressControl, refuse } from '@test/index';

const CREATE_ROUTE = `POST ${BILLS_PATH}`;
const UPDATE_ROUTE = `PATCH ${BILLS_PATH}/:id`;
const MARCH_BILL = buildBill({ id: 'march', consumption: 68, unit: 'Smc' });

test('a new bill takes its period and unit from the chosen category', async () => {
  const { server } = await renderBillsRoute('/new', [MARCH_BILL]);

  await pressControl('Gas', 'radio');
  await fillFields({ Amount: '87,45', 'Consumption (optional)': '61' });
  await pressButton('Save bill');

  expect(server.getBodies(CREATE_ROUTE)).toMatchObject([
    {
      category: 'gas',
      amount: 87.45,
      periodStart: '2026-04-01',
      periodEnd: '2026-04-30',
      consumption: 61,
      unit: 'Smc',
    },
  ]);
});

test('a chosen period survives a change of category', async () => {
  const { server } = await renderBillsRoute('/new', [MARCH_BILL]);
  await fillFields({ Amount: '180', 'Period start': '2026-01-15' });
  await pressControl('2 months', 'radio');

  await pressControl('Gas', 'radio');
  await pressButton('Save bill');

  expect(server.getBodies(CREATE_ROUTE)).toMatchObject([
    { periodStart: '2026-01-15', periodEnd: '2026-03-14' },
  ]);
});

test('a suggested period alone is not an unsaved change', async () => {
  await renderBillsRoute('/new?category=gas', [MARCH_BILL]);

  await pressButton('Back');

  expect(screen).toHavePathname(BILLS_PATH);
});

test('leaving a typed amount asks first', async () => {
  await renderBillsRoute('/new', []);
  await fillFields({ Amount: '90' });
  await pressControl('Gas', 'radio');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['2026-03-31', 'Can’t be before the start'],
  ['2062-04-30', 'At most 5 years after the start'],
])('a period from 2026-04-01 to %s is refused', async (periodEnd, expectedError) => {
  const { server } = await renderBillsRoute('/new?category=gas', [MARCH_BILL]);

  await fillFields({ Amount: '90', 'Period end': periodEnd });
  await pressButton('Save bill');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(server.getBodies(CREATE_ROUTE)).toEqual([]);
});

test('a reversed period is reported while the amount is still empty', async () => {
  await renderBillsRoute('/new?category=gas', [MARCH_BILL]);

  await fillFields({ 'Period end': '2026-01-31' });

  expect(screen.getByText('Can’t be before the start')).toBeOnTheScreen();
});

test('an earlier start clears the error of a reversed period', async () => {
  await renderBillsRoute('/march', [MARCH_BILL]);

  await fillFields({ 'Period end': '2026-01-31', 'Period start': '2026-01-01' });

  expect(screen.queryByText('Can’t be before the start')).not.toBeOnTheScreen();
});

test('a duplicate is saved only after confirmation', async () => {
  const { server } = await renderBillsRoute('/new?category=gas', [MARCH_BILL]);
  await fillFields({ Amount: '90', 'Period start': '2026-03-01', 'Period end': '2026-03-31' });

  await pressButton('Save bill');
  expect(server.getBodies(CREATE_ROUTE)).toHaveLength(0);

  await pressButton('Save anyway');
  expect(server.getBodies(CREATE_ROUTE)).toHaveLength(1);
});

test('a credit note that cancels a bill is not its duplicate', async () => {
  const { server } = await renderBillsRoute('/new?category=gas', [MARCH_BILL]);
  await fillFields({ Amount: '90', 'Period start': '2026-03-01', 'Period end': '2026-03-31' });

  await pressControl(/credit note/, 'switch');
  await pressButton('Save bill');

  expect(server.getBodies(CREATE_ROUTE)).toMatchObject([{ amount: 90, isCreditNote: true }]);
});

test.each([
  [{ Amount: '95' }, [{ amount: 95 }]],
  [{ 'Period end': '2026-04-30' }, [{ periodStart: '2026-03-01', periodEnd: '2026-04-30' }]],
  [{ 'Consumption (optional)': '' }, [{ consumption: null, unit: null }]],
  [{}, []],
])('the edit %j sends %j', async (textByLabel, expectedPatches) => {
  const { server } = await renderBillsRoute('/march', [MARCH_BILL, buildBill()]);

  await fillFields(textByLabel);
  await pressButton('Save bill');

  expect(server.getBodies(UPDATE_ROUTE)).toEqual(expectedPatches);
  expect(screen).toHavePathname(BILLS_PATH);
});

test.each([
  ['/new', CREATE_ROUTE],
  ['/march', UPDATE_ROUTE],
])('a rejected save at %s reopens with its input', async (subpath, route) => {
  const { server } = await renderBillsRoute(subpath, [MARCH_BILL]);
  server.on(route, refuse(422, 'validation_failed'));
  await fillFields({ Amount: '87,45' });
  await pressButton('Save bill');

  await pressButton(/Fix it/);

  expect(screen).toHavePathname(BILLS_PATH + subpath);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('87.45');
});

test('a confirmed deletion removes the bill', async () => {
  const { server } = await renderBillsRoute('/march', [MARCH_BILL]);

  await pressButton('Delete bill');
  await pressButton('Delete');

  expect(server.getRequests(`DELETE ${BILLS_PATH}/march`)).toHaveLength(1);
  expect(screen.getByRole('button', { name: /Gas/ })).toHaveTextContent(/—/);
});
