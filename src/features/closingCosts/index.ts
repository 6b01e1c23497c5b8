export { AgencySaving } from './AgencySaving';
export { CashToCloseTile } from './CashToCloseTile';
export { ClosingCostsScreen } from './ClosingCostsScreen';
export { getClosingCostsHref } from './hrefs';
export { computePurchaseCosts } from './purchaseCosts';
export { TaxRatesGate } from './TaxRatesGate';
