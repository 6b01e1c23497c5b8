import union from 'lodash/union';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BillCategory } from '@/api';
import { ChoiceField, NumberField } from '@/ui/form';

import type { BillFieldProps } from './schema';
import { CATEGORY_UNITS } from '../categories';

const ALL_UNITS = union(...Object.values(CATEGORY_UNITS));

function listUnits(category: BillCategory | null, unit: string | null): string[] {
  const categoryUnits = category ? CATEGORY_UNITS[category] : [];
  if (unit !== null) return union(categoryUnits, [unit]);
  return categoryUnits.length > 0 ? categoryUnits : ALL_UNITS;
}

/** `children` are hidden with the fields, for a category that has no meter. */
export function ConsumptionFields({
  form: { control, formState },
  children,
}: PropsWithChildren<BillFieldProps>): ReactElement | null {
  const { t } = useTranslation('bills');
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  if (unit === null && !formState.defaultValues?.consumption) return null;

  const options = listUnits(category, unit).map((value) => ({ value, label: value }));
  return (
    <>
      <NumberField
        control={control}
        name="consumption"
        kind="measure"
        unit={unit ?? undefined}
        label={t('form.consumption')}
      />
      {children}
      {(options.length > 1 || unit === null) && (
        <ChoiceField
          control={control}
          name="unit"
          label={t('form.unit')}
          hint={unit === null ? t('errors.unitRequired') : undefined}
          options={options}
        />
      )}
    </>
  );
}
