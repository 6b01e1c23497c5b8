import { buySmallestPack, setCoinBalance } from '../../support/coins';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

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

test('too few coins for a paid job', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account);
  await setCoinBalance(account, 1);
  await page.goto(`/homes/${home.id}?section=value`);
  await page.getByRole('button', { name: translate('appraisal:action.refresh') }).click();
  const topUpButton = page.getByRole('button', { name: translate('coins:topUp.title') });
  await expect(topUpButton).toBeVisible();
  await saveScreenshot('coins-insufficient');

  await topUpButton.click();
  await expect(page.getByText(translate('coins:topUp.subtitle'))).toBeVisible();
  await saveScreenshot('coins-top-up');
});
