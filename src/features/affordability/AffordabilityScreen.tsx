import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaxRates } from '@/api';
import {
  BreakdownList,
  CalculatorPage,
  EstimateNote,
  PrefillGate,
  ResultCard,
  type Prefill,
} from '@/features/calculators';
import { TaxRatesGate } from '@/features/closingCosts';
import type { Home } from '@/features/homes';
import { useLoanAssumptions } from '@/features/listings';
import { getEquity } from '@/features/mortgage';
import { getSearchHref } from '@/features/searchFilters';
import { getToday, useFormatter } from '@/format';
import { ActionBar, Button } from '@/ui';

import { computeBudget } from './budget';
import { AssumptionFields, BuyerFields } from './FinancesFields';
import { LimitCard } from './LimitCard';
import { PriceComparison } from './PriceComparison';
import { buildFinancesValues, financesSchema } from './schemas';

/** Returns the user's share of the equity of `home` in whole euros, if it is positive. */
function getOwnEquity(home: Home | undefined): number | undefined {
  const equity = home && getEquity(home, getToday());
  if (!equity || equity < 0) return undefined;
  return Math.floor((equity * (home.ownershipSharePct ?? 100)) / 100);
}

interface AffordabilityCalculatorProps {
  prefill: Prefill;
  taxRates: TaxRates;
}

function AffordabilityCalculator({
  prefill,
  taxRates,
}: AffordabilityCalculatorProps): ReactElement {
  const { t } = useTranslation('affordability');
  const formatter = useFormatter();
  const { formatEuros } = formatter;
  const loanAssumptions = useLoanAssumptions();
  const [equity] = useState(() => getOwnEquity(prefill.home));
  const { control } = useForm({
    resolver: zodResolver(financesSchema),
    defaultValues: buildFinancesValues(equity, loanAssumptions, formatter),
    mode: 'onTouched',
  });
  const finances = financesSchema.safeParse(useWatch({ control })).data;
  const budget = finances && computeBudget(finances, taxRates);
  const askingPrice = prefill.listing?.priceEur ?? prefill.price;

  return (
    <CalculatorPage
      title={t('title')}
      prefill={prefill}
      result={
        <ResultCard
          label={t('result.label')}
          value={formatEuros(budget?.price)}
          caption={t(budget ? `limitTitle.${budget.limit}` : 'result.incomplete')}
          figures={[{ label: t('result.payment'), value: formatEuros(budget?.payment) }]}
        />
      }
      footer={
        <ActionBar>
          <Button
            className="flex-1"
            icon="search"
            label={
              budget?.price
                ? t('search.upTo', { price: formatEuros(budget.price) })
                : t('search.label')
            }
            disabled={!budget?.price}
            onPress={() => router.dismissTo(getSearchHref({ maxPriceEur: budget?.price }))}
          />
        </ActionBar>
      }
    >
      <BuyerFields
        control={control}
        savingsHint={
          equity ? t('fields.equityHint', { equity: formatEuros(equity) }) : t('fields.savingsHint')
        }
      />
      {/* Results follow every field, so that their changing height never moves a focused one. */}
      <AssumptionFields control={control} />
      {budget && askingPrice !== undefined && (
        <PriceComparison askingPrice={askingPrice} maxPrice={budget.price} />
      )}
      {budget && <LimitCard finances={finances} budget={budget} taxRates={taxRates} />}
      {budget && budget.price > 0 && (
        <BreakdownList
          title={t('breakdown.title')}
          items={[
            {
              label: t('breakdown.loan'),
              detail: t('breakdown.fromBank'),
              value: formatEuros(budget.loanAmount),
            },
            {
              label: t('breakdown.deposit'),
              detail: t('breakdown.fromSavings'),
              value: formatEuros(budget.downPayment),
            },
            {
              label: t('breakdown.costs'),
              detail: t('breakdown.fromSavings'),
              value: formatEuros(budget.purchaseCosts),
            },
          ]}
          total={{
            label: t('breakdown.total'),
            value: formatEuros(budget.price + budget.purchaseCosts),
          }}
        />
      )}
      <EstimateNote
        message={t('note')}
        sources={[taxRates.purchase, taxRates.notary].map(
          ({ source, year }) => `${source} (${year})`,
        )}
      />
    </CalculatorPage>
  );
}

export function AffordabilityScreen(): ReactElement {
  const { t } = useTranslation('affordability');
  return (
    <PrefillGate title={t('title')}>
      {(prefill) => (
        <TaxRatesGate title={t('title')}>
          {(taxRates) => <AffordabilityCalculator prefill={prefill} taxRates={taxRates} />}
        </TaxRatesGate>
      )}
    </PrefillGate>
  );
}
