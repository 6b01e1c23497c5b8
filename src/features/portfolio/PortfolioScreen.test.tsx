import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildMortgage, buildUncoveredHome, buildValuation } from '@test/homeFixtures';
import { advanceTime, createFakeServer, refuse, renderScreen } from '@test/index';

import { PortfolioScreen } from './PortfolioScreen';

function renderPortfolio(...homes) {
  const server = createFakeServer().on('GET /homes', { items: homes, nextCursor: null });
  return renderScreen(<PortfolioScreen />, { server });
}

test('lists the shares of the total value, largest first', async () => {
  await renderPortfolio(
    buildHome({ valuation: buildValuation({ value: 100_000 }) }),
    buildHome({ id: 'home-2', valuation: buildValuation({ value: 300_000 }) }),
  );

  expect(screen.getAllByText(/^\d+%$/).map(({ props }) => props.children)).toEqual(['75%', '25%']);
});

test('a mortgage adds the debt to the chart', async () => {
  await renderPortfolio(buildHome({ mortgage: buildMortgage() }));

  expect(screen.getByText('Debt', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('notes that the equity omits a home without a valuation', async () => {
  await renderPortfolio(
    buildHome({ hasNoMortgage: true }),
    buildUncoveredHome({ mortgage: buildMortgage() }),
  );

  expect(screen.getByText('1 of 2 homes')).toBeOnTheScreen();
});

test('a row opens the finances of its home', async () => {
  const view = await renderPortfolio(buildHome());

  fireEvent.press(screen.getByText('Via del Pigneto 83'));
  await advanceTime(100);

  expect(view.getPathnameWithParams()).toBe('/homes/home-1?section=finances');
});

test('an empty portfolio offers to add a home', async () => {
  await renderPortfolio();

  expect(screen.getByRole('button', { name: 'Add your first home' })).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const server = createFakeServer().on('GET /homes', refuse(500, 'internal_server_error'));
  await renderScreen(<PortfolioScreen />, { server });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
