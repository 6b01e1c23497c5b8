import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { generateEmail, readSignInCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { generateWrongCode } from '../support/signIn';
import { API_URL } from '../support/urls';

async function requestEmailCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function typeCode(page: Page, readCode: () => Promise<string>) {
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(await readCode());
}

async function declineLockOffer(page: Page) {
  await page.getByRole('button', { name: 'Not now' }).click();
}

test('an email sign-in survives a restart', async ({ page }) => {
  const email = generateEmail().replace('@', '+casa@');
  await requestEmailCode(page, ` ${email.toUpperCase()} `);
  await typeCode(page, () => readSignInCode(email));
  await declineLockOffer(page);
  await expect(page).toHaveURL('/');

  await page.goto('/profile');

  await expect(page.getByText(email)).toBeVisible();
});

test('a mobile number signs in without its country code', async ({ page }) => {
  const subscriberNumber = randomInt(1_000_000, 10_000_000);
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await page.getByLabel('Mobile number').fill(`333 ${subscriberNumber}`);
  await page.keyboard.press('Enter');

  await typeCode(page, () => readSignInCode(`+39333${subscriberNumber}`));
  await declineLockOffer(page);

  await expect(page).toHaveURL('/');
});

test('a wrong code can be corrected', async ({ page }) => {
  const email = generateEmail();
  await requestEmailCode(page, email);
  await typeCode(page, () => generateWrongCode(email));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await typeCode(page, () => readSignInCode(email));
  await declineLockOffer(page);

  await expect(page).toHaveURL('/');
});

test('a request to an unreachable server can be retried', async ({ page }) => {
  await page.route(`${API_URL}/auth/code`, (route) => route.abort(), { times: 1 });
  await requestEmailCode(page, generateEmail());
  await expect(page.getByRole('alert')).toContainText('We can’t reach Soglia');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByLabel('Six-digit code')).toBeFocused();
});

test('a revoked session returns to sign-in with an explanation', async ({ page, account }) => {
  await account.callApi('POST', '/auth/sign-out');

  await page.goto('/profile');

  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('signing out revokes the session on the server', async ({ page, account }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  const signOutResponse = page.waitForResponse(`${API_URL}/auth/sign-out`);

  await page.getByRole('button', { name: 'Sign out on this phone' }).click();
  await signOutResponse;

  await expect(page).toHaveURL('/welcome');
  await expect(account.callApi('GET', '/me')).rejects.toThrow('401');
});
