import { readFile } from 'node:fs/promises';

import { confirmCost } from '../support/coins';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test.beforeEach(async ({ page, account, translate }) => {
  await createHome(account, { areaM2: 80, rooms: 3, bathrooms: 1 });
  await page.goto('/tools');
  await page.getByRole('button', { name: /Renovation quote.*3 coins/ }).click();
  await page.getByRole('button', { name: 'New quote' }).click();
  await page.getByRole('radio', { name: 'Bathroom' }).click();
  await page.getByRole('button', { name: 'Get quote (3 coins)' }).click();
  await confirmCost(page, translate, 3);
  await expect(page.getByText('€7,547', { exact: true })).toBeVisible();
});

test('three coins buy line items at the official prices', async ({ page, account }) => {
  await page.getByRole('button', { name: /Bathroom refit/ }).click();

  await expect(page.getByText('A7.03.03 · 6 m² × €29.19')).toBeVisible();
  expect(await account.callApi('GET', '/coins')).toMatchObject({ balance: 2 });
});

test('a quote is shared as a PDF', async ({ page }) => {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  expect(await readFile(await (await downloadPromise).path(), 'latin1')).toMatch(/^%PDF/);
});

test('a new quote is listed and opens offline', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  const savedQuote = page.getByRole('button', { name: /€7,547/ });
  await expect(savedQuote).toBeVisible();
  await page.context().setOffline(true);

  await savedQuote.click();

  await expect(page.getByText('Plan for €6,400 to €9,400')).toBeVisible();
});
