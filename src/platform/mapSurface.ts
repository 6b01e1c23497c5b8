import type {
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { ReactElement, Ref } from 'react';

export type LngLat = [longitude: number, latitude: number];
export type MapBounds = [west: number, south: number, east: number, north: number];

export interface MapCamera {
  center: LngLat;
  zoom: number;
}

/** The map never rotates or tilts, so `bounds` are exactly the edges of the view. */
export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

type MapLayer = (
  Omit<FillLayerSpecification, 'source'> | Omit<LineLayerSpecification, 'source'>
) & {
  /** The style layer under which this one is drawn. By default it is drawn on top. */
  beforeId?: string;
};

/** A GeoJSON source with its layers. Memoize it: each new object is sent to the renderer again. */
export interface MapOverlay {
  id: string;
  data: GeoJSON.GeoJSON;
  layers: MapLayer[];
}

export interface MapMarker {
  id: string;
  position: LngLat;
  /** Centred on `position`. The map handles its presses, so it must not be a `Pressable`. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapHandle {
  moveTo(camera: MapCamera): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  /** The accessible name. */
  label: string;
  styleUrl: string;
  initialView: MapCamera;
  minZoom: number;
  maxZoom: number;
  overlays?: readonly MapOverlay[];
  markers?: readonly MapMarker[];
  pressableLayerId?: string;
  /** `feature` is the feature of `pressableLayerId` at `position`, if any. */
  onPress?: (position: LngLat, feature?: GeoJSON.Feature) => void;
  /** Called once the map has loaded, and after each camera movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called if the style cannot be loaded. */
  onLoadError: () => void;
}
