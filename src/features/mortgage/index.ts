export { EquityCard } from './EquityCard';
export { formatRate } from './formatRate';
export { getMortgageHref } from './hrefs';
export { getDebt, getEquity, getLoanStatus } from './loanStatus';
export { MortgageFormScreen } from './MortgageFormScreen';
export { MortgageRoute } from './MortgageRoute';
export { MortgageScreen } from './MortgageScreen';
export { PaymentPreview } from './PaymentPreview';
export { buildSchedule, computeLoanCost, type LoanTerms, type ScheduleEntry } from './schedule';
export { SchedulePage } from './SchedulePage';
export { buildScheduleRows } from './scheduleRows';
export { ScheduleScreen } from './ScheduleScreen';
export {
  amountSchema,
  rateSchema,
  termMonthsSchema,
  termYearsSchema,
} from './schemas';
