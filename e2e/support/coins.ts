import type { Page } from '@playwright/test';

import type { Account } from './accounts';

export function setCoinBalance(account: Account, balance: number) {
  return account.callApi('PUT', '/dev/coins', { balance });
}

/** Makes the next paid job of `account` fail. */
export function failNextJob(account: Account) {
  return account.callApi('POST', '/dev/ai/fail-next-job');
}

/** Presses the confirm button of the open cost sheet. */
export function confirmCost(
  page: Page,
  translate: (key: string, values?: object) => string,
  cost: number,
) {
  return page
    .getByRole('button', { name: translate('jobs:sheet.confirm', { count: cost }) })
    .click();
}

/** Presses the smallest pack's price, then `choice` in the store's stand-in. */
export async function buySmallestPack(
  page: Page,
  choice: 'Buy' | 'Approve later' | 'Decline' | 'Cancel' = 'Buy',
) {
  await page
    .getByRole('button', { name: /^(Buy|Acquista) \d+/ })
    .first()
    .click();
  await page
    .getByRole('dialog', { name: 'Test store' })
    .getByRole('button', { name: choice })
    .click();
}
