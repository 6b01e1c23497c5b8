import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test('an owner enters the purchase and the cadastral income, and sees the gain and the IMU', async ({
  page,
  account,
}) => {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}?section=finances`);

  await page.getByRole('button', { name: 'Add the purchase price' }).click();
  await page.getByLabel('Purchase price').fill(String(home.valuation.value - 40_000));
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByLabel('Cadastral income').fill('900,00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Estimated gain' })).toContainText('+€40,000');
  await expect(page.getByRole('button', { name: 'Estimated IMU' })).toContainText('€1,723.68');
  await expect
    .poll(() => account.callApi('GET', `/homes/${home.id}`))
    .toMatchObject({ cadastralIncomeEur: 900, isMainResidence: false });
});

test('a newly added home is in view on the Homes tab', async ({ page, account }) => {
  await createHome(account, { address: 'Piazza di Spagna 26' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Add a home' }).click();
  await page.getByRole('searchbox').fill('via del pigneto 83');
  await page.getByRole('button', { name: 'Via del Pigneto 83' }).first().click();
  await page.getByLabel('Gross area').fill('80');
  await page.getByRole('button', { name: 'See the estimate' }).click();
  await expect(page).toHaveURL(/section=value/);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Via del Pigneto 83' })).toBeInViewport({
    ratio: 1,
  });
});
