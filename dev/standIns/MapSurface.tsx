import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as GlMap,
  Marker as GlMarker,
  type AddLayerObject,
  type MapMouseEvent,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';

import type { MapBounds, MapMarker, MapOverlay, MapSurfaceProps } from '@/platform';

function Overlay({ map, id, data, layers }: MapOverlay & { map: GlMap }): null {
  // The cleanup of a layout effect runs before the parent's effects remove the map or its style.
  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data });
    for (const { beforeId, ...layer } of layers) {
      map.addLayer({ ...layer, source: id } as AddLayerObject, beforeId);
    }
    return () => {
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  }, [map, id, data, layers]);
  return null;
}

function Marker({ map, position, content, onPress }: MapMarker & { map: GlMap }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [longitude, latitude] = position;

  useEffect(() => {
    const marker = new GlMarker({ element }).setLngLat([longitude, latitude]).addTo(map);
    // `content` has its own role and label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, longitude, latitude]);

  return createPortal(<div onClick={onPress}>{content}</div>, element);
}

/** `aria-busy` is false once every tile in view is drawn. */
export function BrowserMapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, label, styleUrl, overlays, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap>();
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const [isBusy, setIsBusy] = useState(true);
  const isStyleLoaded = loadedStyleUrl === styleUrl;

  useImperativeHandle(ref, () => ({ moveTo: (camera) => void map?.easeTo(camera) }));

  const reportViewport = useEffectEvent((target: GlMap) =>
    props.onViewportChange?.({
      center: target.getCenter().toArray(),
      zoom: target.getZoom(),
      bounds: target.getBounds().toArray().flat() as MapBounds,
    }),
  );
  const reportPress = useEffectEvent(({ target, point, lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== target.getCanvas()) return;
    const features = target.queryRenderedFeatures(point);
    props.onPress?.(
      lngLat.toArray(),
      features.find(({ layer }) => layer.id === props.pressableLayerId),
    );
  });
  const reportError = useEffectEvent(() => !isStyleLoaded && props.onLoadError());
  const createMap = useEffectEvent((container: HTMLElement) => {
    const { initialView, minZoom, maxZoom } = props;
    const options = { attributionControl: false, dragRotate: false, maxPitch: 0 } as const;
    return new GlMap({ ...initialView, ...options, container, minZoom, maxZoom });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current);
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.getCanvas().ariaHidden = 'true';
    newMap.on('click', (event) => reportPress(event));
    newMap.on('style.load', () => reportViewport(newMap));
    newMap.on('moveend', () => reportViewport(newMap));
    newMap.on('error', () => reportError());
    newMap.on('movestart', () => setIsBusy(true));
    newMap.on('dataloading', () => setIsBusy(true));
    newMap.on('idle', () => setIsBusy(false));
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(styleUrl, { diff: false });
    return map?.on('style.load', () => setLoadedStyleUrl(styleUrl)).unsubscribe;
  }, [map, styleUrl]);

  return (
    <div ref={containerRef} role="region" aria-label={label} aria-busy={isBusy} style={{ flex: 1 }}>
      {map &&
        isStyleLoaded &&
        overlays?.map((overlay) => <Overlay key={overlay.id} map={map} {...overlay} />)}
      {map && markers?.map((marker) => <Marker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
