export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export type { FieldProps } from './fieldProps';
export { MultiChoiceField } from './MultiChoiceField';
export { NumberField } from './NumberField';
export {
  optionalDate,
  optionalNumber,
  optionalText,
  requiredDate,
  requiredNumber,
  requiredText,
} from './schemas';
export { StepperField } from './StepperField';
export { FormTextField } from './FormTextField';
export { YesNoField } from './YesNoField';
