import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillCategory } from '@/api';
import { Chip, FieldFrame } from '@/ui';

import type { BillFieldProps } from './schema';
import { BILL_CATEGORIES, CATEGORY_STYLES, CATEGORY_UNITS } from '../categories';

export function CategoryField({
  form: { control, getValues, setValue },
}: BillFieldProps): ReactElement {
  const { t } = useTranslation('bills');
  const { field, fieldState } = useController({ control, name: 'category' });

  function selectCategory(category: BillCategory): void {
    if (category === field.value) return;
    const hasConsumption = getValues('consumption') !== '';
    // The unit of a prefilled consumption does not derive from a category.
    const keepsUnit = hasConsumption && field.value === null;
    field.onChange(category);
    if (keepsUnit) return;
    // A null unit hides the consumption field, which must stay visible while it holds text.
    const fallbackUnit = hasConsumption ? getValues('unit') : null;
    setValue('unit', CATEGORY_UNITS[category][0] ?? fallbackUnit);
  }

  return (
    <FieldFrame label={t('form.category')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('form.category')} className="flex-row flex-wrap gap-2">
        {BILL_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={CATEGORY_STYLES[category].icon}
            label={t(`categories.${category}`)}
            selected={category === field.value}
            onPress={() => selectCategory(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
