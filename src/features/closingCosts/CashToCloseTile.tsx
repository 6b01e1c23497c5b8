import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTaxRatesQuery } from '@/api';
import { computeLoanAmount, useLoanAssumptions, type Listing } from '@/features/listings';
import { useFormatter } from '@/format';
import { MetricTile } from '@/ui';

import { getClosingCostsHref } from './hrefs';
import { computePurchaseCosts, getDisplayedTotal } from './purchaseCosts';

/** Shows an upper bound: listings omit the cadastral income, which could identify the address. */
export function CashToCloseTile({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('closingCosts');
  const { formatEuros } = useFormatter();
  const { data: taxRates, isError } = useGetTaxRatesQuery();
  const price = listing.priceEur;
  const loanAmount = computeLoanAmount(price, useLoanAssumptions());
  const costs =
    taxRates && computePurchaseCosts({ price, loanAmount, isFirstHome: true }, taxRates);

  return (
    <MetricTile
      label={t('tileLabel')}
      value={formatEuros(costs && getDisplayedTotal(costs))}
      detail={t(!costs && isError ? 'tileUnavailable' : 'tileDetail')}
      onPress={() => router.push(getClosingCostsHref({ listingId: listing.id }))}
    />
  );
}
