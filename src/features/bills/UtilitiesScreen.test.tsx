import { screen } from '@testing-library/react-native';

import { buildBill } from '@test/billFixtures';
import { BILLS_PATH, renderBillsRoute } from '@test/billRoutes';
import { createDeferred, failNetwork, pressButton } from '@test/index';

test('a category shows its cost, or a dash without bills', async () => {
  await renderBillsRoute('', [buildBill()]);

  expect(screen.getByRole('button', { name: /Gas/ })).toHaveTextContent(/€90\.00/);
  expect(screen.getByRole('button', { name: /Water/ })).toHaveTextContent(/—/);
});

test('an empty category opens the form with that category selected', async () => {
  await renderBillsRoute('', []);

  await pressButton(/Water/);

  expect(screen).toHavePathname(`${BILLS_PATH}/new`);
  expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
});

test('older bills are reached twelve months at a time', async () => {
  const olderBill = buildBill({ amount: 70, periodStart: '2025-03-01', periodEnd: '2025-03-31' });
  await renderBillsRoute('', [olderBill, buildBill()]);

  await pressButton('Previous 12 months');

  expect(screen.getByText('Apr 2024 – Mar 2025')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Gas/ })).toHaveTextContent(/€70\.00/);
});

test('a skeleton shows while the bills load', async () => {
  await renderBillsRoute('', [], createDeferred().promise);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderBillsRoute('', [], failNetwork());
  server.on(`GET ${BILLS_PATH}`, { items: [buildBill()], nextCursor: null });

  await pressButton('Try again');

  expect(screen.getByText('Up to 31 Mar 2026')).toBeOnTheScreen();
});
