import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { answerPrompt } from '../../support/lock';
import { API_URL } from '../../support/urls';

test('export and deletion', async ({ page, context, account, translate, saveScreenshot }) => {
  const pressButton = (key: string) =>
    page.getByRole('button', { name: translate(key), exact: true }).click();
  await createHome(account);
  await page.goto('/account/export');
  const download = page.waitForEvent('download');
  await pressButton('account:export.action');
  expect((await download).suggestedFilename()).toMatch(/^soglia-.*\.zip$/);

  await page.goto('/account/delete');
  await page.getByText(translate('account:deletion.lossesTitle')).waitFor();
  await pressButton('account:deletion.action');
  await saveScreenshot('account-4-deletion-confirmation');
  await page.route(`${API_URL}/me`, (route) => route.abort());
  await pressButton('account:deletion.confirmation.confirm');
  await answerPrompt(page, 'Accept');
  await saveScreenshot('account-5-deletion-failed');

  await pressButton('account:deletion.confirmation.cancel');
  await context.setOffline(true);
  await saveScreenshot('account-6-deletion-offline');
});
