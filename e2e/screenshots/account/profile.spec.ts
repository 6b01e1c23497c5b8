import { createAccount } from '../../support/accounts';
import { test } from '../../support/fixtures';

test('saving a name', async ({ page, account, translate, saveScreenshot }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: translate(key) }).click();
  await page.goto('/profile');
  await page.getByText(account.email).waitFor();
  await pressButton('profile:account.addName');
  await page.getByLabel(translate('profile:name.label')).fill('Maria Chiara De Santis');
  await saveScreenshot('profile-1-name');

  await pressButton('common:save');
  await page.getByText(translate('profile:name.saved')).waitFor();
  await saveScreenshot('profile-2-named');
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
});
