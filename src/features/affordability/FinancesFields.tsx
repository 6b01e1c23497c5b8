import { useState, type ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/features/calculators';
import { formatRate } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { Card, Icon, Row, RowGroup, SectionHeading, SwitchRow } from '@/ui';
import { NumberField } from '@/ui/form';

import type { BuyerFinances } from './budget';
import { assumptionsSchema, type FinancesValues } from './schemas';

interface FieldsProps {
  control: Control<FinancesValues, unknown, BuyerFinances>;
}

export function BuyerFields({
  control,
  savingsHint,
}: FieldsProps & { savingsHint: string }): ReactElement {
  const { t } = useTranslation('affordability');
  return (
    <Card className="gap-2">
      <FieldRow>
        <NumberField
          control={control}
          name="netIncome"
          kind="amount"
          unit="€"
          label={t('fields.netIncome')}
          hint={t('fields.netIncomeHint')}
        />
        <NumberField
          control={control}
          name="otherDebts"
          kind="amount"
          unit="€"
          label={t('fields.otherDebts')}
          hint={t('fields.otherDebtsHint')}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="savings"
        kind="amount"
        unit="€"
        label={t('fields.savings')}
        hint={savingsHint}
      />
      <RowGroup variant="plain">
        <Controller
          control={control}
          name="isFirstHome"
          render={({ field }) => (
            <SwitchRow
              label={t('fields.isFirstHome')}
              detail={t('fields.isFirstHomeHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </Card>
  );
}

/** Starts as a summary row, which keeps the results near the buyer's own fields. */
export function AssumptionFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('affordability');
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: assumptions } = assumptionsSchema.safeParse(useWatch({ control }));

  if (!assumptions && !isExpanded) setIsExpanded(true);
  if (assumptions && !isExpanded) {
    const loanText = t('assumptions.loan', {
      rate: formatRate(assumptions.annualRatePct, formatter),
      count: assumptions.termYears,
    });
    const capsText = t('assumptions.caps', {
      paymentToIncome: formatRate(assumptions.paymentToIncomePct, formatter),
      loanToValue: formatRate(assumptions.loanToValuePct, formatter),
    });
    return (
      <RowGroup>
        <Row
          icon="options"
          label={t('assumptions.title')}
          detail={`${loanText}\n${capsText}`}
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Card className="gap-2">
      <SectionHeading title={t('assumptions.title')} subtitle={t('assumptions.subtitle')} />
      <FieldRow>
        <NumberField
          control={control}
          name="annualRatePct"
          kind="rate"
          unit="%"
          label={t('assumptions.rate')}
        />
        <NumberField
          control={control}
          name="termYears"
          kind="integer"
          label={t('assumptions.term')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="paymentToIncomePct"
          kind="rate"
          unit="%"
          label={t('assumptions.paymentToIncome')}
          hint={t('assumptions.paymentToIncomeHint')}
        />
        <NumberField
          control={control}
          name="loanToValuePct"
          kind="rate"
          unit="%"
          label={t('assumptions.loanToValue')}
          hint={t('assumptions.loanToValueHint')}
        />
      </FieldRow>
    </Card>
  );
}
