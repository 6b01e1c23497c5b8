import type { Account } from './accounts';

/** Runs the daily check as if the home had last been valued in `semester`. No zone changes. */
export function simulateValueChange(account: Account, homeId: string, semester = '2024-1') {
  return account.callApi('POST', `/dev/homes/${homeId}/value-change`, { semester });
}
