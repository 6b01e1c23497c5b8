import type { Page } from '@playwright/test';

import { createAccount, storeSession, type Account } from './accounts';
import { openChat } from './chats';
import { expect, test as baseTest } from './fixtures';
import { createPublishedListing } from './listings';
import { verifyAccount } from './passport';

interface ChatFixture {
  buyer: Account;
  buyerPage: Page;
  threadId: string;
  homeId: string;
}

/** Adds `chat`: a thread about a listing of `account`, whose buyer has a second browser. */
export const test = baseTest.extend<{ chat: ChatFixture }>({
  chat: async ({ account, browser }, provide) => {
    const listing = await createPublishedListing(account);
    const buyer = await createAccount();
    await verifyAccount(buyer);
    const thread = await openChat(buyer, listing.id);
    const buyerPage = await browser.newPage();
    await storeSession(buyerPage, buyer);
    await provide({ buyer, buyerPage, threadId: thread.id, homeId: listing.homeId });
    await buyerPage.close();
  },
});

/** Opens the thread in the buyer's browser, and waits until the app has registered a public key. */
export async function openBuyerApp({ buyer, buyerPage, threadId }: ChatFixture) {
  await buyerPage.goto(`/chats/${threadId}`);
  await buyerPage.getByRole('textbox').waitFor();
  await expect.poll(async () => (await buyer.callApi('GET', '/vault/keys')).publicKey).toBeTruthy();
}
