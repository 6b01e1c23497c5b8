import type { BillCategory } from '@/api';
import { BILL_CATEGORIES, CATEGORY_STYLES } from '@/features/bills';
import { ENTRY_CATEGORY_STYLES, isIncomeEntryCategory } from '@/features/entries';
import { i18n } from '@/i18n';
import { chartPalette } from '@/theme';

/** In the order of a stacked bar, from the bottom. */
export const STATEMENT_CATEGORY_STYLES = {
  ...CATEGORY_STYLES,
  ...ENTRY_CATEGORY_STYLES,
  refund: { icon: 'arrow-undo', color: chartPalette[12] },
  imu: { icon: 'document-text', color: chartPalette[10] },
  mortgage_interest: { icon: 'home', color: chartPalette[11] },
} as const;

export type StatementCategory = keyof typeof STATEMENT_CATEGORY_STYLES;

export const STATEMENT_CATEGORIES = Object.keys(STATEMENT_CATEGORY_STYLES) as StatementCategory[];

export function isIncomeCategory(category: StatementCategory): boolean {
  return category === 'refund' || isIncomeEntryCategory(category);
}

function isBillCategory(category: StatementCategory): category is BillCategory {
  return BILL_CATEGORIES.some((billCategory) => billCategory === category);
}

export function getCategoryName(category: StatementCategory): string {
  return isBillCategory(category)
    ? i18n.t(`bills:categories.${category}`)
    : i18n.t(`statement:categories.${category}`);
}
