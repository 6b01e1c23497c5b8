export { EquityCard } from './EquityCard';
export { getMortgageHref } from './hrefs';
export { getDebt, getEquity } from './loanStatus';
export { MortgageFormScreen } from './MortgageFormScreen';
export { MortgageRoute } from './MortgageRoute';
export { MortgageScreen } from './MortgageScreen';
export { buildSchedule } from './schedule';
export { ScheduleScreen } from './ScheduleScreen';
