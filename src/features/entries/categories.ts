import type { EntryCategory } from '@/api';
import { chartPalette } from '@/theme';

export const ENTRY_CATEGORY_STYLES = {
  rent: { icon: 'key', color: chartPalette[12] },
  other_income: { icon: 'cash', color: chartPalette[12] },
  insurance: { icon: 'shield-checkmark', color: chartPalette[8] },
  maintenance: { icon: 'hammer', color: chartPalette[9] },
  other_cost: { icon: 'pricetag', color: chartPalette[7] },
} as const satisfies Record<EntryCategory, object>;

export const ENTRY_CATEGORIES = Object.keys(ENTRY_CATEGORY_STYLES) as EntryCategory[];

export function isIncomeEntryCategory(category: string): boolean {
  return category === 'rent' || category === 'other_income';
}
