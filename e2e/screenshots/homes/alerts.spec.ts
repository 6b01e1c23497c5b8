import { simulateValueChange } from '../../support/alerts';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { API_URL } from '../../support/urls';

test('empty, arriving and listed', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account);
  const otherHome = await createHome(account, { address: 'Piazza di Spagna 26', areaM2: 140 });
  await page.goto('/alerts');
  const homesButton = page.getByRole('button', { name: translate('alerts:empty.action') });
  await expect(homesButton).toBeVisible();
  await saveScreenshot('alerts-empty');

  await homesButton.click();
  await simulateValueChange(account, otherHome.id, '2014-2');
  await simulateValueChange(account, home.id);
  const viewButton = page.getByRole('button', {
    name: translate('alerts:toast.action'),
    exact: true,
  });
  await expect(viewButton).toBeVisible();
  await saveScreenshot('alerts-arriving');

  await page.goto('/alerts');
  await expect(page.getByText(translate('alerts:today'), { exact: true })).toBeVisible();
  await saveScreenshot('alerts-list');

  await page.context().setOffline(true);
  await saveScreenshot('alerts-offline');
});

test('loading and failed', async ({ page, account: _account, translate, saveScreenshot }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/alerts*`, (route) => failure.then(() => route.abort()));
  await page.goto('/alerts');
  await expect(page.getByRole('heading', { name: translate('alerts:title') })).toBeVisible();
  await saveScreenshot('alerts-loading');

  failRequests();
  await expect(page.getByText(translate('alerts:loadFailed'))).toBeVisible();
  await saveScreenshot('alerts-failed');
});
