import { test } from '../../support/fixtures';
import { answerPrompt } from '../../support/lock';
import { removeAccountKey, setUpVault } from '../../support/vault';

test('recovery code, unlock and reset', async ({ page, account, translate, saveScreenshot }) => {
  const pressButton = (key) =>
    page.getByRole('button', { name: translate(`vault:${key}`) }).click();
  const waitForText = (key) => page.getByText(translate(key)).waitFor();

  await page.goto('/vault');
  await waitForText('vault:show.title');
  await saveScreenshot('vault-1-code');
  await pressButton('show.continue');
  await saveScreenshot('vault-2-confirm');
  await pressButton('confirm.showAgain');
  await saveScreenshot('vault-3-code-again');

  await setUpVault(page);
  await removeAccountKey(page, account.userId);
  await page.goto('/vault');
  await page.getByRole('textbox').fill('7K2M-9QXD-4TWB-0H6R-Z3N8-1VCF');
  await pressButton('locked.unlock');
  await waitForText('errors:wrong_recovery_code');
  await saveScreenshot('vault-5-locked');
  await pressButton('reset.label');
  await saveScreenshot('vault-6-reset');

  const word = translate('vault:reset.word');
  await page.getByLabel(translate('vault:reset.fieldLabel', { word })).fill(word);
  await pressButton('reset.confirm');
  await answerPrompt(page, 'Accept');
  await waitForText('vault:show.title');
  await removeAccountKey(page, account.userId);
  await page.reload();
  await waitForText('vault:otherPhone.title');
  await saveScreenshot('vault-7-other-phone');
});
