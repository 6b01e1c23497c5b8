import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome, buildValuation } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  fillFields,
  pressButton,
  renderScreen,
} from '@test/index';
import { buildListingDetail } from '@test/listingFixtures';
import { TAX_RATES } from '@test/taxFixtures';

import { AffordabilityScreen } from './AffordabilityScreen';

const FIELDS = { 'Net income': '4000', 'Savings for the purchase': '71.200' };

function createServer(homes = []) {
  return createFakeServer()
    .on('GET /tax-rates', TAX_RATES)
    .on('GET /homes', { items: homes, nextCursor: null });
}

async function openCalculator(server = createServer(), params = {}) {
  const view = await renderScreen(<AffordabilityScreen />, { server });
  act(() => router.setParams(params));
  await advanceTime(100);
  return view;
}

function getResultCard() {
  return within(screen.getByTestId('result-card'));
}

test('shows no budget until income and savings are entered', async () => {
  await openCalculator();

  await fillFields({ 'Net income': '4000' });

  expect(getResultCard().getAllByText('—')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'See homes in budget' })).toBeDisabled();
});

test('summarises the assumptions while their fields are collapsed', async () => {
  await openCalculator();

  expect(screen.getByRole('button', { name: /Our assumptions/ })).toHaveTextContent(
    /3% over 25 years\s+Payment cap 33% · loan cap 80%/,
  );
});

test('names the limit, which follows the assumptions', async () => {
  await openCalculator();
  await fillFields(FIELDS);
  expect(getResultCard().getByText('Your limit is the down payment')).toBeOnTheScreen();

  await pressButton(/Our assumptions/);
  await fillFields({ 'Payment cap': '20' });

  expect(getResultCard().getByText('Your limit is your income')).toBeOnTheScreen();
});

test('opens the market at the budget', async () => {
  const view = await openCalculator();
  await fillFields(FIELDS);

  await pressButton('See homes up to €300,000');

  expect(view.getPathname()).toBe('/market');
  expect(view.getSearchParams().filters).toBe('{"maxPriceEur":300000}');
});

test('compares the budget with the asking price of a listing', async () => {
  const server = createServer().on(
    'GET /listings/listing-1',
    buildListingDetail({ priceEur: 320_000 }),
  );
  await openCalculator(server, { listingId: 'listing-1' });

  await fillFields(FIELDS);

  expect(screen.getByText('At €320,000, this home is €20,000 over your budget.')).toBeOnTheScreen();
});

test("prefills the savings with the user's share of a home's equity", async () => {
  const home = buildHome({ valuation: buildValuation({ value: 300_000 }), ownershipSharePct: 50 });

  await openCalculator(createServer([home]), { homeId: home.id });

  expect(screen.getByLabelText('Savings for the purchase')).toHaveDisplayValue('150,000');
});

test('opens once missing tax rates are retried', async () => {
  const server = createServer().on('GET /tax-rates', () => failNetwork());
  await openCalculator(server);
  server.on('GET /tax-rates', TAX_RATES);

  await pressButton('Try again');
  await fillFields(FIELDS);

  expect(getResultCard().getByText('€300,000')).toBeOnTheScreen();
});
