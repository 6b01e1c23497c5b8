import { expect, test } from '../support/fixtures';

test('a buyer with no home checks an asking price', async ({ page, account: _account }) => {
  await page.goto('/tools');
  await page.getByRole('button', { name: /Check any home/ }).click();
  await page.getByLabel('Address', { exact: true }).fill('via del pigneto 83');
  await page.getByRole('button', { name: /^Via del Pigneto 83/ }).click();
  await page.getByLabel('Area', { exact: true }).fill('80');
  await page.getByLabel('Asking price').fill('330000');
  await page.getByRole('button', { name: 'Get the estimate' }).click();

  await expect(page.getByText('€296,000')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'A fair price' })).toBeVisible();

  await page.getByRole('button', { name: /Mortgage simulator.*€330,000/ }).click();
  await expect(page).toHaveURL(/tools\/mortgage\?price=330000/);
});
