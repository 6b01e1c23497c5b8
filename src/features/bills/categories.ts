import type { BillCategory } from '@/api';
import { chartPalette } from '@/theme';
import type { IconName } from '@/ui';

export interface CategoryStyle {
  icon: IconName;
  color: string;
}

export const CATEGORY_STYLES: Record<BillCategory, CategoryStyle> = {
  electricity: { icon: 'flash', color: chartPalette[0] },
  gas: { icon: 'flame', color: chartPalette[1] },
  water: { icon: 'water', color: chartPalette[6] },
  heating: { icon: 'thermometer', color: chartPalette[4] },
  building: { icon: 'business', color: chartPalette[2] },
  internet: { icon: 'wifi', color: chartPalette[3] },
  waste: { icon: 'trash', color: chartPalette[5] },
};

export const BILL_CATEGORIES = Object.keys(CATEGORY_STYLES) as BillCategory[];

/** The consumption units of each category, the usual one first. An unmetered category has none. */
export const CATEGORY_UNITS: Record<BillCategory, string[]> = {
  electricity: ['kWh'],
  gas: ['Smc', 'm³'],
  water: ['m³'],
  heating: ['kWh', 'Smc'],
  building: [],
  internet: [],
  waste: [],
};

export function parseCategory(routeParameter: unknown): BillCategory | undefined {
  return BILL_CATEGORIES.find((category) => category === routeParameter);
}
