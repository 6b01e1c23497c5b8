import ceil from 'lodash/ceil';
import round from 'lodash/round';

import type { AgencyFees, NotaryFees, PurchaseRates, TaxRates } from '@/api';

/** A purchase from a private seller. Amounts are in euros. */
interface Purchase {
  price: number;
  /** 0 without a mortgage. Any part above `price` does not offset the costs. */
  loanAmount: number;
  isFirstHome: boolean;
  /** Categories A/1, A/8 and A/9, which never get the first-home rates. */
  isLuxury?: boolean;
  /** When unknown, the price is the tax base, which gives the highest tax. */
  cadastralIncome?: number | null;
  /** Notary and bank fees. Defaults to the typical price of the deeds. */
  fees?: number | null;
}

/** Amounts are in euros; taxes are rounded to whole euros. */
export interface PurchaseCosts {
  rates: PurchaseRates;
  downPayment: number;
  taxBase: number;
  registrationTax: number;
  isMinimumTax: boolean;
  fixedTaxes: number;
  loanTax: number;
  fees: number;
  /** Taxes and fees. */
  totalCosts: number;
  /** `downPayment` plus `totalCosts`. */
  cashToClose: number;
  /** The lowest `cashToClose` over all cadastral incomes; equal to it when the income is known. */
  minCashToClose: number;
  /** True if a known cadastral income could lower `cashToClose`. */
  isUpperBound: boolean;
}

function estimateNotaryFees(loanAmount: number, notary: NotaryFees): number {
  return notary.saleDeedFee + (loanAmount > 0 ? notary.loanDeedFee : 0);
}

/** Returns one party's commission in euros, including VAT. */
export function estimateAgencyFee(price: number, { commissionPct, vatPct }: AgencyFees): number {
  return round(((price * commissionPct) / 100) * (1 + vatPct / 100));
}

/** Rounds an uncertain total up to hundreds of euros, so that it does not look exact. */
export function getDisplayedTotal({ cashToClose, isUpperBound }: PurchaseCosts): number {
  return isUpperBound ? ceil(cashToClose, -2) : cashToClose;
}

export function computePurchaseCosts(purchase: Purchase, taxRates: TaxRates): PurchaseCosts {
  const { price, loanAmount, isFirstHome, isLuxury = false, cadastralIncome = null } = purchase;
  const { firstHome, otherHome, minimumRegistrationTax, fixedTaxes } = taxRates.purchase;
  const rates = isFirstHome && !isLuxury ? firstHome : otherHome;

  // The cadastral base is the buyer's option, so it applies only when it is lower than the price.
  const taxBase =
    cadastralIncome === null ? price : Math.min(price, cadastralIncome * rates.cadastralMultiplier);
  const proportionalTax = round((taxBase * rates.registrationRatePct) / 100);
  const registrationTax = Math.max(minimumRegistrationTax, proportionalTax);
  const loanTax = round((loanAmount * rates.loanTaxRatePct) / 100);
  const fees = purchase.fees ?? estimateNotaryFees(loanAmount, taxRates.notary);

  const downPayment = round(Math.max(0, price - loanAmount), 2);
  const totalCosts = round(registrationTax + fixedTaxes + loanTax + fees, 2);
  const cashToClose = round(downPayment + totalCosts, 2);
  const uncertainTax = cadastralIncome === null ? registrationTax - minimumRegistrationTax : 0;
  return {
    rates,
    downPayment,
    taxBase,
    registrationTax,
    isMinimumTax: proportionalTax < minimumRegistrationTax,
    fixedTaxes,
    loanTax,
    fees,
    totalCosts,
    cashToClose,
    minCashToClose: round(cashToClose - uncertainTax, 2),
    isUpperBound: uncertainTax > 0,
  };
}
