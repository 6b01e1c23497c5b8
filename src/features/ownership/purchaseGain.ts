import round from 'lodash/round';
import moment from 'moment';

import type { Home } from '@/features/homes';

export type PurchasedHome = Pick<Home, 'purchasePriceEur' | 'purchaseDate' | 'valuation'>;

export interface PurchaseGain {
  /** In euros, for the whole home; negative for a loss. */
  amount: number;
  ratio: number;
  /** Compound yearly growth. Null without a purchase date, and during the first year. */
  annualRatio: number | null;
}

export function computePurchaseGain(
  { purchasePriceEur, purchaseDate, valuation }: PurchasedHome,
  today: string,
): PurchaseGain | null {
  if (!purchasePriceEur || !valuation) return null;
  const growthFactor = valuation.value / purchasePriceEur;
  const yearCount = purchaseDate
    ? moment.utc(today).diff(moment.utc(purchaseDate), 'years', true)
    : 0;
  return {
    amount: round(valuation.value - purchasePriceEur, 2),
    ratio: growthFactor - 1,
    annualRatio: yearCount >= 1 ? growthFactor ** (1 / yearCount) - 1 : null,
  };
}
