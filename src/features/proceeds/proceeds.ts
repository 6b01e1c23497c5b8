import round from 'lodash/round';

import type { CapitalGainsRules } from '@/api';

import { estimateGainTax, type GainTax, type TaxedSale } from './capitalGains';

export interface Sale extends TaxedSale {
  debt: number;
  sellingCosts: number;
  sharePct: number;
}

/** Amounts are in euros, and negative when the price does not cover the deductions. */
export interface Proceeds {
  /** For the whole home. An unknown amount is not deducted. */
  tax: GainTax;
  coOwnersAmount: number;
  sellerAmount: number;
}

/** Splits the price and every deduction between the owners in proportion to `sale.sharePct`. */
export function computeProceeds(sale: Sale, saleDate: string, rules: CapitalGainsRules): Proceeds {
  const tax = estimateGainTax(sale, saleDate, rules);
  const netAmount = sale.price - sale.debt - sale.sellingCosts - (tax.amount ?? 0);
  const sellerAmount = round((netAmount * sale.sharePct) / 100, 2);
  return { tax, sellerAmount, coOwnersAmount: round(netAmount - sellerAmount, 2) };
}
