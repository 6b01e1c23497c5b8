import { readFile } from 'node:fs/promises';

import { createBill } from '../support/bills';
import { createEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test(
  'a €90 gas bill added manually appears in the statement of its month',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const home = await createHome(account);
    await page.goto(`/homes/${home.id}?section=finances`);
    await page.getByRole('button', { name: 'Add manually' }).click();
    await page.getByRole('radio', { name: 'Gas' }).click();
    await page.getByLabel('Amount').fill('90');
    await page.getByLabel('Period start').fill('2026-03-01');
    await page.getByLabel('Period end').fill('2026-03-31');
    await page.getByRole('button', { name: 'Save bill' }).click();

    await expect(page.getByRole('heading', { name: 'March 2026' })).toContainText('€90.00');
    await expect(page.getByRole('button', { name: 'Gas' })).toContainText('€90.00');
    await page.getByRole('button', { name: 'Income statement' }).click();
    await expect(page.getByLabel('March 2026: income —, costs €90, net −€90')).toBeVisible();
    await expect(page.getByLabel('April 2026: income —, costs —, net —')).toBeVisible();
  },
);

test('monthly rent counts in every month until its end date', async ({ page, account }) => {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}/entries`);
  await page.getByRole('button', { name: 'Add income or a cost' }).click();
  await page.getByRole('radio', { name: 'Rent received' }).click();
  await page.getByLabel('Amount').fill('950');
  await page.getByRole('radio', { name: 'Every month' }).click();
  await page.getByLabel('First payment').fill('2026-01-31');
  await page.getByLabel('Ends on').fill('2026-03-31');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('**/entries');
  await expect
    .poll(() => account.callApi('GET', `/homes/${home.id}/entries`))
    .toMatchObject({ items: [{ amount: 950 }] });

  await page.goto(`/homes/${home.id}/statement?year=2026`);

  await expect(page.getByLabel('income €950')).toHaveCount(3);
});

test('the exported CSV keeps a formula as text and a cost as a number', async ({
  page,
  account,
}) => {
  const home = await createHome(account);
  await createBill(account, home.id);
  await createEntry(account, home.id, {
    category: 'rent',
    label: '=1+1; più',
    amount: 1250.5,
    date: '2026-03-05',
  });
  await page.goto(`/homes/${home.id}/statement?year=2026`);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 2026 as CSV' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');

  expect(csv.split('\r\n')).toEqual([
    '\ufeffYear;Month;"Type";"Category";"Description";"Detail";Amount (€)',
    `2026;3;"Income";"Rent received";"'=1+1; più";"5 Mar";1250,50`,
    '2026;3;"Cost";"Gas";"1 Mar – 31 Mar 2026";"";-90,00',
    '',
  ]);
});
