import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/ui';

import type { FilterFieldsProps } from './filterForm';

const FLAG_ICONS = {
  isBargain: 'pricetag-outline',
  hasVerifiedSeller: 'shield-checkmark-outline',
  hasPhotos: 'images-outline',
  hasFloorPlan: 'grid-outline',
  hasExactLocation: 'location-outline',
  hasEnergyCertificate: 'leaf-outline',
} as const;

export function FlagField({
  control,
  name,
}: FilterFieldsProps & { name: keyof typeof FLAG_ICONS }): ReactElement {
  const { t } = useTranslation('market');
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      icon={FLAG_ICONS[name]}
      label={t(`flag.${name}`)}
      detail={t(`flagDetail.${name}`)}
      value={field.value ?? false}
      onValueChange={field.onChange}
    />
  );
}
