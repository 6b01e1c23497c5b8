import { selectFeaturedZones } from './featuredZones';

test('priced zones are ranked by their listings, then by growth', () => {
  const zones = [
    { id: 'flat', medianEurM2: 3000, growth12mPct: 0 },
    { id: 'unpriced', medianEurM2: null, growth12mPct: null },
    { id: 'rising', medianEurM2: 3000, growth12mPct: 9 },
    { id: 'listed', medianEurM2: 3000, growth12mPct: -1 },
  ];

  const featuredZones = selectFeaturedZones(zones, [{ zoneId: 'listed' }]);

  expect(featuredZones.map(({ id }) => id)).toEqual(['listed', 'rising', 'flat']);
});
