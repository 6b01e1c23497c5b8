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
const ALL_RECORDS = { hasBills: true, hasSaleDocuments: true };
const NO_RECORDS = { hasBills: false, hasSaleDocuments: false };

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

  expect(findNextStep(home, ALL_RECORDS).step.id).toBe(expectedId);
});

test('a home without bills is asked for its first', () => {
  expect(findNextStep(buildHome(COMPLETE_FIELDS), NO_RECORDS).step.id).toBe('bill');
});

test('a home that lacks a sale document is asked for it', () => {
  const records = { ...ALL_RECORDS, hasSaleDocuments: false };

  expect(findNextStep(buildHome(COMPLETE_FIELDS), records).step.id).toBe('documents');
});

test('progress counts steps completed out of order', () => {
  expect(findNextStep(buildHome({ energyClass: 'F' }), NO_RECORDS).progress).toEqual({
    stepNumber: 2,
    stepCount: 7,
  });
});

test('a home that cannot be valued is not asked to refine its estimate', () => {
  expect(findNextStep(buildUncoveredHome(), NO_RECORDS)).toMatchObject({
    step: { id: 'mortgage' },
    progress: { stepNumber: 1, stepCount: 6 },
  });
});

test('a complete home without a valuation has no next step', () => {
  expect(findNextStep(buildUncoveredHome(COMPLETE_FIELDS), ALL_RECORDS)).toBeNull();
});
