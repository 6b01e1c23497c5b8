import { screen, within } from '@testing-library/react-native';

import { fillFields } from '@test/fillFields';
import { createFakeServer, failNetwork, pressButton, renderScreen } from '@test/index';
import { pressControl } from '@test/press';
import { TAX_RATES } from '@test/taxFixtures';

import { ClosingCostsScreen } from './ClosingCostsScreen';

async function renderCalculator(taxRatesHandler = TAX_RATES) {
  const server = createFakeServer()
    .on('GET /homes', { items: [], nextCursor: null })
    .on('GET /tax-rates', taxRatesHandler);
  await renderScreen(<ClosingCostsScreen />, { server });
  return server;
}

async function renderPurchase() {
  await renderCalculator();
  await fillFields({ Price: '300000', Mortgage: '240000' });
}

function getResult(text) {
  return within(screen.getByTestId('result-card')).getByText(text);
}

test('an unknown cadastral income gives a range', async () => {
  await renderPurchase();

  expect(getResult('You’ll need at most')).toBeOnTheScreen();
  expect(getResult('€71,200')).toBeOnTheScreen();
  expect(getResult(/From €66,200/)).toBeOnTheScreen();
});

test('a second home pays 9% of its cadastral value', async () => {
  await renderPurchase();

  await fillFields({ 'Cadastral income': '900' });
  await pressControl('Second home', 'radio');

  expect(screen.getByText('9% of the cadastral value, €113,400')).toBeOnTheScreen();
});

test('a price lowered under the loan is an error and has no result', async () => {
  await renderPurchase();

  await fillFields({ Price: '200000' });

  expect(screen.getByText('The mortgage can’t exceed the price.')).toBeOnTheScreen();
  expect(getResult('—')).toBeOnTheScreen();
});

test('the form opens when a retry fetches the tax rates', async () => {
  const server = await renderCalculator(failNetwork());
  server.on('GET /tax-rates', TAX_RATES);

  await pressButton('Try again');

  expect(getResult('—')).toBeOnTheScreen();
});
