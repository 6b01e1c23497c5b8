import type { SearchFilters } from '@/api';

export const QUESTIONS = ['location', 'price', 'features', 'trust', 'investment'] as const;

export type Question = (typeof QUESTIONS)[number];

export const FILTER_NAMES_BY_QUESTION = {
  location: ['zoneIds', 'street', 'drawnArea', 'viewport'],
  price: ['minPriceEur', 'maxPriceEur', 'maxPriceEurM2', 'isBargain'],
  features: [
    'minAreaM2',
    'maxAreaM2',
    'minRooms',
    'minBathrooms',
    'minFloor',
    'propertyTypes',
    'conditions',
    'minEnergyClass',
    'amenities',
  ],
  trust: [
    'hasVerifiedSeller',
    'hasPhotos',
    'hasFloorPlan',
    'hasExactLocation',
    'hasEnergyCertificate',
  ],
  investment: ['minGrossYieldPct'],
} as const satisfies Record<Question, (keyof SearchFilters)[]>;

export const QUICK_PICKS = [
  { name: 'isBelowZone', countName: 'belowZoneCount', icon: 'pricetag', color: 'success' },
  { name: 'isInRisingZone', countName: 'risingZoneCount', icon: 'trending-up', color: 'accent' },
  { name: 'hasRecentPriceCut', countName: 'recentPriceCutCount', icon: 'cut', color: 'warning' },
] as const;
