import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function fillNewHome(page: Page, query: string, suggestion: RegExp) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add your first home' }).click();
  await page.getByRole('searchbox', { name: 'Address' }).fill(query);
  await page.getByRole('button', { name: suggestion }).first().click();
  await page.getByLabel('Gross area').fill('80');
}

test('address and area alone give a free estimate in the right zone', async ({ page, account }) => {
  await fillNewHome(page, 'via del pigneto 83', /^Via del Pigneto 83/);
  await expect(getVisibleText(page, /Pigneto.*€3,700\/m²/)).toBeVisible();

  await page.getByRole('button', { name: 'See the estimate' }).click();

  await expect(getVisibleText(page, 'Free quick estimate')).toBeVisible();
  await expect(getVisibleText(page, '€296,000')).toBeVisible();
  expect((await account.callApi('GET', '/homes')).items).toMatchObject([{ zoneId: 'H501-C30' }]);
});

test(
  '80 m² in a €4,000 zone is estimated at €320,000 for free',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await fillNewHome(page, 'via di monte del gallo 49', /^Via di Monte del Gallo 49/);

    await page.getByRole('button', { name: 'See the estimate' }).click();

    await expect(getVisibleText(page, '€320,000')).toBeVisible();
    expect((await account.callApi('GET', '/homes')).items[0].zone.medianEurM2).toBe(4000);
    await expect(getVisibleText(page, 'Free quick estimate')).toBeVisible();
    expect(await account.callApi('GET', '/coins')).toMatchObject({ balance: 5, available: 5 });
  },
);

test('a home outside the covered cities is saved without an estimate', async ({
  page,
  account,
}) => {
  const address = 'Via Toledo 12, Napoli';
  await fillNewHome(page, address, /as typed/);

  await page.getByRole('button', { name: 'Save home' }).click();

  await expect(getVisibleText(page, 'Valuation not yet available in this city')).toBeVisible();
  expect((await account.callApi('GET', '/homes')).items).toMatchObject([{ address, lat: null }]);
});

test('editing the condition re-estimates the home', async ({ page, account }) => {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}`);

  await page.getByRole('button', { name: 'Edit home' }).click();
  await page.getByRole('radio', { name: 'Renovated' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getVisibleText(page, '€329,744')).toBeVisible();
});
