import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { renderScreen } from '@test/index';
import { buildListingCard } from '@test/listingFixtures';
import { pressButton } from '@test/press';

import { ListingCard } from './ListingCard';

test('a card states the bargain, price and facts', async () => {
  await renderScreen(<ListingCard listing={buildListingCard()} />);

  expect(screen.getByRole('button')).toHaveTextContent(
    /Bargain · 15% below zone.*€236,000.*3 rooms with balcony.*2nd floor, lift/,
  );
});

test('a pressed card opens its listing', async () => {
  await renderScreen(<ListingCard listing={buildListingCard()} />);

  await pressButton(/€236,000/);

  expect(routerScreen).toHavePathname('/listings/listing-1');
});

test('a sold listing is not advertised as a bargain', async () => {
  await renderScreen(<ListingCard listing={buildListingCard({ status: 'sold' })} />);

  expect(screen.getByText('Sold')).toBeOnTheScreen();
  expect(screen.queryByText(/Bargain/)).toBeNull();
});
