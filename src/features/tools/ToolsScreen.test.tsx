import { screen } from '@testing-library/react-native';

import { buildHome, buildUncoveredHome } from '@test/homeFixtures';
import { pressButton, renderApp } from '@test/index';
import { createQuoteServer } from '@test/quoteFixtures';

const TWO_HOMES = [buildHome(), buildUncoveredHome()];

function openCatalogue(homes, url = '/tools') {
  return renderApp(url, { server: createQuoteServer({ homes }) });
}

test('a paid tool shows its cost', async () => {
  await openCatalogue([]);

  expect(screen.getByRole('button', { name: /Scan a bill/ })).toHaveTextContent(/2 coins/);
});

test('with one home, a tool opens at once', async () => {
  await openCatalogue([buildHome()]);

  await pressButton(/Renovation quote/);

  expect(screen).toHavePathname('/homes/home-1/renovation');
});

test('with several homes, a tool opens for the chosen one', async () => {
  await openCatalogue(TWO_HOMES);
  await pressButton(/Renovation quote/);

  await pressButton(/Via Toledo 12/);

  expect(screen).toHavePathname('/homes/home-2/renovation');
});

test('with no home, a tool offers to add one', async () => {
  await openCatalogue([]);
  await pressButton(/Renovation quote/);

  await pressButton(/Add your first home/);

  expect(screen).toHavePathname('/homes/new');
});

test('the Services section opens a tool for its own home', async () => {
  await openCatalogue(TWO_HOMES, '/homes/home-2?section=services');

  await pressButton(/Income statement/);

  expect(screen).toHavePathname('/homes/home-2/statement');
});

test('a sold home is not offered for prefill', async () => {
  await openCatalogue([buildHome({ soldOn: '2026-03-01' }), buildUncoveredHome()]);

  await pressButton(/Renovation quote/);

  expect(screen).toHavePathname('/homes/home-2/renovation');
});
