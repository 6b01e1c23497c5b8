import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, failNetwork, pressButton, renderScreen } from '@test/index';
import { TAX_RATES } from '@test/taxFixtures';

import { OwnershipScreen } from './OwnershipScreen';

function renderForm(fields = {}, taxRatesHandler = TAX_RATES) {
  const home = buildHome(fields);
  const server = createFakeServer()
    .on('GET /tax-rates', taxRatesHandler)
    .on('PATCH /homes/:id', home);
  return renderScreen(<OwnershipScreen home={home} />, { server });
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

test('shows the gain while the price is typed', async () => {
  await renderForm();

  await typeText(/Purchase price/, '250.000');

  expect(screen.getByText('+€46,000')).toBeOnTheScreen();
});

test('shows the IMU with the year of its rate while the income is typed', async () => {
  await renderForm({ isMainResidence: false });

  await typeText(/Cadastral income/, '900');

  expect(screen.getByText('€1,723.68')).toBeOnTheScreen();
  expect(screen.getByText('12 months at 1.14%, the 2025 rate')).toBeOnTheScreen();
});

test('a main residence is shown as exempt', async () => {
  await renderForm({ isMainResidence: true });

  expect(screen.getByText('Exempt')).toBeOnTheScreen();
});

test('explains a missing estimate when the rates cannot be fetched', async () => {
  await renderForm({ isMainResidence: false, cadastralIncomeEur: 900 }, failNetwork());

  expect(screen.getByText(/once the tax rates have downloaded/)).toBeOnTheScreen();
});

test.each([
  [/Purchase price/, '260000', { purchasePriceEur: 260_000 }],
  [/Purchase price/, '', { purchasePriceEur: null }],
  [/Your share/, '33,333%', { ownershipSharePct: 33.33 }],
])('saves only the changed field when %s is "%s"', async (label, text, expectedBody) => {
  const { server } = await renderForm({ purchasePriceEur: 250_000, cadastralIncomeEur: 900 });

  await typeText(label, text);
  await pressButton('Save');

  expect(server.getBodies('PATCH /homes/home-1')).toEqual([expectedBody]);
});

test('a share above 100% is refused beside its field', async () => {
  const { server } = await renderForm();

  await typeText(/Your share/, '150');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/100/);
  expect(server.getRequests('PATCH /homes/home-1')).toEqual([]);
});
