import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AREA_RULES, CONDITIONS, PROPERTY_TYPES } from '@/features/homeAttributes';
import { FILTER_AMENITIES } from '@/features/searchFilters';
import { ChoiceField, MultiChoiceField, NumberField } from '@/ui/form';

import type { FilterFieldsProps } from './filterForm';

export function FeatureFields({ control }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation(['market', 'homes']);
  const areaProps = { control, kind: AREA_RULES.kind, unit: 'm²', className: 'flex-1' };
  const anyOption = { value: null, label: t('filters.any') };

  function buildMinimumOption(min: number): { value: number; label: string } {
    return { value: min, label: t('filters.atLeast', { min }) };
  }

  return (
    <View>
      <View className="flex-row gap-3">
        <NumberField {...areaProps} name="minAreaM2" label={t('filters.minArea')} />
        <NumberField {...areaProps} name="maxAreaM2" label={t('filters.maxArea')} />
      </View>
      <ChoiceField
        control={control}
        name="minRooms"
        label={t('homes:fact.rooms')}
        options={[anyOption, ...[2, 3, 4, 5].map(buildMinimumOption)]}
      />
      <ChoiceField
        control={control}
        name="minBathrooms"
        label={t('homes:fact.bathrooms')}
        options={[anyOption, ...[2, 3].map(buildMinimumOption)]}
      />
      <MultiChoiceField
        control={control}
        name="amenities"
        label={t('filters.amenities')}
        options={FILTER_AMENITIES.map((value) => ({ value, label: t(`amenity.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="minFloor"
        label={t('homes:fact.floor')}
        options={[
          anyOption,
          { value: 0, label: t('summary.noBasement') },
          ...[1, 3].map(buildMinimumOption),
        ]}
      />
      <MultiChoiceField
        control={control}
        name="propertyTypes"
        label={t('homes:fact.propertyType')}
        options={PROPERTY_TYPES.map((value) => ({
          value,
          label: t(`homes:propertyType.${value}`),
        }))}
      />
      <MultiChoiceField
        control={control}
        name="conditions"
        label={t('homes:fact.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`homes:condition.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="minEnergyClass"
        label={t('homes:fact.energyClass')}
        options={[
          anyOption,
          ...['B', 'D', 'F'].map((min) => ({ value: min, label: t('filters.orBetter', { min }) })),
        ]}
      />
    </View>
  );
}
