import { buySmallestPack } from '../support/coins';
import { expect, test } from '../support/fixtures';
import { API_URL } from '../support/urls';

test('a top-up reaches the balance, the history and the header', async ({
  page,
  account: _account,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Wallet, 5 coins' }).click();
  await buySmallestPack(page);

  await expect(page.getByTestId('coin-balance')).toContainText('15 coins');
  await expect(page.getByText('+10 coins')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Wallet, 15 coins' })).toBeVisible();
});

test('a declined purchase changes nothing', async ({ page, account }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Wallet 5 coins' }).click();
  await buySmallestPack(page, 'Decline');

  await expect(page.getByText(/The store couldn’t complete the purchase/)).toBeVisible();
  expect(await account.callApi('GET', '/coins')).toMatchObject({ balance: 5 });
});

test('an interrupted purchase is credited once at the next launch', async ({ page, account }) => {
  await page.route(`${API_URL}/coins/purchases`, (route) => route.abort());
  await page.goto('/wallet');
  await buySmallestPack(page);
  await expect(page.getByText(/Your payment went through/)).toBeVisible();

  await page.unrouteAll();
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Wallet, 15 coins' })).toBeVisible();
  const { items } = await account.callApi('GET', '/coins/transactions');
  expect(items).toMatchObject([{ reason: 'purchase' }, { reason: 'welcome' }]);
});
