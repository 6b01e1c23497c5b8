import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CapitalGainsRules } from '@/api';
import { formatRate } from '@/features/mortgage';
import { getToday, useFormatter } from '@/format';
import { Card, SectionHeading } from '@/ui';
import { ChoiceField, DateField, NumberField } from '@/ui/form';

import { ACQUISITIONS } from './capitalGains';
import { needsGainFields, type SaleControl } from './schema';

interface GainFieldsProps {
  control: SaleControl;
  rules: CapitalGainsRules;
}

export function GainFields({ control, rules }: GainFieldsProps): ReactElement {
  const { t } = useTranslation(['proceeds', 'common']);
  const formatter = useFormatter();
  const values = useWatch({ control });
  const labelKey = values.acquisition === 'gift' ? 'gift' : 'purchase';
  const amountProps = { control, kind: 'amount', unit: '€' } as const;
  const dateProps = { control, clearable: true, min: '1900-01-01', max: getToday() };

  return (
    <Card className="gap-3">
      <SectionHeading title={t('tax.title')} />
      <ChoiceField
        control={control}
        name="acquisition"
        label={t('fields.acquisition')}
        options={ACQUISITIONS.map((value) => ({ value, label: t(`fields.${value}`) }))}
      />
      {values.acquisition !== 'inheritance' && (
        <ChoiceField
          control={control}
          name="wasMainResidence"
          label={t('fields.mainResidence')}
          hint={t('fields.mainResidenceHint', { years: rules.superbonusTaxableYears })}
          options={[
            { value: true, label: t('common:yes') },
            { value: false, label: t('common:no') },
          ]}
        />
      )}
      {needsGainFields(values) && (
        <>
          <DateField {...dateProps} name="purchaseDate" label={t(`fields.date.${labelKey}`)} />
          <NumberField
            {...amountProps}
            name="purchasePrice"
            label={t(`fields.purchasePrice.${labelKey}`)}
          />
          <NumberField
            {...amountProps}
            name="deductibleCosts"
            placeholder="0"
            label={t('fields.deductibleCosts')}
            hint={t('fields.deductibleCostsHint')}
          />
          <DateField
            {...dateProps}
            name="superbonusEndDate"
            label={t('fields.superbonus')}
            hint={t('fields.superbonusHint')}
          />
          <NumberField
            control={control}
            name="taxRatePct"
            kind="rate"
            unit="%"
            placeholder={formatter.formatInput(rules.flatRatePct, 'rate')}
            label={t('fields.rate')}
            hint={t('fields.rateHint', { rate: formatRate(rules.flatRatePct, formatter) })}
          />
        </>
      )}
    </Card>
  );
}
