export { AddBillBar } from './AddBillBar';
export { FinancesSection } from './FinancesSection';
