import { screen } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { createFakeServer, fillFields, pressButton, refuse, renderScreen } from '@test/index';

import { PriceCheck } from './PriceCheckScreen';

const ROUTE = 'GET /price-check';
const RESULT = {
  resolvedAddress: { address: 'Via del Pigneto 83', precision: 'exact' },
  lat: 41.889,
  lng: 12.526,
  zone: buildHome().zone,
  estimate: { value: 296_000, low: 225_000, high: 406_000, typicalAskingPrice: 320_000 },
  noEstimateReason: null,
  verdict: null,
};
const VERDICT = {
  level: 'fair',
  askingPriceEur: 330_000,
  bands: [
    { level: 'fair', maxPriceEur: 352_000 },
    { level: 'very_high', maxPriceEur: null },
  ],
};

function renderPriceCheck(response, { address = 'pigneto 83', area = '80', ...options } = {}) {
  const server = createFakeServer().on(ROUTE, response).on('GET /addresses', { items: [] });
  return renderScreen(<PriceCheck address={address} area={area} />, { server, ...options });
}

async function submitAskingPrice() {
  const view = await renderPriceCheck({ ...RESULT, verdict: VERDICT }, { area: '' });
  await fillFields({ Area: '80', 'Asking price': '330,000' });
  await pressButton('Get the estimate');
  return view;
}

test('an address and an area open on the estimate of the resolved address', async () => {
  await renderPriceCheck(RESULT);

  expect(screen.getByText('Via del Pigneto 83')).toBeOnTheScreen();
  expect(screen.getByText('€296,000')).toBeOnTheScreen();
});

test("an asking price shows the server's verdict", async () => {
  const { server } = await submitAskingPrice();

  expect(server.getRequests(ROUTE).map(({ query }) => query)).toEqual([
    { address: 'pigneto 83', areaM2: 80, askingPriceEur: 330_000 },
  ]);
  expect(screen.getByText('A fair price')).toBeOnTheScreen();
});

test('cash to close opens at the asking price', async () => {
  await submitAskingPrice();

  await pressButton(/Cash to close/);

  expect(screen).toHavePathnameWithParams('/tools/cash-to-close?price=330000');
});

test('editing keeps the entered values', async () => {
  await submitAskingPrice();

  await pressButton('Edit details');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('330,000');
});

test('an empty address is rejected without a request', async () => {
  const { server } = await renderPriceCheck(RESULT, { address: '' });

  await pressButton('Get the estimate');

  expect(screen.getByText('Enter the home’s address.')).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('an ambiguous address returns to the form with its text', async () => {
  await renderPriceCheck(refuse(422, 'address_ambiguous'), { address: 'via rossi' });

  expect(screen.getByText(/More than one address matches/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('via rossi')).toBeOnTheScreen();
});

test('a zone without a quotation shows the reason and no value', async () => {
  await renderPriceCheck({ ...RESULT, estimate: null, noEstimateReason: 'zone_without_quotation' });

  expect(screen.getByText('No official prices for this zone')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('a failed check can be retried', async () => {
  const { server } = await renderPriceCheck(refuse(500, 'internal_server_error'));
  server.on(ROUTE, RESULT);

  await pressButton(/Try again|Retry/);

  expect(screen.getByText('€296,000')).toBeOnTheScreen();
});
