import { randomUUID } from 'node:crypto';

import { request, type Page } from '@playwright/test';

import { API_URL } from './urls';

export function generateEmail() {
  return `user.${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a function that calls the API, rejects on an error status and parses the body. */
async function createApiCaller(extraHTTPHeaders = {}) {
  const context = await request.newContext({ baseURL: API_URL, extraHTTPHeaders });
  return async (method: string, path: string, data?: object, options = {}) => {
    const response = await context.fetch(path, {
      method,
      data,
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  };
}

export async function readSignInCode(identifier: string): Promise<string> {
  const callApi = await createApiCaller();
  const { code } = await callApi('GET', '/dev/sign-in-code', undefined, { params: { identifier } });
  return code;
}

/** Signs in through the API, which creates the account when `email` is new. */
export async function createAccount(email = generateEmail(), deviceName = 'iPhone 16') {
  const callPublicApi = await createApiCaller();
  await callPublicApi('POST', '/auth/code', { email });
  const code = await readSignInCode(email);
  const { user, ...tokens } = await callPublicApi('POST', '/auth/verify', {
    email,
    code,
    deviceName,
  });
  const callApi = await createApiCaller({ Authorization: `Bearer ${tokens.accessToken}` });
  return { email, userId: user.id, tokens, callApi };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** Stores the session of `account` in the secure store's stand-in, as a sign-in would. */
export async function storeSession(page: Page, { userId, tokens }: Account) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ userId, tokens }),
  );
}
