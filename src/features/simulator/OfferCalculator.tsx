import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BreakdownList,
  CalculatorPage,
  EstimateNote,
  FieldRow,
  getPrefillPrice,
  ResultCard,
  type Prefill,
} from '@/features/calculators';
import { useLoanAssumptions } from '@/features/listings';
import { useFormatter } from '@/format';
import { Card, SectionHeading } from '@/ui';
import { NumberField } from '@/ui/form';

import { STATUTE_DATE } from './legalBasis';
import { computeOfferCost, type LoanOffer } from './loanOffer';
import { Projections } from './Projections';
import { offerSchema, type OfferValues } from './schemas';

/** A ratio. Upfront costs near the principal give a TAEG of dozens of digits. */
const MAX_DISPLAYED_TAEG = 1;

interface OfferCalculatorProps {
  control: Control<OfferValues, unknown, LoanOffer>;
  prefill: Prefill;
  modeSwitch: ReactNode;
}

export function OfferCalculator({
  control,
  prefill,
  modeSwitch,
}: OfferCalculatorProps): ReactElement {
  const { t } = useTranslation(['simulator', 'mortgage']);
  const { formatEuros, formatPercent } = useFormatter();
  const values = useWatch({ control });
  const offer = useMemo(() => offerSchema.safeParse(values).data, [values]);
  // The schedule and its chart may lag behind a keystroke; the result card may not.
  const deferredOffer = useDeferredValue(offer);
  const cost = offer && computeOfferCost(offer);
  const { downPaymentPct } = useLoanAssumptions();
  const price = getPrefillPrice(prefill);

  function formatTaeg(taeg: number | undefined): string {
    if (taeg !== undefined && taeg > MAX_DISPLAYED_TAEG) {
      const limit = formatPercent(MAX_DISPLAYED_TAEG, { fractionDigits: 0 });
      return t('offer.taegAbove', { limit });
    }
    return formatPercent(taeg, { fractionDigits: 2 });
  }

  return (
    <CalculatorPage
      title={t('title')}
      prefill={prefill}
      result={
        <ResultCard
          label={t('mortgage:monthlyPayment')}
          value={formatEuros(cost?.payment, { cents: true })}
          figures={[
            { label: t('offer.taeg'), value: formatTaeg(cost?.taeg) },
            { label: t('mortgage:totalInterest'), value: formatEuros(cost?.totalInterest) },
          ]}
        />
      }
    >
      {modeSwitch}
      <Card className="gap-2">
        <NumberField
          control={control}
          name="principal"
          kind="amount"
          unit="€"
          label={t('offer.principal')}
          hint={
            price === undefined
              ? undefined
              : t('offer.principalHint', {
                  percent: 100 - downPaymentPct,
                  price: formatEuros(price),
                })
          }
        />
        <FieldRow>
          <NumberField
            control={control}
            name="annualRatePct"
            kind="rate"
            unit="%"
            label={t('offer.rate')}
            hint={t('offer.rateHint')}
          />
          <NumberField control={control} name="termYears" kind="integer" label={t('offer.term')} />
        </FieldRow>
      </Card>
      <Card className="gap-2">
        <SectionHeading title={t('offer.costsTitle')} subtitle={t('offer.costsSubtitle')} />
        <FieldRow>
          <NumberField
            control={control}
            name="upfrontCosts"
            kind="amount"
            unit="€"
            label={t('offer.upfrontCosts')}
            hint={t('offer.upfrontCostsHint')}
          />
          <NumberField
            control={control}
            name="monthlyCosts"
            kind="amount"
            unit="€"
            label={t('offer.monthlyCosts')}
            hint={t('offer.monthlyCostsHint')}
          />
        </FieldRow>
      </Card>
      <BreakdownList
        title={t('offer.breakdown')}
        items={[
          { label: t('mortgage:form.principal'), value: formatEuros(offer?.principal) },
          { label: t('mortgage:totalInterest'), value: formatEuros(cost?.totalInterest) },
          { label: t('offer.totalFees'), value: formatEuros(cost?.totalFees) },
        ]}
        total={{ label: t('offer.totalPaid'), value: formatEuros(cost?.totalPaid) }}
      />
      {deferredOffer && <Projections terms={deferredOffer} />}
      <EstimateNote date={STATUTE_DATE} message={t('offer.note')} sources={[t('offer.source')]} />
    </CalculatorPage>
  );
}
