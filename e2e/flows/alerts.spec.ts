import { simulateValueChange } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { openConnectedPage } from '../support/sockets';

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
