export { getClosingCostsHref } from './hrefs';
export { computePurchaseCosts, estimateAgencyFee } from './purchaseCosts';
