export { AccuracyLink } from './AccuracyLink';
export { AccuracyScreen } from './AccuracyScreen';
export { AppraisalBar } from './AppraisalBar';
export { AppraisalHistory } from './AppraisalHistory';
export { AppraisalJobScreen } from './AppraisalJobScreen';
export { AskingPriceCard } from './AskingPriceCard';
export { ComparableList } from './ComparableList';
