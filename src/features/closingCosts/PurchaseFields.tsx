import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PurchaseRules } from '@/api';
import { FieldRow } from '@/features/calculators';
import { Card } from '@/ui';
import { ChoiceField, NumberField } from '@/ui/form';

import type { PurchaseControl } from './schema';

interface PurchaseFieldsProps {
  control: PurchaseControl;
  rules: PurchaseRules;
}

export function PurchaseFields({ control, rules }: PurchaseFieldsProps): ReactElement {
  const { t } = useTranslation(['closingCosts', 'common']);
  const isFirstHome = useWatch({ control, name: 'isFirstHome' });
  const amountProps = { control, kind: 'amount', unit: '€' } as const;

  return (
    <Card className="gap-3">
      <FieldRow>
        <NumberField {...amountProps} name="price" label={t('fields.price')} />
        <NumberField {...amountProps} name="loanAmount" placeholder="0" label={t('fields.loan')} />
      </FieldRow>
      <NumberField
        {...amountProps}
        name="cadastralIncome"
        label={t('fields.income')}
        hint={t('fields.incomeHint')}
      />
      <ChoiceField
        control={control}
        name="isFirstHome"
        label={t('fields.kind')}
        hint={t('fields.firstHomeHint')}
        options={[
          { value: true, label: t('fields.firstHome') },
          { value: false, label: t('fields.otherHome') },
        ]}
      />
      {isFirstHome && (
        <ChoiceField
          control={control}
          name="isLuxury"
          label={t('fields.luxury', { categories: rules.luxuryCategories.join(', ') })}
          hint={t('fields.luxuryHint')}
          options={[
            { value: true, label: t('common:yes') },
            { value: false, label: t('common:no') },
          ]}
        />
      )}
      <NumberField
        {...amountProps}
        name="fees"
        label={t('fields.fees')}
        hint={t('fields.feesHint')}
      />
    </Card>
  );
}
