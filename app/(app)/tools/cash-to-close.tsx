export { ClosingCostsScreen as default } from '@/features/closingCosts';
