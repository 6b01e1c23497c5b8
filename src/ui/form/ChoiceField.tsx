import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { FieldFrame } from '../FieldFrame';
import type { IconName } from '../Icon';
import type { FieldProps } from './fieldProps';
import { memoizeField } from './memoizeField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly { value: string | number | boolean | null; label: string; icon?: IconName }[];
  /** Whether pressing the selected option sets the value to null. */
  clearable?: boolean;
}

export const ChoiceField = memoizeField(function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  clearable = false,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Chip
              key={String(option.value)}
              role="radio"
              icon={option.icon}
              label={option.label}
              selected={isSelected}
              onPress={() => field.onChange(isSelected && clearable ? null : option.value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
});
