import { buySmallestPack } from '../../support/coins';
import { expect, test } from '../../support/fixtures';

test('the wallet and a top-up', async ({ page, account: _account, translate, saveScreenshot }) => {
  await page.goto('/wallet');
  await expect(page.getByText(translate('coins:topUp.title'))).toBeVisible();

  await buySmallestPack(page, 'Decline');
  await saveScreenshot('coins-declined');

  await buySmallestPack(page);
  await expect(page.getByText(translate('coins:reason.purchase'), { exact: true })).toBeVisible();
  await page.getByText(translate('coins:reason.welcome')).scrollIntoViewIfNeeded();
  await saveScreenshot('coins-history');

  await page.context().setOffline(true);
  await page.getByTestId('coin-balance').scrollIntoViewIfNeeded();
  await saveScreenshot('coins-offline');
});
