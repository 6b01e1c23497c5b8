import { buildHome, buildUncoveredHome } from '@test/homeFixtures';

import { findNextStep } from './nextStep';

const DETAILS = { floor: 4, condition: 'good' };
const COVER = { coverPhotoUrl: '/photo' };
const ENERGY = { energyClass: 'F' };

test.each([
  ['a new home', {}, 'details'],
  ['a home with its details', DETAILS, 'cover'],
  ['a ground-floor home', { ...DETAILS, floor: 0 }, 'cover'],
  ['a house without a floor', { condition: 'good', propertyType: 'house' }, 'cover'],
  ['a home with details and a cover', { ...DETAILS, ...COVER }, 'energy'],
  ['a complete home', { ...DETAILS, ...COVER, ...ENERGY }, 'value'],
])('selects the step for %s', (_description, fields, expectedId) => {
  expect(findNextStep(buildHome(fields)).step.id).toBe(expectedId);
});

test('progress counts steps completed out of order', () => {
  expect(findNextStep(buildHome(ENERGY)).progress).toEqual({ stepNumber: 2, stepCount: 3 });
});

test('a home that cannot be valued is not asked to refine its estimate', () => {
  expect(findNextStep(buildUncoveredHome())).toMatchObject({
    step: { id: 'cover' },
    progress: { stepNumber: 1, stepCount: 2 },
  });
});

test('a complete home without a valuation has no next step', () => {
  expect(findNextStep(buildUncoveredHome({ ...COVER, ...ENERGY }))).toBeNull();
});
