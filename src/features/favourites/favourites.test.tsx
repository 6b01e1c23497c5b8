import { act, screen } from '@testing-library/react-native';

import { advanceTime, createFakeServer, fillFields, pressButton, renderScreen } from '@test/index';
import { buildListingCard } from '@test/listingFixtures';

import { FavouriteButton } from './FavouriteButton';
import { FavouriteNote } from './FavouriteNote';
import { FavouritesScreen } from './FavouritesScreen';

const LISTING = buildListingCard();

function buildFavourite(fields = {}) {
  return { id: LISTING.id, note: null, listing: LISTING, ...fields };
}

function createServer(...items) {
  return createFakeServer()
    .on('GET /favourites', { items, nextCursor: null })
    .on('POST /favourites', buildFavourite())
    .on('PATCH /favourites/:id', ({ body }) => buildFavourite(body))
    .on('DELETE /favourites/:id', null);
}

test('a favourite added offline is listed at once, and later only its id is sent', async () => {
  const { server, services } = await renderScreen(
    <>
      <FavouriteButton listing={LISTING} />
      <FavouritesScreen />
    </>,
    { server: createServer(), isOnline: false },
  );

  await pressButton('Add to favourites');
  expect(screen.getByText('€236,000')).toBeOnTheScreen();

  await act(async () => services.connectivity.setOnline(true));
  await advanceTime(1000);
  expect(server.getBodies('POST /favourites')).toEqual([{ id: LISTING.id }]);
});

test('a removal can be undone', async () => {
  await renderScreen(<FavouritesScreen />, { server: createServer(buildFavourite()) });

  await pressButton('Remove from favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('€236,000')).toBeOnTheScreen();
});

test('removing a favourite with a note needs a confirmation', async () => {
  const server = createServer(buildFavourite({ note: 'Ask about the roof' }));
  await renderScreen(<FavouriteButton listing={LISTING} />, { server });

  await pressButton('Remove from favourites');
  expect(server.getRequests('DELETE /favourites/listing-1')).toHaveLength(0);

  await pressButton('Remove with its note');
  expect(server.getRequests('DELETE /favourites/listing-1')).toHaveLength(1);
});

test('a saved note reopens with its text', async () => {
  await renderScreen(<FavouriteNote listing={LISTING} />, { server: createServer() });
  await pressButton('Add a private note');
  await fillFields({ Note: 'Ask about the roof' });
  await pressButton('Save note');

  await pressButton(/Ask about the roof/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask about the roof');
});

test('closing an unsaved note needs a confirmation', async () => {
  await renderScreen(<FavouriteNote listing={LISTING} />, { server: createServer() });
  await pressButton('Add a private note');
  await fillFields({ Note: 'Ask about the roof' });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('sold and withdrawn favourites say so', async () => {
  const server = createServer(
    buildFavourite({ listing: buildListingCard({ status: 'sold' }) }),
    buildFavourite({
      id: 'other',
      listing: { id: 'other', status: 'withdrawn', zoneName: 'Monti', areaM2: 60 },
    }),
  );
  await renderScreen(<FavouritesScreen />, { server });

  expect(screen.getByText('Sold')).toBeOnTheScreen();
  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
});
