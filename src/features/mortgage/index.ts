export { getMortgageHref } from './hrefs';
export { getDebt, getEquity } from './loanStatus';
export { buildSchedule } from './schedule';
