import { act, screen } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { advanceTime, fillFields, pressButton, renderScreen } from '@test/index';
import { buildSellerListing, createSellerServer } from '@test/sellerRoutes';

import { OwnListingScreen } from './OwnListingScreen';

async function renderListing(listingFields, homeFields = {}) {
  const server = createSellerServer(buildSellerListing(listingFields));
  const view = await renderScreen(<OwnListingScreen home={buildHome(homeFields)} />, { server });
  await advanceTime(100);
  return view;
}

test('a resumed listing shows as live', async () => {
  await renderListing({ status: 'paused' });

  await pressButton(/Resume/);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a sold listing shows its final price', async () => {
  await renderListing();

  await pressButton('Mark as sold');
  await fillFields({ 'Final price': '231.000' });
  await pressButton('Confirm the sale');

  expect(screen.getByText('€231,000')).toBeOnTheScreen();
});

test('a price change says that it needs a connection', async () => {
  const { services } = await renderListing();
  act(() => services.connectivity.setOnline(false));

  await pressButton('Change price');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a draft is deleted after a confirmation', async () => {
  const { server } = await renderListing({ status: 'draft', publishedAt: null });

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(server.getRequests('DELETE /listings/listing-1')).toHaveLength(1);
});

test('a removed listing shows the reason', async () => {
  await renderListing({ status: 'removed', removalReason: 'misleading', removalNote: null });

  expect(screen.getByText('False details or photos')).toBeOnTheScreen();
});

test('a listing under offer links to its sale and cannot be repriced', async () => {
  await renderListing({ status: 'under_offer', saleThreadId: 'thread-1' });

  expect(screen.getByText('Follow the sale')).toBeOnTheScreen();
  expect(screen.queryByText('Change price')).toBeNull();
});

test('a removed listing is not called a draft', async () => {
  await renderListing({ status: 'removed', removalReason: 'misleading', publishedAt: null });

  expect(screen.getByRole('button', { name: 'Delete listing' })).toBeOnTheScreen();
});

const SOLD_HOME_FIELDS = { soldOn: '2026-03-02', soldPriceEur: 231_000 };

test('undoing a manual sale leaves the listing paused', async () => {
  const { server } = await renderListing({ status: 'sold' }, SOLD_HOME_FIELDS);
  const pausedListing = buildSellerListing({ status: 'paused' });
  server
    .on('DELETE /homes/:id/sale', buildHome())
    .on('GET /me/listings', { items: [pausedListing], nextCursor: null });

  await pressButton('Not sold after all');
  await pressButton('Undo the sale');
  await advanceTime(100);

  expect(server.getRequests('DELETE /homes/:id/sale')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /Resume/ })).toBeOnTheScreen();
});

test('a sale by deed cannot be undone', async () => {
  await renderListing({ status: 'sold' }, { ...SOLD_HOME_FIELDS, isSoldByDeed: true });

  expect(screen.queryByRole('button', { name: 'Not sold after all' })).toBeNull();
});
