import clamp from 'lodash/clamp';

import type { PriceVerdict } from '@/api';

/** The last band has no upper limit; it is drawn up to this multiple of its lower limit. */
const LAST_BAND_RATIO = 1.5;
/** Keeps the marker off the ends of its band, so that its band is never in doubt. */
const BAND_INSET = 0.12;

/** Returns the position of the asking price, from 0 to 1, on a scale of equally wide bands. */
export function computeScalePosition({ level, askingPriceEur, bands }: PriceVerdict): number {
  const index = bands.findIndex((band) => band.level === level);
  const minPrice = bands[index - 1]?.maxPriceEur ?? 0;
  const maxPrice = bands[index]?.maxPriceEur ?? minPrice * LAST_BAND_RATIO;
  const fraction = (askingPriceEur - minPrice) / (maxPrice - minPrice);
  return (index + clamp(fraction, BAND_INSET, 1 - BAND_INSET)) / bands.length;
}
