import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Each field subscribes to `name` alone, so a keystroke does not re-render the form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
