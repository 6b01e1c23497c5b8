export { findLargestValue } from './bisection';
export { BreakdownList } from './BreakdownList';
export { CalculatorPage } from './CalculatorPage';
export { EstimateNote } from './EstimateNote';
export { FieldRow } from './FieldRow';
export { PrefillGate } from './PrefillGate';
export { ResultCard } from './ResultCard';
export { getPrefillPrice, type Prefill, type PrefillParams } from './usePrefill';
