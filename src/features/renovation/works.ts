import type { QuoteGroup, RenovationWork } from '@/api';
import { chartPalette } from '@/theme';
import type { IconName } from '@/ui';

interface GroupStyle {
  icon: IconName;
  color: string;
}

const WORK_STYLES: Record<RenovationWork, GroupStyle> = {
  painting: { icon: 'brush-outline', color: chartPalette[3] },
  floors: { icon: 'grid-outline', color: chartPalette[0] },
  bathrooms: { icon: 'water-outline', color: chartPalette[2] },
  kitchen: { icon: 'restaurant-outline', color: chartPalette[12] },
  wiring: { icon: 'flash-outline', color: chartPalette[1] },
  heating: { icon: 'flame-outline', color: chartPalette[4] },
  windows: { icon: 'browsers-outline', color: chartPalette[5] },
  doors: { icon: 'exit-outline', color: chartPalette[6] },
  layout: { icon: 'hammer-outline', color: chartPalette[9] },
  false_ceilings: { icon: 'layers-outline', color: chartPalette[8] },
  air_conditioning: { icon: 'snow-outline', color: chartPalette[11] },
  entrance_door: { icon: 'shield-outline', color: chartPalette[10] },
};

export const WORKS = Object.keys(WORK_STYLES) as RenovationWork[];

export const GROUP_STYLES: Record<QuoteGroup['name'], GroupStyle> = {
  ...WORK_STYLES,
  disposal: { icon: 'trash-outline', color: chartPalette[7] },
};
