export const PROPERTY_TYPES = ['apartment', 'penthouse', 'house'] as const;

/** From best to worst. */
export const CONDITIONS = ['new', 'renovated', 'good', 'to_renovate'] as const;

export const AMENITIES = ['balcony', 'terrace', 'garden', 'cellar', 'parking'] as const;

export type Amenity = (typeof AMENITIES)[number];
