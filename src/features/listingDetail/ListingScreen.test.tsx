import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { ListingCard } from '@/features/listings';
import { createFakeServer, refuse, renderScreen, TEST_USER } from '@test/index';
import { buildListingCard, buildListingDetail } from '@test/listingFixtures';
import { pressButton, pressControl } from '@test/press';
import { TAX_RATES } from '@test/taxFixtures';

import { ListingScreen } from './ListingScreen';

const ROUTE = 'GET /listings/listing-1';

function createServer(response) {
  return createFakeServer()
    .on('GET /favourites', { items: [], nextCursor: null })
    .on('GET /cities', { items: [] })
    .on('GET /tax-rates', TAX_RATES)
    .on(ROUTE, response);
}

function renderListing(response = buildListingDetail()) {
  return renderScreen(<ListingScreen listingId="listing-1" />, { server: createServer(response) });
}

function CardThenScreen() {
  const [isOpened, setIsOpened] = useState(false);
  jest.spyOn(router, 'navigate').mockImplementation(() => setIsOpened(true));
  if (isOpened) return <ListingScreen listingId="listing-1" />;
  return <ListingCard listing={buildListingCard()} />;
}

afterEach(() => jest.restoreAllMocks());

test('a bargain shows its likely reason', async () => {
  await renderListing(buildListingDetail({ bargainReason: 'needs_renovation' }));

  expect(screen.getByText('15% below zone')).toBeOnTheScreen();
  expect(screen.getByText(/Likely reason: it needs renovating/)).toBeOnTheScreen();
});

test('the monthly payment follows the assumptions that the user sets', async () => {
  await renderListing();

  await pressButton(/Adjust/);
  await pressControl('30', 'radio');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: /€796/ })).toBeOnTheScreen();
  expect(screen.getByText(/20% down, 30 years, 3% fixed/)).toBeOnTheScreen();
});

test.each([
  ['€895', '/tools/mortgage'],
  ['€57,000', '/tools/cash-to-close'],
])('the tile of %s opens %s for the listing', async (name, pathname) => {
  const pushRoute = jest.spyOn(router, 'push').mockImplementation(() => {});
  await renderListing();

  await pressButton(name);

  expect(pushRoute).toHaveBeenCalledWith({ pathname, params: { listingId: 'listing-1' } });
});

test('sharing passes the listing’s route and summary', async () => {
  const { services } = await renderListing();

  await pressButton('Share this listing');

  expect(services.links.shareRoute).toHaveBeenCalledWith(
    '/listings/listing-1',
    expect.stringContaining('€236,000'),
  );
});

test('booking a visit keeps its intent through the passport gate', async () => {
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
  await renderListing();

  await pressButton('Book a visit');

  expect(navigate).toHaveBeenCalledWith('/passport?listingId=listing-1&intent=visit');
});

test('a pressed photo opens full screen', async () => {
  await renderListing();

  await pressButton('Photo 1 of 2');

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});

test('the data of the pressed card stays when the details fail to load', async () => {
  await renderScreen(<CardThenScreen />, { server: createServer(refuse(500, 'internal_error')) });

  await pressButton(/3 rooms with balcony/);

  expect(screen.getByText('We couldn’t load all the details')).toBeOnTheScreen();
  expect(screen.getByText('€236,000')).toBeOnTheScreen();
});

test('a sold listing has its date and no monthly payment', async () => {
  await renderListing(buildListingDetail({ status: 'sold', soldAt: '2026-04-02T10:00:00Z' }));

  expect(screen.getByText(/since 2 Apr 2026/)).toBeOnTheScreen();
  expect(screen.queryByText('Monthly payment')).toBeNull();
});

test('the seller can manage their own listing', async () => {
  await renderListing(buildListingDetail({ isOwn: true }));

  expect(screen.getByRole('button', { name: 'Manage listing' })).toBeOnTheScreen();
});

test.each([
  ['none', '/passport'],
  ['pending', '/passport'],
  ['verified', '/chats/new'],
])('with passport status %s, Chat opens %s', async (passportStatus, expectedPath) => {
  const server = createServer(buildListingDetail()).on('GET /me', { ...TEST_USER, passportStatus });
  const view = await renderScreen(<ListingScreen listingId="listing-1" />, { server });

  await pressButton('Chat');

  expect(view.getPathnameWithParams()).toBe(`${expectedPath}?listingId=listing-1`);
});

test('a withdrawn listing is reported as no longer available', async () => {
  await renderListing(refuse(404, 'not_found'));

  expect(screen.getByText('This listing is no longer available')).toBeOnTheScreen();
});
