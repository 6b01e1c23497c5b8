import moment from 'moment';

import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';

test('a buyer works out the cash to close of a listing', async ({ page, account: _account }) => {
  const listing = await createPublishedListing(await createAccount(), { priceEur: 300_000 });
  await page.goto(`/listings/${listing.id}`);

  await page.getByRole('button', { name: /Cash to close.*€71,200/ }).click();
  await page.getByLabel('Cadastral income').fill('900');
  await page.getByLabel('Notary and bank fees').fill('4000');

  await expect(page.getByTestId('result-card')).toContainText('€66,779');
  await expect(page.getByText('You save about €10,980')).toBeVisible();
});

test('a seller works out the proceeds of a listed home', async ({ page, account }) => {
  const purchaseDate = moment().subtract(2, 'years').format('YYYY-MM-DD');
  const { homeId } = await createPublishedListing(account, {
    priceEur: 300_000,
    home: { purchasePriceEur: 250_000, purchaseDate, isMainResidence: false },
  });
  await page.goto(`/tools/proceeds?homeId=${homeId}`);
  await expect(page.getByTestId('result-card')).toContainText('€287,000');

  await page.getByRole('radio', { name: 'Inherited' }).click();
  await page.getByLabel('Mortgage left').fill('320000');

  await expect(page.getByTestId('result-card')).toContainText('short by€20,000');
});
