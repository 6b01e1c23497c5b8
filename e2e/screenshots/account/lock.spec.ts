import { generateEmail, readSignInCode } from '../../support/accounts';
import { test } from '../../support/fixtures';
import { answerPrompt } from '../../support/lock';
import { API_URL } from '../../support/urls';

test('lock offer and lock screen', async ({ page, request, translate, saveScreenshot }) => {
  const email = generateEmail();
  await request.post(`${API_URL}/auth/code`, { data: { email } });
  await page.goto(`/code?method=email&identifier=${email}`);
  await page.getByLabel(translate('auth:code.label')).fill(await readSignInCode(email));
  const acceptButton = page.getByRole('button', { name: translate('lock:offer.accept') });
  await acceptButton.waitFor();
  await saveScreenshot('lock-1-offer');

  await acceptButton.click();
  await answerPrompt(page, 'Accept');
  await acceptButton.waitFor({ state: 'detached' });
  await page.reload();
  await answerPrompt(page, 'Refuse');
  await saveScreenshot('lock-2-locked');

  await page.getByRole('button', { name: translate('auth:signOut.label') }).click();
  await saveScreenshot('lock-3-sign-out');
});
