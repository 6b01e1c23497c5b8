import type { Account } from './accounts';
import { runJob } from './jobs';

/** Pays for an appraisal through the API, and returns its job once it has succeeded. */
export function appraiseHome(account: Account, homeId: string) {
  return runJob(account, '/ai/appraisal', { homeId, expectedCost: 3 });
}
