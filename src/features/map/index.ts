export { CityMap } from './CityMap';
export { LocationMap } from './LocationMap';
export { LocationPin } from './LocationPin';
export { MAX_ZOOM, OVERLAY_ANCHOR_LAYER_ID } from './mapStyle';
export {
  computeBounds,
  fitCamera,
  unprojectPoint,
  type ScreenPoint,
  type ViewSize,
} from './projection';
export { useOfflineMap } from './useOfflineMap';
