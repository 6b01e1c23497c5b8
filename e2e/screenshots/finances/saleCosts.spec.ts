import type { Page } from '@playwright/test';
import moment from 'moment';

import { createAccount } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { createPublishedListing } from '../../support/listings';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('cash to close', async ({ page, account: _account, translate, saveScreenshot }) => {
  const listing = await createPublishedListing(await createAccount(), { priceEur: 300_000 });
  await page.goto(`/listings/${listing.id}`);
  const tile = page.getByRole('button', { name: translate('closingCosts:tileLabel') });
  await expect(page.getByText(translate('listing:description.title'))).toBeVisible();
  await tile.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot('cash-to-close-tile');

  await tile.click();
  await saveScreenshot('cash-to-close-range');

  await page.getByLabel(translate('closingCosts:fields.income')).fill('900');
  await scrollToHeading(page, translate('closingCosts:breakdown.title'));
  await saveScreenshot('cash-to-close-breakdown');
});

test('proceeds', async ({ page, account, translate, saveScreenshot }) => {
  const purchaseDate = moment().subtract(4, 'years').format('YYYY-MM-DD');
  const home = await createHome(account, { purchasePriceEur: 220_000, purchaseDate });
  await account.callApi('PUT', `/homes/${home.id}/mortgage`, {
    principal: 160_000,
    annualRatePct: 3,
    termMonths: 300,
    startDate: purchaseDate,
  });
  await page.goto(`/tools/proceeds?homeId=${home.id}`);
  await page.getByLabel(translate('proceeds:fields.costs')).fill('900');
  await saveScreenshot('proceeds-form');

  await scrollToHeading(page, translate('proceeds:tax.title'));
  await saveScreenshot('proceeds-tax');

  await scrollToHeading(page, translate('proceeds:breakdown.title'));
  await saveScreenshot('proceeds-breakdown');
});
