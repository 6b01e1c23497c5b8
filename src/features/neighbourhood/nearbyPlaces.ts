import type { AmenityTopicReport, NeighbourhoodPlace, PointCategory } from '@/api';
import type { LngLat } from '@/platform';

const METRES_PER_LATITUDE_DEGREE = 111_195;
const CIRCLE_SEGMENT_COUNT = 64;
const SINGLE_CATEGORY_ROW_COUNT = 4;

export interface PlaceEntry {
  id: string;
  category: PointCategory;
  place: NeighbourhoodPlace;
  /** True for the places that have a row: each category's nearest, or more in a topic of one. */
  isListed: boolean;
}

export function listPlaceEntries({ categories }: AmenityTopicReport): PlaceEntry[] {
  const rowCount = categories.length === 1 ? SINGLE_CATEGORY_ROW_COUNT : 1;
  return categories.flatMap(({ category, places }) =>
    places.map((place, index) => ({
      id: `${category}-${index}`,
      category,
      place,
      isListed: index < rowCount,
    })),
  );
}

/** Returns a closed ring of `radiusMetres` around a position. */
export function buildCircle([longitude, latitude]: LngLat, radiusMetres: number): LngLat[] {
  const latitudeRadius = radiusMetres / METRES_PER_LATITUDE_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos((latitude * Math.PI) / 180);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return [
      longitude + longitudeRadius * Math.cos(angle),
      latitude + latitudeRadius * Math.sin(angle),
    ];
  });
}
