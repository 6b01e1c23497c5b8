import { simulateValueChange } from '../../support/alerts';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

test('an arriving alert', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account);
  const otherHome = await createHome(account, { address: 'Piazza di Spagna 26', areaM2: 140 });
  await page.goto('/alerts');
  const homesButton = page.getByRole('button', { name: translate('alerts:empty.action') });
  await expect(homesButton).toBeVisible();

  await homesButton.click();
  await simulateValueChange(account, otherHome.id, '2014-2');
  await simulateValueChange(account, home.id);
  const viewButton = page.getByRole('button', {
    name: translate('alerts:toast.action'),
    exact: true,
  });
  await expect(viewButton).toBeVisible();
  await saveScreenshot('alerts-arriving');
});
