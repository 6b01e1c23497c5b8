import { buildHome } from '@test/homeFixtures';

import { applyHomeChanges, buildQueuedHome } from './home';

test('a queued home has no zone or valuation', () => {
  const input = { id: 'home-1', address: 'Via del Pigneto 83', areaM2: 80, lat: 41.9, lng: 12.5 };

  expect(buildQueuedHome(input, '2027-01-08T10:00:00Z')).toMatchObject({
    ...input,
    zone: null,
    valuation: null,
  });
});

test('a queued change of coordinates clears the zone and the valuation', () => {
  const changedHome = applyHomeChanges(buildHome(), { lat: 41.9057, lng: 12.4823 });

  expect(changedHome).toMatchObject({ zone: null, valuation: null, valueHistory: [] });
});

test('a queued change of features keeps the last valuation', () => {
  const home = buildHome();

  expect(applyHomeChanges(home, { rooms: 3 })).toEqual({ ...home, rooms: 3 });
});
