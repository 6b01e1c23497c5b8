export { SaleEventCard } from './SaleEventCard';
export { SaleTimelineScreen } from './SaleTimelineScreen';
export { StageBar } from './StageBar';
