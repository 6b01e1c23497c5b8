export { CountUp } from './CountUp';
export { DivergingBar } from './DivergingBar';
export { LineChart, type TimeTick } from './LineChart';
export { Sparkline } from './Sparkline';
export { useEntranceProgress } from './useEntranceProgress';
