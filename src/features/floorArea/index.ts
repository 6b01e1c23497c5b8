export { MeasureAreaButton } from './MeasureAreaButton';
