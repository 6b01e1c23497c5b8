import sortBy from 'lodash/sortBy';

import type { Alert } from './useAlerts';

function getBargainRank(alert: Alert): number | null {
  return alert.kind === 'bargain' ? alert.bargainRank : null;
}

/** Sorts the ranked bargains among themselves, best first. Every other alert keeps its index. */
export function sortBargains(alerts: Alert[]): Alert[] {
  const bargains = sortBy(alerts.filter(getBargainRank), getBargainRank);
  return alerts.flatMap((alert) => (getBargainRank(alert) ? bargains.splice(0, 1) : [alert]));
}
