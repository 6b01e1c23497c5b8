import omit from 'lodash/omit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CityResponse, ListingPin, ZoneResponse, SearchFilters } from '@/api';
import { CityMap, useOfflineMap, type ScreenPoint, type ViewSize } from '@/features/map';
import { useIsOnline } from '@/offline';
import type { LngLat, MapMarker } from '@/platform';
import { useBottomClearance, useSystemBack } from '@/ui';

import { AreaDrawing } from './AreaDrawing';
import { MapMessage } from './MapMessage';
import { MapToolbar } from './MapToolbar';
import { ZONE_FILL_LAYER_ID } from './overlays';
import { PinPreview } from './PinPreview';
import { PricePin } from './PricePin';
import { convertStrokeToRing } from './stroke';
import { useListingPins } from './useListingPins';
import { useMapCamera } from './useMapCamera';
import { useMapOverlays } from './useMapOverlays';
import { useSearchBounds } from './useSearchBounds';
import { useZoneOutlines } from './useZoneOutlines';
import { ZoneSheet } from './ZoneSheet';

/** The share of the view, around its centre, that the floating controls leave clear. */
const CLEAR_WIDTH_RATIO = 0.75;
const CLEAR_HEIGHT_RATIO = 0.42;
/** The attribution starts in the margin above the dock, and can take two lines. */
const ATTRIBUTION_OFFSET = -12;
const BOTTOM_CONTROLS_OFFSET = 22;

interface MarketMapProps {
  /** Read once: give the map a new `key` for another city. */
  city: CityResponse;
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
  /** The height of the header that floats over the map. */
  topInset: number;
  /** Shown above the preview card. */
  listButton: ReactNode;
}

/** The search as a map: zones shaded by price, listing pins and the drawn area. */
export function MarketMap({
  city,
  filters,
  onChangeFilters,
  topInset,
  listButton,
}: MarketMapProps): ReactElement {
  const { t } = useTranslation('map');
  const isOnline = useIsOnline();
  const bottomClearance = useBottomClearance();
  const [size, setSize] = useState<ViewSize>(useWindowDimensions());
  const [mode, setMode] = useState<'browsing' | 'drawing' | 'zoneSheet'>('browsing');
  const [selectedZone, setSelectedZone] = useState<ZoneResponse>();
  const [selectedPinId, setSelectedPinId] = useState<string>();
  useOfflineMap(city);

  const { zones, ...zonesQuery } = useZoneOutlines(city.id);
  const openZoneId = mode === 'zoneSheet' ? selectedZone?.id : undefined;
  const { overlays, thresholds } = useMapOverlays(zones, filters, openZoneId);
  const { mapRef, initialView, viewport, setViewport, zoomToBounds } = useMapCamera(
    city,
    useSearchBounds(city, zones, filters),
    { width: size.width * CLEAR_WIDTH_RATIO, height: size.height * CLEAR_HEIGHT_RATIO },
  );
  const { pins, ...pinsQuery } = useListingPins({ ...filters, cityId: city.id }, viewport?.bounds);
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  const failedQueries = [zonesQuery, pinsQuery].filter((query) => query.isUnavailable);
  const filtersWithoutLocation = omit(filters, 'drawnArea', 'street', 'zoneIds');
  useSystemBack(mode === 'browsing' && selectedPin !== undefined, () =>
    setSelectedPinId(undefined),
  );

  function handlePinPress({ id, bounds: { west, south, east, north } }: ListingPin): void {
    const isSinglePoint = west === east && south === north;
    setSelectedPinId(isSinglePoint ? id : undefined);
    if (!isSinglePoint) zoomToBounds([west, south, east, north]);
  }

  function handleMapPress(_position: LngLat, feature?: GeoJSON.Feature): void {
    setSelectedPinId(undefined);
    const zone = zones.find(({ id }) => id === feature?.properties?.zoneId);
    if (selectedPin || !zone) return;
    setSelectedZone(zone);
    setMode('zoneSheet');
  }

  function searchDrawnArea(stroke: ScreenPoint[]): void {
    if (!viewport) return;
    const coordinates = [convertStrokeToRing(stroke, size, viewport.bounds)];
    onChangeFilters({ ...filtersWithoutLocation, drawnArea: { type: 'Polygon', coordinates } });
    setMode('browsing');
  }

  const markers = pins.map((pin): MapMarker => ({
    id: pin.id,
    position: [pin.lng, pin.lat],
    content: <PricePin pin={pin} isSelected={pin === selectedPin} />,
    onPress: () => handlePinPress(pin),
  }));

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <CityMap
        ref={mapRef}
        cityId={city.id}
        initialView={initialView}
        overlays={overlays}
        markers={markers}
        pressableLayerId={ZONE_FILL_LAYER_ID}
        attributionOffset={bottomClearance + ATTRIBUTION_OFFSET}
        onPress={handleMapPress}
        onViewportChange={setViewport}
      />
      {mode === 'drawing' ? (
        <AreaDrawing top={topInset} onDraw={searchDrawnArea} onCancel={() => setMode('browsing')} />
      ) : (
        <>
          {viewport && (
            <MapToolbar
              top={topInset}
              thresholds={thresholds}
              hasDrawnArea={Boolean(filters.drawnArea)}
              onStartDrawing={() => setMode('drawing')}
              onClearArea={() => onChangeFilters(omit(filters, 'drawnArea'))}
            />
          )}
          <View
            pointerEvents="box-none"
            className="absolute inset-x-0 gap-2.5"
            style={{ bottom: bottomClearance + BOTTOM_CONTROLS_OFFSET }}
          >
            <View className="self-center">{listButton}</View>
            {selectedPin && (
              <PinPreview
                key={selectedPin.id}
                pin={selectedPin}
                filters={filters}
                onClose={() => setSelectedPinId(undefined)}
              />
            )}
            {!selectedPin && failedQueries.length > 0 && (
              <MapMessage
                icon="cloud-offline-outline"
                message={t(isOnline ? 'dataFailed' : 'offline')}
                action={{
                  label: t('retry'),
                  onPress: () => failedQueries.forEach((query) => query.refetch()),
                }}
              />
            )}
          </View>
        </>
      )}
      {selectedZone && (
        <ZoneSheet
          zone={selectedZone}
          zoneFilters={{ ...filtersWithoutLocation, zoneIds: [selectedZone.id] }}
          visible={mode === 'zoneSheet'}
          onChangeFilters={onChangeFilters}
          onClose={() => setMode('browsing')}
        />
      )}
    </View>
  );
}
