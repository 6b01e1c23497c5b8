import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { type NumberKind, parseNumber, useFormatter } from '@/format';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { memoizeField } from './memoizeField';

type NumberFieldProps<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & {
  kind: NumberKind;
  unit?: string;
  allowNegative?: boolean;
};

function getKeyboardType(kind: NumberKind, allowNegative: boolean): KeyboardTypeOptions {
  // No numeric keypad of iOS has a minus key.
  if (allowNegative) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return kind === 'integer' ? 'number-pad' : 'decimal-pad';
}

/** The form value is the typed text; `requiredNumber` and `optionalNumber` parse it. */
export const NumberField = memoizeField(function NumberField<Values extends FieldValues, Output>({
  kind,
  unit,
  allowNegative = false,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { formatInput } = useFormatter();

  function reformatText(text: string): string {
    const result = parseNumber(text, kind);
    return result.ok ? formatInput(result.value, kind) : text;
  }

  return (
    <FormTextField
      keyboardType={getKeyboardType(kind, allowNegative)}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      suffix={unit}
      formatOnBlur={reformatText}
      {...fieldProps}
    />
  );
});
