export { getChangeColor } from './changeColor';
export { describeFeature } from './factorText';
export { buildTimeTicks } from './history';
export { PeriodChips } from './PeriodChips';
export { ValueSection } from './ValueSection';
