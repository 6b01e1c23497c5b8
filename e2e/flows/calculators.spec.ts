import { expect, test } from '../support/fixtures';

test('the simulator reproduces the published TAEG offline and lists its payments', async ({
  page,
  context,
  account: _account,
}) => {
  await page.goto('/tools/mortgage');
  await page.getByLabel('Loan amount').fill('200.000');
  await context.setOffline(true);

  await page.getByLabel('Rate (TAN)').fill('6');
  await page.getByLabel('Term in years').fill('20');
  await page.getByLabel('Upfront costs').fill('4000');
  await page.getByRole('button', { name: 'See every payment' }).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('result-card')).toBeInViewport();
  await expect(page.getByTestId('result-card')).toContainText(/€1,432\.86.*6\.43%/);

  await page.getByRole('button', { name: 'See every payment' }).click();
  await expect(page.getByText('€200,000 · 6% · 20 years')).toBeVisible();
  await expect(page.getByText('€199,567.14')).toBeVisible();
});

test('a budget opens the market at that price', async ({ page, account: _account }) => {
  await page.goto('/tools/affordability');
  await page.getByLabel('Net income').fill('4000');
  await page.getByLabel('Savings for the purchase').fill('71.200');

  await page.getByRole('button', { name: 'See homes up to €300,000' }).click();

  await expect(page).toHaveURL(/market.*maxPriceEur.*300000/);
});
