import { useTranslation } from 'react-i18next';

import { useFloorName } from '@/features/homes';

import { listAmenities, type Listing } from './listing';

interface ListingText {
  /** `3 rooms with balcony` */
  getTitle: (listing: Listing) => string;
  /** `2nd floor, lift`; null when the floor is unknown. */
  describeFloor: (listing: Listing) => string | null;
  /** `15% below zone` */
  describeZoneDifference: (differencePct: number) => string;
}

const NAMED_ROOM_COUNTS = [1, 2, 3, 4] as const;

export function useListingText(): ListingText {
  const { t } = useTranslation(['listing', 'homes']);
  const getFloorName = useFloorName();

  function getKind({ propertyType, rooms }: Listing): string {
    if (propertyType && (propertyType !== 'apartment' || rooms === null)) {
      return t(`homes:propertyType.${propertyType}`);
    }
    if (rooms === null) return t('title.unknownKind');
    const namedCount = NAMED_ROOM_COUNTS.find((count) => count === rooms);
    return namedCount ? t(`title.rooms.${namedCount}`) : t('homes:roomCount', { count: rooms });
  }

  return {
    getTitle(listing) {
      const [amenity] = listAmenities(listing);
      const kind = getKind(listing);
      return amenity ? t(`title.with.${amenity}`, { kind }) : kind;
    },
    describeFloor({ floor, lift }) {
      if (floor === null) return null;
      const floorName = getFloorName(floor);
      return lift && floor > 0 ? t('floorWithLift', { floor: floorName }) : floorName;
    },
    describeZoneDifference(differencePct) {
      const percent = Math.round(Math.abs(differencePct));
      if (percent === 0) return t('zone.equal');
      return t(differencePct < 0 ? 'zone.below' : 'zone.above', { percent });
    },
  };
}
