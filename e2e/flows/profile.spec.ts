import { randomInt } from 'node:crypto';

import { createAccount, readSignInCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a display name is saved in the account', async ({ page, account }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByLabel('Display name').fill(' Niccolò  D’Amico ');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Niccolò D’Amico' })).toBeVisible();
  expect(await account.callApi('GET', '/me')).toMatchObject({ displayName: 'Niccolò D’Amico' });
});

test('a mobile number is added by code', async ({ page, account }) => {
  const phone = `+39333${randomInt(1_000_000, 10_000_000)}`;
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Add a mobile number' }).click();
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();

  await page.keyboard.type(await readSignInCode(phone));

  await expect(page).toHaveURL('/profile');
  expect(await account.callApi('GET', '/me')).toMatchObject({ email: account.email, phone });
});

test('another device is signed out remotely', async ({ page, account }) => {
  const otherSession = await createAccount(account.email, 'Pixel 8');
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await page.getByRole('button', { name: 'Sign out Pixel 8' }).click();

  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(page.getByText('No other devices')).toBeVisible();
  await expect(otherSession.callApi('GET', '/me')).rejects.toThrow('401');
});
