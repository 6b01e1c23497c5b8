import { createAccount } from '../../support/accounts';
import { test } from '../../support/fixtures';
import { API_URL } from '../../support/urls';

test('name, identifier and sources', async ({ page, account, translate, saveScreenshot }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: translate(key) }).click();
  await page.goto('/profile');
  await page.getByText(account.email).waitFor();
  await pressButton('profile:account.addName');
  await page.getByLabel(translate('profile:name.label')).fill('Maria Chiara De Santis');
  await saveScreenshot('profile-1-name');

  await pressButton('common:save');
  await page.getByText(translate('profile:name.saved')).waitFor();
  await saveScreenshot('profile-2-named');

  await page.goto('/account/identifier?method=phone');
  await page.getByLabel(translate('auth:identifier.phone.label')).waitFor();
  await saveScreenshot('profile-3-add-phone');

  await page.goto('/profile');
  await page.getByText(/^Soglia \d/).scrollIntoViewIfNeeded();
  await saveScreenshot('profile-4-about');

  await pressButton('legal:sources.title');
  await saveScreenshot('profile-5-sources');
});

test('signed-in devices', async ({ page, account, translate, saveScreenshot }) => {
  const name = 'Galaxy S24 Ultra';
  await createAccount(account.email, 'iPad Air');
  await createAccount(account.email, name);
  await page.goto('/account/devices');
  await page.getByText(name).waitFor();
  await saveScreenshot('profile-6-devices');

  await page.getByLabel(translate('profile:devices.signOut.accessibleLabel', { name })).click();
  await saveScreenshot('profile-7-device-sign-out');

  await page.route(`${API_URL}/me/devices`, (route) => route.abort());
  await page.reload();
  await page.getByText(translate('errors:network_error')).last().waitFor();
  await saveScreenshot('profile-8-devices-unreachable');
});
