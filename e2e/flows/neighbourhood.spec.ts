import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test('a home and a searched address open their neighbourhood reports', async ({
  page,
  account,
}) => {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}`);
  await page.getByRole('button', { name: /Neighbourhood report/ }).click();
  await expect(page.getByText(/^\d+ of 213$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Pigneto.*Linea C/s }).first()).toBeVisible();

  await page.goto('/tools/neighbourhood');
  await page.getByRole('searchbox').fill('Piazza di Spagna 26');
  await page
    .getByRole('button', { name: /Piazza di Spagna 26/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Health' }).click();
  await expect(page.getByRole('button', { name: /Emergency room/ })).toContainText(/\d\sk?m/);
});
