import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnergyClass } from '@/api';
import type { ColorName } from '@/theme';
import { FieldFrame, Text, Touchable } from '@/ui';
import type { FieldProps } from '@/ui/form';

interface ClassOption {
  energyClass: EnergyClass;
  fill: string;
  /** Has a contrast of at least 4.5 on `fill`. */
  textColor: ColorName;
}

/** The green-to-red scale of the energy certificate, the same in both colour schemes. */
const OPTION_ROWS: ClassOption[][] = [
  [
    { energyClass: 'A4', fill: '#0B6B3A', textColor: 'white' },
    { energyClass: 'A3', fill: '#12803F', textColor: 'white' },
    { energyClass: 'A2', fill: '#2FA84F', textColor: 'black' },
    { energyClass: 'A1', fill: '#5DBB46', textColor: 'black' },
    { energyClass: 'A', fill: '#5DBB46', textColor: 'black' },
  ],
  [
    { energyClass: 'B', fill: '#A3CF3B', textColor: 'black' },
    { energyClass: 'C', fill: '#E3DF2F', textColor: 'black' },
    { energyClass: 'D', fill: '#FBC92B', textColor: 'black' },
    { energyClass: 'E', fill: '#F79E24', textColor: 'black' },
    { energyClass: 'F', fill: '#F0712A', textColor: 'black' },
    { energyClass: 'G', fill: '#D92B27', textColor: 'white' },
  ],
];

interface ClassTileProps extends ClassOption {
  isSelected: boolean;
  onChange: (energyClass: EnergyClass | null) => void;
}

function ClassTile({
  energyClass,
  fill,
  textColor,
  isSelected,
  onChange,
}: ClassTileProps): ReactElement {
  const { t } = useTranslation('homeForm');
  return (
    <Touchable
      role="radio"
      aria-label={t('energy.classOption', { energyClass })}
      aria-checked={isSelected}
      onPress={() => onChange(isSelected ? null : energyClass)}
      className="min-h-12 flex-1 items-center justify-center overflow-hidden rounded-xl bg-inset pb-1"
      style={isSelected && { backgroundColor: fill }}
    >
      <Text weight="bold" color={isSelected ? textColor : 'foreground'}>
        {energyClass}
      </Text>
      <View className="absolute inset-x-0 bottom-0 h-1.5" style={{ backgroundColor: fill }} />
    </Touchable>
  );
}

export function EnergyClassField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactElement {
  const { t } = useTranslation(['homeForm', 'homes']);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const label = t('homes:fact.energyClass');

  return (
    <FieldFrame label={label} hint={t('energy.classHint')} error={error?.message}>
      <View role="radiogroup" aria-label={label} className="mb-1 gap-1.5">
        {OPTION_ROWS.map((options, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1.5">
            {options.map((option) => (
              <ClassTile
                key={option.energyClass}
                isSelected={option.energyClass === value}
                onChange={onChange}
                {...option}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
