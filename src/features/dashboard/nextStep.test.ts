import { buildHome, buildMortgage, buildUncoveredHome } from '@test/homeFixtures';

import { findNextStep } from './nextStep';

const COMPLETE_FIELDS = {
  floor: 4,
  condition: 'good',
  mortgage: buildMortgage(),
  coverPhotoUrl: '/photo',
  purchasePriceEur: 250_000,
  energyClass: 'F',
};
const WITH_BILLS = { hasBills: true };
const WITHOUT_BILLS = { hasBills: false };

test.each([
  ['a complete home', {}, 'value'],
  ['a home without a floor', { floor: null }, 'details'],
  ['a ground-floor home', { floor: 0 }, 'value'],
  ['a house without a floor', { floor: null, propertyType: 'house' }, 'value'],
  ['an unanswered mortgage question', { mortgage: null }, 'mortgage'],
  ['a home declared free of mortgage', { mortgage: null, hasNoMortgage: true }, 'value'],
  ['a home without a cover', { coverPhotoUrl: null }, 'cover'],
  ['a home without purchase details', { purchasePriceEur: null }, 'purchase'],
  ['an inherited home', { purchasePriceEur: null, isMainResidence: false }, 'value'],
  ['a home without an energy class', { energyClass: null }, 'energy'],
])('selects the step for %s', (_description, fields, expectedId) => {
  const home = buildHome({ ...COMPLETE_FIELDS, ...fields });

  expect(findNextStep(home, WITH_BILLS).step.id).toBe(expectedId);
});

test('a home without bills is asked for its first', () => {
  expect(findNextStep(buildHome(COMPLETE_FIELDS), WITHOUT_BILLS).step.id).toBe('bill');
});

test('progress counts steps completed out of order', () => {
  expect(findNextStep(buildHome({ energyClass: 'F' }), WITHOUT_BILLS).progress).toEqual({
    stepNumber: 2,
    stepCount: 6,
  });
});

test('a home that cannot be valued is not asked to refine its estimate', () => {
  expect(findNextStep(buildUncoveredHome(), WITHOUT_BILLS)).toMatchObject({
    step: { id: 'mortgage' },
    progress: { stepNumber: 1, stepCount: 5 },
  });
});

test('a complete home without a valuation has no next step', () => {
  expect(findNextStep(buildUncoveredHome(COMPLETE_FIELDS), WITH_BILLS)).toBeNull();
});
