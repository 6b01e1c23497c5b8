import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaxRates } from '@/api';
import { CalculatorPage, EstimateNote, ResultCard, type Prefill } from '@/features/calculators';
import { AgencySaving } from '@/features/closingCosts';
import { getToday, MISSING_VALUE, useFormatter } from '@/format';

import { GainFields } from './GainFields';
import { computeProceeds, type Proceeds } from './proceeds';
import { ProceedsBreakdown } from './ProceedsBreakdown';
import { SaleFields } from './SaleFields';
import { buildFormValues, parseSale, saleSchema } from './schema';

function ProceedsResult({ proceeds }: { proceeds: Proceeds | undefined }): ReactElement {
  const { t } = useTranslation('proceeds', { keyPrefix: 'result' });
  const { formatEuros } = useFormatter();
  if (!proceeds)
    return <ResultCard label={t('kept')} value={MISSING_VALUE} caption={t('incomplete')} />;
  return (
    <ResultCard
      label={t(proceeds.sellerAmount < 0 ? 'shortfall' : 'kept')}
      value={formatEuros(Math.abs(proceeds.sellerAmount))}
      caption={t(proceeds.tax.amount === null ? 'beforeTax' : 'afterTax')}
    />
  );
}

interface ProceedsFormProps {
  prefill: Prefill;
  taxRates: TaxRates;
}

export function ProceedsForm({ prefill, taxRates }: ProceedsFormProps): ReactElement {
  const { t } = useTranslation('proceeds');
  const { capitalGains: rules, agency } = taxRates;
  const { control } = useForm({
    resolver: zodResolver(saleSchema),
    defaultValues: buildFormValues(prefill, useFormatter()),
    mode: 'onTouched',
  });
  const sale = parseSale(useWatch({ control }));
  const proceeds = sale && computeProceeds(sale, getToday(), rules);

  return (
    <CalculatorPage
      title={t('title')}
      prefill={prefill}
      result={<ProceedsResult proceeds={proceeds} />}
    >
      <SaleFields control={control} />
      <GainFields control={control} rules={rules} />
      {sale && proceeds && (
        <>
          <ProceedsBreakdown sale={sale} proceeds={proceeds} />
          <AgencySaving price={(sale.price * sale.sharePct) / 100} agency={agency} />
        </>
      )}
      <EstimateNote
        message={t('note', { year: rules.year })}
        sources={[rules.source, agency.source]}
      />
    </CalculatorPage>
  );
}
