export { ChoiceField } from './ChoiceField';
export { NumberField } from './NumberField';
export { optionalNumber, optionalText, requiredNumber, requiredText } from './schemas';
export { StepperField } from './StepperField';
export { FormTextField } from './FormTextField';
export { YesNoField } from './YesNoField';
