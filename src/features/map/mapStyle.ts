import type { Scheme } from '@/theme';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 18;

/** The style layer that parks, water, roads and labels are drawn above. */
export const OVERLAY_ANCHOR_LAYER_ID = 'overlay-anchor';

export function getStyleUrl(apiUrl: string, cityId: string, scheme: Scheme): string {
  return `${apiUrl}/maps/${cityId}/styles/${scheme}.json`;
}
