import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { answerPrompt } from '../support/lock';
import { waitForStoredTexts } from '../support/storage';

test('deleting the account removes it from the server and the phone', async ({ page, account }) => {
  const home = await createHome(account);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await waitForStoredTexts(page, [home.id, account.email]);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await answerPrompt(page, 'Accept');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
  await expect(account.callApi('GET', '/me')).rejects.toThrow('401');
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .not.toMatch(new RegExp([account.userId, account.email, home.id].join('|')));
});
