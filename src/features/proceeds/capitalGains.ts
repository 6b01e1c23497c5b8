import compact from 'lodash/compact';
import max from 'lodash/max';
import round from 'lodash/round';

import type { CapitalGainsRules } from '@/api';
import { addDays, addMonths } from '@/format';

export const ACQUISITIONS = ['purchase', 'inheritance', 'gift'] as const;

/** Amounts are in euros, for the whole home. After a gift, the purchase is the donor's. */
export interface TaxedSale {
  price: number;
  acquisition: (typeof ACQUISITIONS)[number];
  /** True if it was the seller's or their family's main residence for most of the period. */
  wasMainResidence: boolean;
  purchaseDate: string | null;
  purchasePrice: number | null;
  deductibleCosts: number;
  superbonusEndDate: string | null;
  /** The seller's income tax rate; null selects the flat rate. */
  taxRatePct: number | null;
}

export type GainTax =
  | { status: 'inherited' | 'mainResidence' | 'periodElapsed' | 'noGain'; amount: 0 }
  | { status: 'missingDate' | 'missingPrice'; amount: null }
  | { status: 'due'; amount: number; gain: number; ratePct: number; exemptFrom: string | null };

/** The anniversary itself is still taxable. */
function getFirstExemptDate(startDate: string, yearCount: number): string {
  return addDays(addMonths(startDate, yearCount * 12), 1);
}

export function estimateGainTax(
  sale: TaxedSale,
  saleDate: string,
  rules: CapitalGainsRules,
): GainTax {
  const { purchaseDate, purchasePrice, superbonusEndDate } = sale;
  if (sale.acquisition === 'inheritance') return { status: 'inherited', amount: 0 };
  if (sale.wasMainResidence) return { status: 'mainResidence', amount: 0 };

  const exemptFrom = max(
    compact([
      purchaseDate && getFirstExemptDate(purchaseDate, rules.taxableYears),
      superbonusEndDate && getFirstExemptDate(superbonusEndDate, rules.superbonusTaxableYears),
    ]),
  );
  if (exemptFrom === undefined || saleDate >= exemptFrom) {
    return purchaseDate
      ? { status: 'periodElapsed', amount: 0 }
      : { status: 'missingDate', amount: null };
  }
  if (purchasePrice === null) return { status: 'missingPrice', amount: null };

  const gain = round(sale.price - purchasePrice - sale.deductibleCosts, 2);
  if (gain <= 0) return { status: 'noGain', amount: 0 };
  const ratePct = sale.taxRatePct ?? rules.flatRatePct;
  return {
    status: 'due',
    amount: round((gain * ratePct) / 100),
    gain,
    ratePct,
    exemptFrom: purchaseDate ? exemptFrom : null,
  };
}
