import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRICE_RULES } from '@/features/homeAttributes';
import { useFormatter } from '@/format';
import { Chip, FieldFrame, RowGroup } from '@/ui';
import { NumberField } from '@/ui/form';

import type { FilterFieldsProps } from './filterForm';
import { FlagField } from './FlagField';

const COMMON_BUDGETS = [150_000, 250_000, 350_000, 500_000, 750_000, 1_000_000];

export function PriceFields({ control }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatEuros, formatInput } = useFormatter();
  const { field: maxPriceField } = useController({ control, name: 'maxPriceEur' });
  const fieldProps = { control, kind: PRICE_RULES.kind, unit: '€' };

  return (
    <View>
      <FieldFrame label={t('filters.upTo')}>
        <View className="flex-row flex-wrap gap-2">
          {COMMON_BUDGETS.map((euros) => {
            const text = formatInput(euros, PRICE_RULES.kind);
            const isSelected = maxPriceField.value === text;
            return (
              <Chip
                key={euros}
                label={formatEuros(euros, { compact: true })}
                selected={isSelected}
                onPress={() => maxPriceField.onChange(isSelected ? '' : text)}
              />
            );
          })}
        </View>
      </FieldFrame>
      <View className="flex-row gap-3">
        <NumberField
          {...fieldProps}
          name="minPriceEur"
          label={t('filters.minPrice')}
          className="flex-1"
        />
        <NumberField
          {...fieldProps}
          name="maxPriceEur"
          label={t('filters.maxPrice')}
          className="flex-1"
        />
      </View>
      <NumberField
        {...fieldProps}
        name="maxPriceEurM2"
        label={t('filters.maxUnitPrice')}
        unit="€/m²"
      />
      <RowGroup variant="plain">
        <FlagField control={control} name="isBargain" />
      </RowGroup>
    </View>
  );
}
