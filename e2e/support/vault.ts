import type { Page } from '@playwright/test';

import { english } from '../../src/i18n/en';
import { italian } from '../../src/i18n/it';

async function getVaultTexts(page: Page) {
  const language = await page.evaluate(() => navigator.language);
  return (language.startsWith('it') ? italian : english).vault;
}

async function submitRecoveryCode(page: Page, code: string, buttonName: string) {
  const { recoveryCode } = await getVaultTexts(page);
  const field = page.getByRole('textbox', { name: recoveryCode });
  await field.fill(code);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await field.waitFor({ state: 'detached' });
}

/** Completes the open screen that shows a new recovery code, and returns the code. */
export async function confirmRecoveryCode(page: Page) {
  const { show, confirm } = await getVaultTexts(page);
  const code = (await page.getByTestId('recovery-code').innerText()).replace(/\W+/g, '-');
  await page.getByRole('button', { name: show.continue }).click();
  await submitRecoveryCode(page, code, confirm.submit);
  return code;
}

/** Makes the vault of a new account ready, and returns its recovery code. */
export async function setUpVault(page: Page) {
  await page.goto('/vault');
  return confirmRecoveryCode(page);
}

/** Completes the open screen of a locked vault. */
export async function unlockVault(page: Page, code: string) {
  const { locked } = await getVaultTexts(page);
  await submitRecoveryCode(page, code, locked.unlock);
}

/** Removes the account key from the secure store's stand-in. The vault is locked after a reload. */
export async function removeAccountKey(page: Page, userId: string) {
  await page.evaluate((name) => localStorage.removeItem(name), `vaultKey.${userId}`);
}
