import { createAccount } from '../../support/accounts';
import { openChat, sendChatMessage } from '../../support/chats';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import { verifyAccount } from '../../support/passport';
import { API_URL } from '../../support/urls';

async function createThread(buyer, displayName, listingOptions = {}) {
  const seller = await createAccount();
  await seller.callApi('PATCH', '/me', { displayName });
  await Promise.all([verifyAccount(buyer), verifyAccount(seller)]);
  const listing = await createPublishedListing(seller, listingOptions);
  return { seller, threadId: (await openChat(buyer, listing.id)).id };
}

test('inbox and conversation', async ({ page, account, translate, saveScreenshot }) => {
  await page.goto('/chats');
  await expect(page.getByText(translate('chat:inbox.empty.title'))).toBeVisible();

  const other = await createThread(account, 'Maria Vittoria Colonna di Paliano', {
    home: { address: 'Piazza di Spagna 26', areaM2: 140 },
  });
  await sendChatMessage(account, other.threadId, 'A quanto ammontano le spese condominiali?');
  const { seller, threadId } = await createThread(account, 'Marco Conti', { hasPhotos: true });
  await sendChatMessage(account, threadId, 'Buongiorno! Potrei vederla sabato?');
  await sendChatMessage(seller, threadId, 'Certo');
  await sendChatMessage(seller, threadId, 'Per bloccarla: IT60 X054 2811 1010 0000 0123 456');
  await expect(page.getByText(/Per bloccarla/)).toBeVisible();
  await saveScreenshot('chat-inbox');

  await page.getByText('Marco Conti').click();
  await page
    .getByRole('textbox')
    .fill('Preferisco prima visitare la casa. Va bene sabato alle 10:30?');
  await saveScreenshot('chat-thread');

  await page.route(`${API_URL}/chats/*/messages`, (route) => route.abort());
  await page.getByRole('button', { name: translate('chat:composer.send'), exact: true }).click();
  await expect(page.getByText(translate('chat:unsent.delayed'))).toBeVisible();
  await saveScreenshot('chat-unsent');

  await page.getByText('Certo').click({ delay: 800 });
  await saveScreenshot('chat-message-menu');
});

test('new, blocked and missing thread', async ({ page, account, translate, saveScreenshot }) => {
  const { threadId } = await createThread(account, 'Maria Vittoria Colonna di Paliano');
  await page.goto(`/chats/${threadId}`);
  await expect(page.getByText(translate('chat:thread.empty.buyer'))).toBeVisible();
  await saveScreenshot('chat-thread-empty');

  await page.getByRole('button', { name: translate('chat:menu.open') }).click();
  await saveScreenshot('chat-menu');

  await page.getByRole('button', { name: translate('chat:menu.block') }).click();
  await saveScreenshot('chat-block');

  await page.getByRole('button', { name: translate('chat:block.confirm'), exact: true }).click();
  await expect(page.getByText(translate('chat:readOnly.blocked_by_me.title'))).toBeVisible();
  await saveScreenshot('chat-blocked');

  await page.goto(`/chats/${account.userId}`);
  await expect(page.getByText(translate('chat:thread.unavailable'))).toBeVisible();
  await saveScreenshot('chat-unavailable');
});
