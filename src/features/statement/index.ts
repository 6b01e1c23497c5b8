export { getStatementHref } from './hrefs';
export { RunningCostsCard } from './RunningCostsCard';
export { StatementScreen } from './StatementScreen';
export { useLatestCosts } from './useStatement';
