import type { Page } from '@playwright/test';

import type { Account } from '../support/accounts';
import { READING_TIMEOUT_MS, renderBillFile } from '../support/billFiles';
import { failNextJob, setCoinBalance } from '../support/coins';
import { chooseFile } from '../support/fileDialog';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test.describe.configure({ timeout: 2 * READING_TIMEOUT_MS });

async function openScanSheet(page: Page, account: Account) {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}?section=finances`);
  await page.getByRole('button', { name: 'Scan bill (2 coins)' }).click();
  return home;
}

test(
  'with one coin, a scan shows its cost and asks for a top-up',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await setCoinBalance(account, 1);

    await openScanSheet(page, account);

    await expect(page.getByText('2 coins', { exact: true })).toBeVisible();
    await expect(page.getByText('You need 1 more coin to scan this bill.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Top up coins' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Camera' })).toBeHidden();
  },
);

test(
  'an engine error costs nothing and offers manual entry',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await failNextJob(account);
    await openScanSheet(page, account);

    await chooseFile(
      page.getByRole('button', { name: 'Camera' }),
      await renderBillFile(page, 'png'),
    );
    await page.getByRole('button', { name: 'Read the bill' }).click();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('button', { name: 'Add it manually, free' }).click();

    await expect(page.getByRole('heading', { name: 'New bill' })).toBeVisible();
    expect(await account.callApi('GET', '/coins')).toMatchObject({ balance: 5, available: 5 });
  },
);

test('a scanned bill is read from its second page', async ({ page, account }) => {
  await openScanSheet(page, account);
  const firstPage = await renderBillFile(page, 'png', ['amount']);
  await chooseFile(page.getByRole('button', { name: 'Camera' }), firstPage);
  const secondPage = await renderBillFile(page, 'png');
  await chooseFile(page.getByRole('button', { name: 'Add a page' }), secondPage);

  await page.getByRole('button', { name: 'Read the bill' }).click();

  await expect(page.getByText(/Page 2: “.*148,10/)).toBeVisible({ timeout: READING_TIMEOUT_MS });
});

for (const [source, format, sourceText] of [
  ['Gallery', 'png', /We read “.*148,10/],
  ['PDF', 'pdf', /Page 1: “.*148,10/],
] as const) {
  test(`a ${format} bill is read, confirmed after a restart and saved`, async ({
    page,
    account,
  }) => {
    const home = await openScanSheet(page, account);
    await chooseFile(
      page.getByRole('button', { name: source }),
      await renderBillFile(page, format),
    );
    await page
      .getByRole('heading', { name: 'Check your bill' })
      .waitFor({ timeout: READING_TIMEOUT_MS });

    await page.reload();
    await expect(page.getByText(sourceText)).toBeVisible();
    await page.getByRole('button', { name: 'Save bill' }).click();

    await expect
      .poll(async () => (await account.callApi('GET', `/homes/${home.id}/bills`)).items)
      .toMatchObject([
        {
          method: 'scan',
          category: 'gas',
          amount: 148.1,
          periodStart: '2026-03-01',
          periodEnd: '2026-04-30',
          consumption: 112,
          unit: 'Smc',
        },
      ]);
    expect(await account.callApi('GET', '/coins')).toMatchObject({ balance: 3 });
  });
}
