import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, NumberField } from '@/ui/form';

import type { BillFieldProps } from './schema';
import { CATEGORY_UNITS } from '../categories';

export function ConsumptionFields({ form: { control } }: BillFieldProps): ReactElement | null {
  const { t } = useTranslation('bills');
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  if (unit === null) return null;

  const options = union(CATEGORY_UNITS[category], [unit]).map((value) => ({ value, label: value }));
  return (
    <>
      <NumberField
        control={control}
        name="consumption"
        kind="measure"
        unit={unit}
        label={t('form.consumption')}
      />
      {options.length > 1 && (
        <ChoiceField control={control} name="unit" label={t('form.unit')} options={options} />
      )}
    </>
  );
}
