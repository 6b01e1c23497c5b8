import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { FieldFrame } from '../FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoizeField } from './memoizeField';

interface MultiChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly { value: string; label: string }[];
}

/** The form value is the array of the selected options' values. */
export const MultiChoiceField = memoizeField(function MultiChoiceField<
  Values extends FieldValues,
  Output,
>({ control, name, label, hint, options }: MultiChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'checkmark' : undefined}
              selected={isSelected}
              onPress={() => field.onChange(xor(selectedValues, [option.value]))}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
});
