import { readFile } from 'node:fs/promises';

import { appraiseHome } from '../support/appraisals';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

const APPRAISAL_BUTTON = { name: 'Refresh appraisal (3 coins)' };

test('a paid appraisal refines factor by factor, replaces the estimate and costs 3 coins', async ({
  page,
  account,
}) => {
  const { id } = await createHome(account, { floor: 4, lift: true, condition: 'renovated' });
  await page.goto(`/homes/${id}?section=value`);

  await page.getByRole('button', APPRAISAL_BUTTON).click();
  await page.getByRole('button', { name: 'Use 3 coins' }).click();

  await expect(page.getByLabel(/^4th floor, \+/)).toBeVisible();
  await expect(page.getByText('Suggested asking price', { exact: true })).toBeVisible();
  const { valuation } = await account.callApi('GET', `/homes/${id}`);
  await expect(page.getByText(`€${valuation.askingPrice.toLocaleString('en-US')}`)).toBeVisible();
  await expect(page.getByText('You have 2 coins.')).toBeVisible();
});

test(
  'in airplane mode the home stays visible and the appraisal is disabled with a notice',
  { tag: '@acceptance' },
  async ({ page, context, account }) => {
    const { id, address } = await createHome(account);
    await page.goto(`/homes/${id}?section=value`);
    await expect(page.getByRole('button', APPRAISAL_BUTTON)).toBeEnabled();

    await context.setOffline(true);

    await expect(page.getByRole('button', APPRAISAL_BUTTON)).toBeDisabled();
    await expect(page.getByText('Services that use coins need a connection.')).toBeVisible();
    await expect(page.getByRole('heading', { name: address })).toBeVisible();
  },
);

test('sharing an appraisal hands over its PDF', async ({ page, account }) => {
  const { id } = await createHome(account);
  await appraiseHome(account, id);
  await page.goto(`/homes/${id}?section=value`);
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share the PDF report' }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
