import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  Marker,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapOverlay, MapSurfaceProps } from './mapSurface';

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
const Overlay = memo(function Overlay({ id, data, layers }: MapOverlay): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapLibreSurface({
  ref,
  label,
  styleUrl,
  initialView,
  minZoom,
  maxZoom,
  overlays,
  markers,
  pressableLayerId,
  onPress,
  onViewportChange,
  onLoadError,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    moveTo: (camera) =>
      isMotionReduced ? cameraRef.current?.jumpTo(camera) : cameraRef.current?.easeTo(camera),
  }));

  async function reportPress({ lngLat, point }: PressEvent): Promise<void> {
    const features = pressableLayerId
      ? await mapRef.current?.queryRenderedFeatures(point, { layers: [pressableLayerId] })
      : [];
    onPress?.(lngLat, features?.[0]);
  }

  async function reportInitialViewport(): Promise<void> {
    const viewport = await mapRef.current?.getViewState();
    if (viewport) onViewportChange?.(viewport);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      mapStyle={styleUrl}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={false}
      onPress={({ nativeEvent }) => void reportPress(nativeEvent)}
      onRegionDidChange={({ nativeEvent }) => onViewportChange?.(nativeEvent)}
      onDidFinishLoadingMap={() => void reportInitialViewport()}
      onDidFailLoadingMap={() => onLoadError()}
    >
      <Camera ref={cameraRef} initialViewState={initialView} minZoom={minZoom} maxZoom={maxZoom} />
      {overlays?.map((overlay) => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
      {markers?.map((marker) => (
        <Marker
          key={marker.id}
          lngLat={marker.position}
          onPress={(event) => {
            event.stopPropagation();
            marker.onPress?.();
          }}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
