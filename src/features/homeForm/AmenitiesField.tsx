import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AMENITIES, type Amenity } from '@/features/homeAttributes';
import { Chip, FieldFrame, type IconName } from '@/ui';

import type { HomeControlProps } from './schema';

const AMENITY_ICONS: Record<Amenity, IconName> = {
  balcony: 'flower-outline',
  terrace: 'sunny-outline',
  garden: 'leaf-outline',
  cellar: 'wine-outline',
  parking: 'car-outline',
};

function AmenityChip({ control, name }: HomeControlProps & { name: Amenity }): ReactElement {
  const { t } = useTranslation('homes');
  const { field, formState } = useController({ control, name });
  // Toggling an unknown amenity twice leaves it unknown, and the form unchanged.
  const uncheckedValue = formState.defaultValues?.[name] === null ? null : false;

  return (
    <Chip
      role="checkbox"
      icon={AMENITY_ICONS[name]}
      label={t(`amenity.${name}`)}
      selected={field.value === true}
      onPress={() => field.onChange(field.value ? uncheckedValue : true)}
    />
  );
}

export function AmenitiesField({ control }: HomeControlProps): ReactElement {
  const { t } = useTranslation('homeForm');
  return (
    <FieldFrame label={t('amenities')} className="-mb-4">
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.map((amenity) => (
          <AmenityChip key={amenity} control={control} name={amenity} />
        ))}
      </View>
    </FieldFrame>
  );
}
