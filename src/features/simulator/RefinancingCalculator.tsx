import type { ReactElement, ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BreakdownList,
  CalculatorPage,
  EstimateNote,
  FieldRow,
  ResultCard,
} from '@/features/calculators';
import type { Home } from '@/features/homes';
import type { LoanTerms } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { Card, SectionHeading } from '@/ui';
import { NumberField } from '@/ui/form';

import { STATUTE_DATE } from './legalBasis';
import { OwnLoanChips } from './OwnLoanChips';
import { computeRefinancing, type Refinancing, type RefinancingInputs } from './refinancing';
import { buildRemainingLoanValues, refinancingSchema, type RefinancingValues } from './schemas';

function RefinancingResult({ result }: { result: Refinancing | undefined }): ReactElement {
  const { t } = useTranslation('simulator');
  const { formatEuros } = useFormatter();
  const isLoss = result !== undefined && result.totalSaving < 0;

  function describeBreakEven(): string {
    if (!result) return t('refinancing.incomplete');
    if (result.breakEvenMonths === null) return t('refinancing.noSaving');
    if (result.breakEvenMonths === 0) return t('refinancing.immediateSaving');
    return t('refinancing.breakEven', { count: result.breakEvenMonths });
  }

  return (
    <ResultCard
      label={t(isLoss ? 'refinancing.totalLoss' : 'refinancing.totalSaving')}
      value={formatEuros(result && Math.abs(result.totalSaving))}
      caption={describeBreakEven()}
      figures={[
        {
          label: t('refinancing.paymentChange'),
          value: formatEuros(result && -result.monthlySaving, { cents: true, signed: true }),
        },
      ]}
    />
  );
}

interface RefinancingCalculatorProps {
  form: UseFormReturn<RefinancingValues, unknown, RefinancingInputs>;
  /** The home whose mortgage filled the form. */
  home: Home | undefined;
  onHomeChange: (home: Home) => void;
  modeSwitch: ReactNode;
}

export function RefinancingCalculator({
  form,
  home,
  onHomeChange,
  modeSwitch,
}: RefinancingCalculatorProps): ReactElement {
  const { t } = useTranslation(['simulator', 'mortgage']);
  const formatter = useFormatter();
  const { formatEuros } = formatter;
  const { control, getValues, reset } = form;
  const inputs = refinancingSchema.safeParse(useWatch({ control })).data;
  const result = inputs && computeRefinancing(inputs);

  function selectLoan(selectedHome: Home, loan: LoanTerms): void {
    onHomeChange(selectedHome);
    reset({ ...getValues(), ...buildRemainingLoanValues(loan, formatter) });
  }

  return (
    <CalculatorPage
      title={t('title')}
      prefill={{ home, isMissing: false }}
      result={<RefinancingResult result={result} />}
    >
      {modeSwitch}
      <Card className="gap-2">
        <SectionHeading title={t('refinancing.currentTitle')} />
        <OwnLoanChips selectedHomeId={home?.id} onSelect={selectLoan} />
        <NumberField
          control={control}
          name="principal"
          kind="amount"
          unit="€"
          label={t('mortgage:balance')}
        />
        <FieldRow>
          <NumberField
            control={control}
            name="annualRatePct"
            kind="rate"
            unit="%"
            label={t('refinancing.currentRate')}
          />
          <NumberField
            control={control}
            name="termMonths"
            kind="integer"
            label={t('mortgage:paymentsLeft')}
          />
        </FieldRow>
      </Card>
      <Card className="gap-2">
        <SectionHeading title={t('refinancing.newTitle')} />
        <FieldRow>
          <NumberField
            control={control}
            name="newRatePct"
            kind="rate"
            unit="%"
            label={t('refinancing.newRate')}
          />
          <NumberField
            control={control}
            name="costs"
            kind="amount"
            unit="€"
            label={t('refinancing.costs')}
            hint={t('refinancing.costsHint')}
          />
        </FieldRow>
      </Card>
      <BreakdownList
        title={t('refinancing.breakdown')}
        items={[
          {
            label: t('refinancing.currentPayment'),
            value: formatEuros(result?.currentPayment, { cents: true }),
          },
          {
            label: t('refinancing.newPayment'),
            value: formatEuros(result?.newPayment, { cents: true }),
          },
          { label: t('mortgage:event.interestSaved'), value: formatEuros(result?.interestSaving) },
          { label: t('refinancing.costs'), value: formatEuros(inputs && -inputs.costs) },
        ]}
        total={{ label: t('refinancing.netSaving'), value: formatEuros(result?.totalSaving) }}
      />
      <EstimateNote
        date={STATUTE_DATE}
        message={t('refinancing.note')}
        sources={[t('refinancing.source')]}
      />
    </CalculatorPage>
  );
}
