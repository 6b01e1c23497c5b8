import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './accounts';

const DAY_MS = 86_400_000;

/** Proposes the UTC `hours` of the day after tomorrow through the API. */
export function proposeVisit(proposer: Account, threadId: string, hours: number[]) {
  const times = hours.map((hour) =>
    new Date(new Date(Date.now() + 2 * DAY_MS).setUTCHours(hour, 30, 0, 0)).toISOString(),
  );
  return proposer.callApi('POST', `/chats/${threadId}/visits`, { id: randomUUID(), times });
}

/** Selects `times`, such as `10:30`, on the third day of the open proposal sheet. */
export async function chooseVisitTimes(page: Page, times: string[]) {
  const sheet = page.getByRole('dialog').last();
  await sheet.getByRole('radio').nth(2).click();
  for (const name of times) await sheet.getByRole('checkbox', { name }).click();
}
