import type { ComponentProps, ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextField } from '../TextField';
import type { FieldProps } from './fieldProps';

type InputProps = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'defaultValue' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
>;

export type FormTextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  InputProps & { formatOnBlur?: (text: string) => string };

/** Binds the text field primitive to a form value of type string. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatOnBlur,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleBlur(): void {
    const formattedText = formatOnBlur?.(value) ?? value;
    if (formattedText !== value) onChange(formattedText);
    onBlur();
  }

  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={handleBlur}
    />
  );
}
