import { createAccount, storeSession } from '../support/accounts';
import { openChat, sendChatMessage } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { verifyAccount } from '../support/passport';
import { openConnectedPage } from '../support/sockets';

test('a message arrives live, and its sender sees when it is read', async ({
  page,
  account,
  browser,
}) => {
  const seller = await createAccount();
  const listing = await createPublishedListing(seller);
  await verifyAccount(account);
  const sellerPage = await browser.newPage();
  await storeSession(sellerPage, seller);
  await openConnectedPage(sellerPage, '/chats');
  await openConnectedPage(page, `/chats/new?listingId=${listing.id}`);

  await page.getByRole('textbox', { name: 'Message' }).fill('Could I see it on Saturday?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByLabel('Sent', { exact: true })).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();

  await sellerPage.getByRole('button', { name: /Could I see it on Saturday/ }).click();
  await expect(page.getByLabel('Read', { exact: true })).toBeVisible();

  await sellerPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(sellerPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await sellerPage.close();
});

test('a long thread opens at its end and pages back to its start', async ({ page, account }) => {
  const seller = await createAccount();
  const listing = await createPublishedListing(seller);
  await verifyAccount(account);
  const chat = await openChat(account, listing.id);
  for (let index = 1; index <= 56; index++) {
    await sendChatMessage(index % 2 ? account : seller, chat.id, `Line ${index}`);
  }

  await page.goto(`/chats/${chat.id}`);
  await expect(page.getByText('Line 56')).toBeInViewport();

  await page.getByText('Line 56').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Line 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
