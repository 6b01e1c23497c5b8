import { screen } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { pressButton, renderScreen } from '@test/index';
import { createQuoteServer } from '@test/quoteFixtures';

import { Catalogue } from './Catalogue';
import { ComingSoon } from './ComingSoonScreen';
import { UPCOMING_SERVICES } from './upcomingServices';

const NOTARY = UPCOMING_SERVICES.find(({ id }) => id === 'notary');

function renderWithHomes(element, homes) {
  return renderScreen(element, { server: createQuoteServer({ homes }) });
}

test.each([
  [/Check any home/, '/tools/price-check'],
  [/What can I afford/, '/tools/affordability'],
  [/Mortgage simulator/, '/tools/mortgage'],
  [/Cash to close/, '/tools/cash-to-close'],
  [/Neighbourhood report/, '/tools/neighbourhood'],
  [/What will I keep/, '/tools/proceeds'],
  [/Cleaning/, '/tools/coming-soon'],
])('%s opens without a home', async (name, expectedPathname) => {
  await renderWithHomes(<Catalogue />, []);

  await pressButton(name);

  expect(screen).toHavePathname(expectedPathname);
});

test("a home's catalogue prefills the neighbourhood report", async () => {
  await renderWithHomes(<Catalogue homeId="home-1" />, [buildHome()]);

  await pressButton(/Neighbourhood report/);

  expect(screen).toHavePathnameWithParams('/tools/neighbourhood?homeId=home-1');
});

test("an upcoming service shows the home's values", async () => {
  await renderWithHomes(<ComingSoon service={NOTARY} />, [buildHome({ cadastralIncomeEur: 900 })]);

  expect(screen.getByText('€900.00')).toBeOnTheScreen();
});

test('a missing value opens the form that holds it', async () => {
  await renderWithHomes(<ComingSoon service={NOTARY} />, [buildHome({ purchaseDate: null })]);

  await pressButton(/Purchase date/);

  expect(screen).toHavePathname('/homes/home-1/ownership');
});

test('an upcoming service shows no value of a sold home', async () => {
  await renderWithHomes(<ComingSoon service={NOTARY} />, [buildHome({ soldOn: '2026-03-01' })]);

  expect(screen.getAllByText('—')).toHaveLength(NOTARY.fieldNames.length);
});
