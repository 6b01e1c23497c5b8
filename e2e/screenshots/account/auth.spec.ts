import { generateEmail } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { generateWrongCode } from '../../support/signIn';
import { API_URL } from '../../support/urls';

test('an invalid phone number', async ({ page, translate, saveScreenshot }) => {
  await page.goto('/');
  await expect(page.getByText('Parioli')).toBeVisible();

  await page.getByRole('button', { name: translate('auth:welcome.continueWith.phone') }).click();
  await page.getByLabel(translate('auth:identifier.phone.label')).fill('06 1234');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('auth-phone-invalid');
});

test('email and code', async ({ page, request, translate, saveScreenshot }) => {
  const email = generateEmail();
  const codeField = page.getByLabel(translate('auth:code.label'));
  await page.goto('/sign-in?method=email');
  await page.getByLabel(translate('auth:identifier.email.label')).fill(email);
  await saveScreenshot('auth-email');

  await page.keyboard.press('Enter');
  await codeField.fill('482');
  await saveScreenshot('auth-code');

  const wrongCode = await generateWrongCode(email);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await codeField.fill(wrongCode);
    await expect(codeField).toBeEmpty();
  }
  await saveScreenshot('auth-code-wrong');

  await codeField.fill(wrongCode);
  await expect(page.getByText(translate('auth:errors.too_many_attempts'))).toBeVisible();
  await saveScreenshot('auth-code-exhausted');

  await page.getByRole('button', { name: translate('auth:code.resend') }).click();
  await expect(page.getByText(translate('auth:code.resent'))).toBeVisible();
  await saveScreenshot('auth-code-resent');

  for (let codeCount = 2; codeCount < 5; codeCount += 1) {
    await request.post(`${API_URL}/auth/code`, { data: { email } });
  }
  await page.getByRole('button', { name: translate('auth:code.email.change') }).click();
  await page.getByRole('button', { name: translate('auth:identifier.submit') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('auth-email-rate-limited');
});

test('unknown link and unreachable server', async ({ page, translate, saveScreenshot }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/unknown');
  await expect(page.getByText(translate('shell:notFound.title'))).toBeVisible();

  await page.getByRole('button', { name: translate('shell:notFound.openSignIn') }).click();
  await expect(page.getByText(translate('errors:network_error'))).toBeVisible();
  await saveScreenshot('auth-welcome-unreachable');
});

test('profile and ended session', async ({ page, account, translate, saveScreenshot }) => {
  await page.goto('/profile');
  await expect(page.getByText(account.email)).toBeVisible();

  await page.getByRole('button', { name: translate('auth:signOut.label') }).click();
  await saveScreenshot('profile-sign-out');
  await page.getByRole('button', { name: translate('auth:signOut.cancel') }).click();

  await page.getByRole('button', { name: translate('profile:theme.label') }).click();
  await saveScreenshot('profile-theme');

  await account.callApi('POST', '/auth/sign-out');
  await page.reload();
  await expect(page.getByText(translate('auth:welcome.sessionExpired'))).toBeVisible();
  await saveScreenshot('auth-welcome-session-ended');
});
