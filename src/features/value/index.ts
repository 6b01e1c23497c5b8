export { getChangeColor } from './changeColor';
export { buildTimeTicks } from './history';
export { PeriodChips } from './PeriodChips';
export { ValueSection } from './ValueSection';
