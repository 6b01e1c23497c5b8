export { FinancesSection } from './FinancesSection';
