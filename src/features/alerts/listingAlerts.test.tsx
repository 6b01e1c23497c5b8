import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createFakeServer, pressButton, renderScreen } from '@test/index';
import { buildListingCard } from '@test/listingFixtures';

import { AlertsScreen } from './AlertsScreen';

function buildAlert(fields = {}, payloadFields = {}) {
  return {
    id: 'alert-1',
    kind: 'search',
    read: true,
    createdAt: '2026-03-16T12:00:00Z',
    listing: buildListingCard(),
    bargainRank: null,
    payload: { priceEur: 236_000, previousPriceEur: null, ...payloadFields },
    ...fields,
  };
}

function renderAlerts(...items) {
  const server = createFakeServer().on('GET /alerts', { items, nextCursor: null, unreadCount: 0 });
  return renderScreen(<AlertsScreen />, { server });
}

test('a search alert names its search and opens the listing', async () => {
  await renderAlerts(buildAlert({}, { searchName: 'First home' }));

  await pressButton(/Saved search · First home/);

  expect(routerScreen).toHavePathname('/listings/listing-1');
});

test('a price cut shows both prices', async () => {
  await renderAlerts(buildAlert({ kind: 'favourite' }, { previousPriceEur: 245_000 }));

  expect(screen.getByRole('button', { name: /Price cut by €9,000/ })).toHaveTextContent(
    /€236,000.*was €245,000/,
  );
});

test('the bargains of a day are listed by rank', async () => {
  await renderAlerts(
    buildAlert({ id: 'newer', kind: 'bargain', bargainRank: 2 }),
    buildAlert({ id: 'older', kind: 'bargain', bargainRank: 1 }),
  );

  expect(screen.getAllByText(/for value among/)[0]).toHaveTextContent(/No. 1/);
});

test('an alert of a withdrawn listing says so and does not open', async () => {
  await renderAlerts(
    buildAlert({ listing: { status: 'withdrawn', zoneName: 'Pigneto', areaM2: 75 } }),
  );

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New home/ })).toBeNull();
});
