import type { Page } from '@playwright/test';

import { simulateValueChange } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

const CONNECT_PACKET = '40';

/** Opens `path`, and resolves once the server has accepted the app's socket. */
async function openConnectedPage(page: Page, path: string) {
  const connection = new Promise<void>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET)) resolve();
      }),
    );
  });
  await page.goto(path);
  await connection;
}

test('a value alert arrives live and leads to the value of its home', async ({ page, account }) => {
  const home = await createHome(account);
  await openConnectedPage(page, '/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();

  await simulateValueChange(account, home.id);

  await expect(page.getByText('1 unread')).toBeVisible();
  await page.getByRole('button', { name: /Value up/ }).click();
  await expect(page).toHaveURL(`/homes/${home.id}?section=value`);
  await expect.poll(async () => (await account.callApi('GET', '/alerts')).unreadCount).toBe(0);
});

test('an idle device signs out when its session is revoked', async ({ page, account }) => {
  await openConnectedPage(page, '/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();

  await account.callApi('POST', '/auth/sign-out');

  await expect(page).toHaveURL('/welcome');
});
