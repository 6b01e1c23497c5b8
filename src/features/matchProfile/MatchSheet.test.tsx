import { screen } from '@testing-library/react-native';

import { createFakeServer, renderScreen } from '@test/index';
import { buildListingCard } from '@test/listingFixtures';

import { MatchSheet } from './MatchSheet';

test('each unmet criterion says what falls short', async () => {
  const profile = { budgetMax: 300_000, needs: ['lift', 'terrace'] };
  const criteria = [
    { name: 'budget', points: 60, maxPoints: 80, isMet: false },
    { name: 'needs', points: 10, maxPoints: 20, isMet: false },
  ];
  const match = { score: 70, criteria, metNeeds: ['lift'], unmetNeeds: ['terrace'] };
  const server = createFakeServer()
    .on('GET /match-profile', { profile })
    .on('GET /listings/:id/match', { match });
  const listing = buildListingCard({ priceEur: 315_000, matchScore: 70 });

  await renderScreen(<MatchSheet visible listing={listing} onClose={jest.fn()} />, { server });

  expect(screen.getByText('€15,000 over your €300,000')).toBeOnTheScreen();
  expect(screen.getByText(/Missing or not stated: terrace/)).toBeOnTheScreen();
});
