import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { makeModerator } from '../../support/passport';
import { API_URL } from '../../support/urls';

test('export and deletion', async ({ page, context, account, translate, saveScreenshot }) => {
  const pressButton = (key: string) =>
    page.getByRole('button', { name: translate(key), exact: true }).click();
  await createHome(account);
  await makeModerator(account);
  await page.goto('/profile');
  await page.getByText(account.email).waitFor();
  await saveScreenshot('account-1-profile');
  await page.getByText(translate('profile:messageEmails.label')).scrollIntoViewIfNeeded();
  await saveScreenshot('account-2-profile-settings');

  await page.getByText(translate('account:export.title')).click();
  await saveScreenshot('account-3-export');
  const download = page.waitForEvent('download');
  await pressButton('account:export.action');
  expect((await download).suggestedFilename()).toMatch(/^soglia-.*\.zip$/);

  await page.goto('/account/delete');
  await page.getByText(translate('account:deletion.lossesTitle')).waitFor();
  await saveScreenshot('account-4-deletion');
  await pressButton('account:deletion.action');
  await page.route(`${API_URL}/me`, (route) => route.abort());
  await pressButton('account:deletion.confirmation.confirm');
  await saveScreenshot('account-5-deletion-failed');

  await pressButton('account:deletion.confirmation.cancel');
  await context.setOffline(true);
  await saveScreenshot('account-6-deletion-offline');
});
