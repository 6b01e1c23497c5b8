import round from 'lodash/round';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CityResponse } from '@/api';
import { CityMap, LocationPin } from '@/features/map';
import type { MapCamera, MapHandle } from '@/platform';

import type { PickedAddress } from './pickedAddress';
import { PinPanel } from './PinPanel';

const CITY_ZOOM = 12;
const MIN_PLACEMENT_ZOOM = 13.5;
const STREET_ZOOM = 16;
const ZOOM_STEP = 2;
const COORDINATE_DECIMAL_PLACES = 5;

interface PinMapProps {
  city: CityResponse;
  unmatchedText?: string;
  onPick: (address: PickedAddress) => void;
}

/** A map that moves beneath a fixed pin. A press brings the pressed point to the pin. */
export function PinMap({ city, unmatchedText, onPick }: PinMapProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const initialCamera: MapCamera = { center: [city.centerLng, city.centerLat], zoom: CITY_ZOOM };
  const [camera, setCamera] = useState(initialCamera);
  const position = {
    lng: round(camera.center[0], COORDINATE_DECIMAL_PLACES),
    lat: round(camera.center[1], COORDINATE_DECIMAL_PLACES),
  };

  return (
    <View className="flex-1">
      <CityMap
        ref={mapRef}
        cityId={city.id}
        initialView={initialCamera}
        attributionOffset={bottom + 6}
        onViewportChange={setCamera}
        onPress={(center) =>
          mapRef.current?.moveTo({
            center,
            zoom: Math.max(camera.zoom, Math.min(camera.zoom + ZOOM_STEP, STREET_ZOOM)),
          })
        }
      />
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ pointerEvents: 'none' }}
      >
        <LocationPin />
      </View>
      <View className="absolute inset-x-4 mb-11" style={{ bottom }}>
        <PinPanel
          position={camera.zoom >= MIN_PLACEMENT_ZOOM ? position : null}
          unmatchedText={unmatchedText}
          onPick={onPick}
        />
      </View>
    </View>
  );
}
