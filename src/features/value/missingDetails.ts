import type { LocalHome } from './localHome';

const MAIN_DETAILS = ['floor', 'condition', 'bathrooms', 'year', 'energyClass'] as const;

/** Returns the unknown features that weigh most on the estimate. A house has no floor factor. */
export function listMissingDetails(home: LocalHome): (typeof MAIN_DETAILS)[number][] {
  return MAIN_DETAILS.filter(
    (detail) => home[detail] === null && !(detail === 'floor' && home.propertyType === 'house'),
  );
}
