import { generateEmail, readSignInCode } from '../support/accounts';
import { simulateValueChange } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { setVisibility } from '../support/lock';
import {
  answerPermissionPrompt,
  runBackgroundTask,
  setInitialPermission,
} from '../support/notifications';

test('an alert raised in the background is notified once and opens its home', async ({
  page,
  account,
}) => {
  const home = await createHome(account);
  await setInitialPermission(page, 'undetermined');
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await answerPermissionPrompt(page, 'Allow');
  await page.getByRole('button', { name: 'See your homes' }).click();

  await setVisibility(page, 'hidden');
  await simulateValueChange(account, home.id);
  await runBackgroundTask(page);
  const notification = page.locator('body > button', { hasText: 'Value up' });
  await notification.click();
  await expect(page).toHaveURL(`/homes/${home.id}?section=value`);
  await expect.poll(() => account.callApi('GET', '/alerts')).toMatchObject({ unreadCount: 0 });

  await runBackgroundTask(page);
  await expect(notification).toHaveCount(0);
});

test('a link that is opened signed out resumes after sign-in', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/saved-searches');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(await readSignInCode(email));
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page).toHaveURL('/saved-searches');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/market');
});
