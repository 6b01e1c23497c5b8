import type { Locator } from '@playwright/test';

import type { Account } from '../../support/accounts';
import { createBill } from '../../support/bills';
import { createEntry } from '../../support/entries';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const BILLS = [
  { category: 'gas', amount: 610, periodStart: '2026-01-01', periodEnd: '2026-03-14' },
  { category: 'gas', amount: 240, periodStart: '2026-03-15', periodEnd: '2026-11-30' },
  {
    category: 'gas',
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    consumption: 68,
    unit: 'Smc',
  },
  { category: 'electricity', amount: 790, periodStart: '2026-01-01', periodEnd: '2026-12-31' },
  { category: 'building', amount: 1020, periodStart: '2026-01-01', periodEnd: '2026-12-31' },
  { category: 'water', amount: 32.4, isCreditNote: true },
];

const ENTRIES = [
  { category: 'rent', amount: 1150, date: '2026-03-05', recurrence: 'monthly' },
  { category: 'insurance', amount: 210, date: '2026-06-12', recurrence: 'yearly' },
  {
    category: 'maintenance',
    amount: 380,
    date: '2026-10-19',
    label: 'Sostituzione della valvola della caldaia',
  },
];

async function createRentedHome(account: Account) {
  const home = await createHome(account, { isMainResidence: false, cadastralIncomeEur: 900 });
  await account.callApi('PUT', `/homes/${home.id}/mortgage`, {
    principal: 120_000,
    annualRatePct: 3,
    termMonths: 300,
    startDate: '2022-01-08',
  });
  for (const bill of BILLS) await createBill(account, home.id, bill);
  for (const entry of ENTRIES) await createEntry(account, home.id, entry);
  return home;
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('running costs, statement and entries', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: translate(key, values) });
  const home = await createRentedHome(account);
  await page.goto(`/homes/${home.id}?section=finances`);
  await expect(getButton('statement:title')).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: translate('statement:card.title') }));
  await saveScreenshot('statement-running-costs');
  await getButton('statement:yearPicker.label', { year: '' }).click();
  await saveScreenshot('statement-year-sheet');

  await page.goto(`/homes/${home.id}/statement?year=2026`);
  await expect(getButton('statement:export.action', { year: 2026 })).toBeVisible();
  await saveScreenshot('statement-year');
  await scrollToTop(page.getByText(translate('statement:year.byMonth')));
  await saveScreenshot('statement-months');
  await page.getByRole('button', { name: /^mar\w+ 2026/i }).click();
  await saveScreenshot('statement-month-sheet');

  await page.goto(`/homes/${home.id}/entries`);
  await expect(getButton('statement:categories.rent')).toBeVisible();
  await getButton('statement:categories.rent').click();
  await getButton('statement:delete.action').scrollIntoViewIfNeeded();
  await saveScreenshot('statement-entry-edit');
  await getButton('statement:delete.action').click();
  await saveScreenshot('statement-entry-delete');
});

test('an invalid entry', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}/entries`);
  await getButton('statement:entries.add').click();
  await getButton('common:save').click();
  await saveScreenshot('statement-entry-invalid');
});
