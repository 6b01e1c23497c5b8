import { buySmallestPack } from '../../support/coins';
import { expect, test } from '../../support/fixtures';
import { API_URL } from '../../support/urls';

test('the wallet and a top-up', async ({ page, account: _account, translate, saveScreenshot }) => {
  await page.goto('/wallet');
  await expect(page.getByText(translate('coins:topUp.title'))).toBeVisible();
  await saveScreenshot('coins-wallet');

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

test('loading and failed', async ({ page, account: _account, translate, saveScreenshot }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/coins`, (route) => failure.then(() => route.abort()));
  await page.goto('/wallet');
  await expect(page.getByRole('heading', { name: translate('coins:title') })).toBeVisible();
  await saveScreenshot('coins-loading');

  failRequests();
  await expect(page.getByText(translate('coins:loadFailed'))).toBeVisible();
  await saveScreenshot('coins-failed');
});
