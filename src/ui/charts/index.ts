export { BarChart } from './BarChart';
export { CountUp } from './CountUp';
export { DivergingBar } from './DivergingBar';
export { LineChart, type TimeTick } from './LineChart';
export { ProportionBar } from './ProportionBar';
export { Ring } from './Ring';
export { Sparkline } from './Sparkline';
export { useEntranceProgress } from './useEntranceProgress';
