import sortBy from 'lodash/sortBy';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NeighbourhoodReport } from '@/api';
import { CityMap, computeBounds, fitCamera, MAX_ZOOM } from '@/features/map';
import type { LngLat, MapHandle, MapMarker, MapOverlay } from '@/platform';
import { shadows, useTheme } from '@/theme';
import { Icon } from '@/ui';

import { buildCircle, type PlaceEntry } from './nearbyPlaces';
import { CATEGORY_ICONS } from './topics';

/** The part of the map that is clear of its edges on the narrowest phone. */
const CLEAR_SIZE = { width: 240, height: 240 };

function PlaceMarker({
  entry,
  isSelected,
}: {
  entry: PlaceEntry;
  isSelected: boolean;
}): ReactElement {
  const isLarge = entry.isListed || isSelected;
  const sizeClass = isLarge ? 'h-8 w-8 border-2 border-white' : 'h-6 w-6';
  const fillClass = isLarge ? 'bg-accent-fill' : 'border border-accent-graphic bg-card';
  const iconColor = isLarge ? 'white' : 'accent';
  return (
    <View
      className={`items-center justify-center rounded-full ${sizeClass} ${isSelected ? 'bg-brand-amber' : fillClass}`}
      style={{ boxShadow: shadows.raised }}
    >
      <Icon
        name={CATEGORY_ICONS[entry.category]}
        size={isLarge ? 16 : 13}
        color={isSelected ? 'black' : iconColor}
      />
    </View>
  );
}

/** Smaller than a pin, which would cover the nearest places. */
function OriginDot(): ReactElement {
  return (
    <View
      className="h-4 w-4 rounded-full border-[3px] border-white bg-brand-navy"
      style={{ boxShadow: shadows.raised }}
    />
  );
}

interface NearbyMapProps {
  report: NeighbourhoodReport;
  entries: PlaceEntry[];
  selectedEntry: PlaceEntry | undefined;
  /** Whether the report's point is an address, which gets a dot. */
  isExact: boolean;
}

/** Shows the walking radius, and zooms out to include `selectedEntry`. */
export function NearbyMap({
  report,
  entries,
  selectedEntry,
  isExact,
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { lat, lng, walkingRadiusM } = report;
  const selectedPlace = selectedEntry?.place;

  const circle = useMemo(() => buildCircle([lng, lat], walkingRadiusM), [lat, lng, walkingRadiusM]);
  const overlays = useMemo<MapOverlay[]>(
    () => [
      {
        id: 'walking-radius',
        data: { type: 'Polygon', coordinates: [circle] },
        layers: [
          {
            id: 'walking-radius-fill',
            type: 'fill',
            paint: { 'fill-color': colors.accentGraphic, 'fill-opacity': 0.08 },
          },
          {
            id: 'walking-radius-line',
            type: 'line',
            paint: {
              'line-color': colors.accentGraphic,
              'line-width': 1.5,
              'line-dasharray': [3, 2],
            },
          },
        ],
      },
    ],
    [circle, colors.accentGraphic],
  );
  const camera = useMemo(() => {
    const selectedPositions: LngLat[] = selectedPlace
      ? [[selectedPlace.lng, selectedPlace.lat]]
      : [];
    return fitCamera(computeBounds([...circle, ...selectedPositions]), CLEAR_SIZE, MAX_ZOOM);
  }, [circle, selectedPlace]);

  useEffect(() => {
    if (isLoaded) mapRef.current?.moveTo(camera);
  }, [isLoaded, camera]);

  const markers: MapMarker[] = sortBy(entries, 'isListed').map((entry) => ({
    id: entry.id,
    position: [entry.place.lng, entry.place.lat],
    content: <PlaceMarker entry={entry} isSelected={entry.id === selectedEntry?.id} />,
  }));
  if (isExact) markers.push({ id: 'origin', position: [lng, lat], content: <OriginDot /> });

  return (
    <View className="h-[290px] overflow-hidden rounded-control">
      <CityMap
        ref={mapRef}
        cityId={report.city.id}
        label={t('nearby.map')}
        isInteractive={false}
        initialView={camera}
        overlays={overlays}
        markers={markers}
        onViewportChange={() => setIsLoaded(true)}
      />
    </View>
  );
}
