import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome, buildMortgage } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  fillFields,
  pressControl,
  renderScreen,
} from '@test/index';
import { buildListingDetail } from '@test/listingFixtures';

import { SimulatorScreen } from './SimulatorScreen';

const HOME = buildHome({
  mortgage: buildMortgage({
    principal: 200_000,
    annualRatePct: 3,
    termMonths: 300,
    startDate: '2017-01-08',
  }),
});

async function openSimulator(params = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  const server = createFakeServer()
    .on('GET /homes', { items: [HOME], nextCursor: null })
    .on('GET /listings/listing-1', buildListingDetail({ priceEur: 250_000 }))
    .on('GET /listings/listing-2', () => failNetwork());
  await renderScreen(<SimulatorScreen />, { server });
  act(() => router.setParams(params));
  await advanceTime(100);
}

function getResultCard() {
  return within(screen.getByTestId('result-card'));
}

test('recomputes on each edit and shows dashes for incomplete input', async () => {
  await openSimulator();

  await fillFields({
    'Loan amount': '200.000',
    'Rate (TAN)': '6',
    'Term in years': '20',
    'Upfront costs': '4000',
  });
  expect(getResultCard().getByText('€1,432.86')).toBeOnTheScreen();
  expect(getResultCard().getByText('6.43%')).toBeOnTheScreen();

  await fillFields({ 'Rate (TAN)': '' });
  expect(getResultCard().getAllByText('—')).toHaveLength(3);
});

test('caps the displayed TAEG when upfront costs are near the loan', async () => {
  await openSimulator();

  await fillFields({ 'Loan amount': '200.000', 'Upfront costs': '199.999' });

  expect(getResultCard().getByText('Over 100%')).toBeOnTheScreen();
});

test('rejects upfront costs that consume the loan', async () => {
  await openSimulator();
  await fillFields({ 'Loan amount': '4000', 'Upfront costs': '4000' });

  fireEvent(screen.getByLabelText('Upfront costs'), 'blur');
  await advanceTime();

  expect(screen.getByText('Must be less than the loan')).toBeOnTheScreen();
});

test.each([{ listingId: 'listing-1' }, { price: '250000' }])(
  '%o prefills 80%% of the price',
  async (params) => {
    await openSimulator(params);

    expect(getResultCard().getByText('€948.42')).toBeOnTheScreen();
  },
);

test.each([{ listingId: 'listing-2' }, { homeId: 'deleted' }])(
  'an unavailable %o leaves an empty form',
  async (params) => {
    await openSimulator(params);

    expect(screen.getByText(/We couldn’t load this home/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('');
  },
);

test('a home with a mortgage opens its refinancing', async () => {
  await openSimulator({ homeId: HOME.id });

  await fillFields({ 'New rate': '2', 'Switching costs': '500' });

  expect(screen.getByLabelText('Mortgage left')).toHaveDisplayValue('137,336.79');
  expect(getResultCard().getByText('Costs recovered in 8 months')).toBeOnTheScreen();
});

test("fills in one of the user's mortgages and keeps the new rate", async () => {
  await openSimulator();
  await pressControl('Refinance', 'radio');
  await fillFields({ 'New rate': '4' });

  await pressControl(HOME.address, 'radio');

  expect(getResultCard().getByText('You would lose')).toBeOnTheScreen();
});

test('a change of mode keeps the input', async () => {
  await openSimulator();
  await fillFields({ 'Loan amount': '200000' });

  await pressControl('Refinance', 'radio');
  await pressControl('New mortgage', 'radio');

  expect(getResultCard().getByText('€948.42')).toBeOnTheScreen();
});

test('validates the upfront costs again when the loan changes', async () => {
  await openSimulator();
  await fillFields({ 'Upfront costs': '4000', 'Loan amount': '2000' });
  expect(screen.getByText('Must be less than the loan')).toBeOnTheScreen();

  await fillFields({ 'Loan amount': '200000' });

  expect(screen.queryByText('Must be less than the loan')).toBeNull();
});
