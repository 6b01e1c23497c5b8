import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const YEARLY_AMOUNTS = { electricity: 760, gas: 780, building: 1020 };

test('portfolio and Finances section with a mortgage and bills', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const home = await createHome(account, {
    purchasePriceEur: 252_000,
    purchaseDate: '2021-06-15',
    cadastralIncomeEur: 900,
    cadastralCategory: 'A/3',
    isMainResidence: false,
  });
  await account.callApi('PUT', `/homes/${home.id}/mortgage`, {
    principal: 200_000,
    annualRatePct: 3,
    termMonths: 300,
    startDate: '2021-06-15',
  });
  for (const [category, amount] of Object.entries(YEARLY_AMOUNTS)) {
    await account.callApi('POST', `/homes/${home.id}/bills`, {
      id: randomUUID(),
      category,
      amount,
      periodStart: moment().subtract(1, 'year').format('YYYY-MM-01'),
      periodEnd: moment().subtract(1, 'month').endOf('month').format('YYYY-MM-DD'),
    });
  }
  await createHome(account, {
    address: 'Via delle Sette Chiese 58',
    areaM2: 55,
    hasNoMortgage: true,
  });

  await page.goto('/');
  const hero = page.getByRole('button', { name: translate('portfolio:equity') });
  await expect(hero).toBeVisible();
  await saveScreenshot('finances-dashboard');

  await hero.click();

  await page.getByRole('button', { name: home.address }).click();
  const gainRow = page.getByRole('button', { name: translate('finances:gain.title') });
  await gainRow.evaluate((row) => row.scrollIntoView());
  await saveScreenshot('finances-section-ownership');

  await gainRow.click();
  await page
    .getByLabel(translate('finances:ownership.share'))
    .evaluate((field) => field.scrollIntoView());
  await saveScreenshot('finances-form-imu');
});

test('portfolio and Finances section with missing figures', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const home = await createHome(account);
  await createHome(account, { address: 'Via delle Sette Chiese 58', hasNoMortgage: true });
  await createHome(account, { address: 'Via Toledo 12, Napoli', lat: null, lng: null });

  await page.goto('/');
  const hero = page.getByRole('button', { name: translate('portfolio:equity') });
  await expect(hero).toBeVisible();
  await saveScreenshot('finances-partial-dashboard');

  await hero.click();
  await saveScreenshot('finances-partial-portfolio');

  await page.getByRole('button', { name: home.address }).click();
  await saveScreenshot('finances-partial-section');
});
