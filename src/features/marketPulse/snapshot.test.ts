import { buildPulse, buildSnapshotInputs } from '@test/marketPulseFixtures';

import { buildSnapshot } from './snapshot';

function buildTestSnapshot(overrides) {
  return buildSnapshot(buildSnapshotInputs(overrides));
}

test('shows the price, trend and matches of the user’s zone', () => {
  expect(buildTestSnapshot()).toMatchObject({
    path: '/market',
    title: 'Pigneto',
    message: '3 new matches',
    figures: { price: '€4,000/m²', trend: '▲ +2.5% in a year', barHeights: [0.75, 1] },
  });
});

test('formats the figures in Italian', () => {
  expect(buildTestSnapshot({ language: 'it' })).toMatchObject({
    message: '3 novità per te',
    figures: { price: '4.000\u00a0€/m²', trend: '▲ +2,5% in un anno' },
  });
});

test('falls back to the city', () => {
  expect(buildTestSnapshot({ pulse: buildPulse({ zone: null, newMatchCount: 0 }) })).toMatchObject({
    title: 'Roma, typical zone',
    message: 'No new matches',
    figures: { price: '€2,800/m²', trend: '▼ −1.0% in a year', trendDirection: 'down' },
  });
});

test.each([
  [null, '— in a year'],
  [0.04, '0.0% in a year'],
])('a growth of %s has no direction', (growthPct, expectedTrend) => {
  const pulse = buildPulse({ zone: { ...buildPulse().zone, growthPct } });
  expect(buildTestSnapshot({ pulse }).figures).toMatchObject({
    trend: expectedTrend,
    trendDirection: 'flat',
  });
});

test('with the lock on, the snapshot is the same for every user', () => {
  const otherPulse = buildPulse({ zone: null, newMatchCount: 0 });
  const snapshot = buildTestSnapshot({ isLockEnabled: true });
  expect(snapshot).toEqual(buildTestSnapshot({ isLockEnabled: true, pulse: otherPulse }));
  expect(snapshot.figures.price).toBe('€2,800/m²');
});

test.each([
  [{ isSignedIn: false }, 'Sign in to follow prices in your zone.'],
  [{ pulse: undefined }, 'Open Soglia to load the latest prices.'],
])('%j shows the next step and no figures', (overrides, expectedMessage) => {
  const { figures, message } = buildTestSnapshot(overrides);
  expect([figures, message]).toEqual([undefined, expectedMessage]);
});
