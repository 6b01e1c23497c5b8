export { ChoiceField } from './ChoiceField';
export { NumberField } from './NumberField';
export { optionalNumber, optionalText, requiredNumber, requiredText } from './schemas';
export { StepperField } from './StepperField';
export { TextField } from './TextField';
export { YesNoField } from './YesNoField';
