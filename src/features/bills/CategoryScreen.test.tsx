import { screen } from '@testing-library/react-native';

import { buildBill } from '@test/billFixtures';
import { BILLS_PATH, renderBillsRoute } from '@test/billRoutes';
import { pressControl } from '@test/index';

test('each unit has its own consumption and unit cost', async () => {
  await renderBillsRoute('/categories/gas', [
    buildBill({ consumption: 60, unit: 'Smc' }),
    buildBill({ consumption: 45, unit: 'm³' }),
  ]);

  await pressControl('m³', 'radio');

  expect(screen.getByText('45 m³')).toBeOnTheScreen();
  expect(screen.getByText('€2.00')).toBeOnTheScreen();
});

test('a credit note is listed as income', async () => {
  await renderBillsRoute('/categories/gas', [buildBill({ amount: 20, isCreditNote: true })]);

  expect(screen.getByRole('button', { name: /Credit note/ })).toHaveTextContent(/\+€20\.00/);
});

test('an unknown category opens the utilities centre', async () => {
  await renderBillsRoute('/categories/coal', []);

  expect(screen).toHavePathname(BILLS_PATH);
});
