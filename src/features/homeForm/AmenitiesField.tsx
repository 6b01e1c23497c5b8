import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldFrame, type IconName } from '@/ui';

import type { HomeControlProps } from './schema';

const AMENITIES = [
  { name: 'balcony', icon: 'flower-outline' },
  { name: 'terrace', icon: 'sunny-outline' },
  { name: 'garden', icon: 'leaf-outline' },
  { name: 'cellar', icon: 'wine-outline' },
  { name: 'parking', icon: 'car-outline' },
] as const satisfies { name: string; icon: IconName }[];

function AmenityChip({
  control,
  name,
  icon,
}: HomeControlProps & (typeof AMENITIES)[number]): ReactElement {
  const { t } = useTranslation('homes');
  const { field, formState } = useController({ control, name });
  // Toggling an unknown amenity twice leaves it unknown, and the form unchanged.
  const uncheckedValue = formState.defaultValues?.[name] === null ? null : false;

  return (
    <Chip
      role="checkbox"
      icon={icon}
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
          <AmenityChip key={amenity.name} control={control} {...amenity} />
        ))}
      </View>
    </FieldFrame>
  );
}
