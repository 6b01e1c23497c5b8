import type { Page } from '@playwright/test';

import { API_URL } from '../support/urls';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Soglia-Request-Id': 'a1b2c3d4e5f6', 'Access-Control-Expose-Headers': '*' },
  json: { code: 'internal_server_error', message: 'Internal server error', fields: {} },
};

/**
 * Holds every API request except those to `allowedPaths`. Returns a function that answers the held
 * requests, and all later ones, with status 500.
 */
export async function holdRequests(page: Page, allowedPaths: string[]) {
  // The client's timeout would end the loading state before the last route is captured.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { configurable: true, set() {} });
  });
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    ({ origin, pathname }) => origin === API_URL && !allowedPaths.includes(pathname),
    (route) => failure.then(() => route.fulfill(SERVER_ERROR)),
  );
  return failRequests;
}
