import { zodResolver } from '@hookform/resolvers/zod';
import floor from 'lodash/floor';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaxRates } from '@/api';
import {
  CalculatorPage,
  EstimateNote,
  PrefillGate,
  ResultCard,
  type Prefill,
} from '@/features/calculators';
import { useLoanAssumptions } from '@/features/listings';
import { MISSING_VALUE, useFormatter } from '@/format';

import { AgencySaving } from './AgencySaving';
import { CostBreakdown } from './CostBreakdown';
import { computePurchaseCosts, getDisplayedTotal, type PurchaseCosts } from './purchaseCosts';
import { PurchaseFields } from './PurchaseFields';
import { buildFormValues, purchaseSchema } from './schema';
import { TaxRatesGate } from './TaxRatesGate';

function CostResult({ costs }: { costs: PurchaseCosts | undefined }): ReactElement {
  const { t } = useTranslation('closingCosts', { keyPrefix: 'result' });
  const { formatEuros } = useFormatter();
  if (!costs)
    return <ResultCard label={t('exact')} value={MISSING_VALUE} caption={t('incomplete')} />;
  return (
    <ResultCard
      label={t(costs.isUpperBound ? 'maximum' : 'exact')}
      value={formatEuros(getDisplayedTotal(costs))}
      caption={
        costs.isUpperBound
          ? t('minimum', { amount: formatEuros(floor(costs.minCashToClose, -2)) })
          : t('costs', { amount: formatEuros(costs.totalCosts) })
      }
    />
  );
}

interface ClosingCostsFormProps {
  prefill: Prefill;
  taxRates: TaxRates;
}

function ClosingCostsForm({ prefill, taxRates }: ClosingCostsFormProps): ReactElement {
  const { t } = useTranslation('closingCosts');
  const { purchase: rules, notary, agency } = taxRates;
  const { control, trigger } = useForm({
    resolver: zodResolver(purchaseSchema),
    defaultValues: buildFormValues(prefill, useLoanAssumptions(), rules, useFormatter()),
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const { data: purchase } = purchaseSchema.safeParse(values);
  const costs = purchase && computePurchaseCosts(purchase, taxRates);

  // The price bounds the loan, and react-hook-form revalidates only the edited field.
  useEffect(() => void trigger('loanAmount'), [trigger, values.price]);

  return (
    <CalculatorPage title={t('title')} prefill={prefill} result={<CostResult costs={costs} />}>
      <PurchaseFields control={control} rules={rules} />
      {purchase && costs && (
        <>
          <CostBreakdown purchase={purchase} costs={costs} />
          <AgencySaving price={purchase.price} agency={agency} />
        </>
      )}
      <EstimateNote
        message={t('note', { year: rules.year })}
        sources={[rules.source, notary.source]}
      />
    </CalculatorPage>
  );
}

export function ClosingCostsScreen(): ReactElement {
  const { t } = useTranslation('closingCosts');
  return (
    <TaxRatesGate title={t('title')}>
      {(taxRates) => (
        <PrefillGate title={t('title')}>
          {(prefill) => <ClosingCostsForm prefill={prefill} taxRates={taxRates} />}
        </PrefillGate>
      )}
    </TaxRatesGate>
  );
}
