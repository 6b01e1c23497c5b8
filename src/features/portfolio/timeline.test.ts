import { buildHome, buildMortgage, buildUncoveredHome } from '@test/homeFixtures';

import { sampleTimeline } from './timeline';

function findPoint(homes, date) {
  return sampleTimeline(homes, '2027-01-10', 1).find((point) => point.date === date);
}

test('a past point has the value in force and the balance of its date', () => {
  const home = buildHome({ mortgage: buildMortgage({ startDate: '2025-01-10' }) });

  expect(findPoint([home], '2026-01-10')).toMatchObject({
    value: 284_000,
    debt: 194_544.32,
    equity: 89_455.68,
  });
});

test('a home counts from its purchase', () => {
  const homes = [buildHome(), buildHome({ purchaseDate: '2026-03-01' })];

  expect(findPoint(homes, '2026-02-10').value).toBe(284_000);
  expect(findPoint(homes, '2026-03-10').value).toBe(568_000);
});

test('without a purchase date a home counts from the start of its mortgage', () => {
  const home = buildHome({ mortgage: buildMortgage({ startDate: '2026-09-01' }) });

  expect(sampleTimeline([home], '2027-01-10', 1)[0].date).toBe('2026-09-10');
});

test('debt is unknown between the purchase and a later mortgage', () => {
  const home = buildHome({
    purchaseDate: '2020-01-01',
    mortgage: buildMortgage({ startDate: '2026-09-01' }),
  });

  expect(findPoint([home], '2026-08-10')).toMatchObject({ debt: null, equity: null });
});

test('a home without a valuation adds only its debt', () => {
  const mortgage = buildMortgage({ startDate: '2026-01-10' });
  const homes = [buildHome({ hasNoMortgage: true }), buildUncoveredHome({ mortgage })];

  expect(findPoint(homes, '2026-01-10')).toMatchObject({
    value: 284_000,
    debt: 200_000,
    equity: 284_000,
  });
});

test('dates before the value history are omitted', () => {
  const dates = sampleTimeline([buildHome()], '2027-01-10', 5).map(({ date }) => date);

  expect(dates).toEqual(['2025-07-10', '2026-01-10', '2026-07-10']);
});
