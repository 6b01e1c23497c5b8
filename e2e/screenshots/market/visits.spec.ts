import { createAccount } from '../../support/accounts';
import { openChat, sendChatMessage } from '../../support/chats';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import { verifyAccount } from '../../support/passport';
import { chooseVisitTimes, proposeVisit } from '../../support/visits';

test('proposing a visit', async ({ page, account, translate, saveScreenshot }) => {
  const listing = await createPublishedListing(await createAccount(), { hasPhotos: true });
  await verifyAccount(account);
  await page.goto(`/listings/${listing.id}`);
  const bookButton = page.getByRole('button', { name: translate('listing:chat.bookVisit') });
  await expect(bookButton).toBeVisible();
  await saveScreenshot('visit-listing');

  await bookButton.click();
  await chooseVisitTimes(page, ['10:30', '15:00']);
  await saveScreenshot('visit-sheet');

  await page.getByRole('button', { name: translate('visits:sheet.submit', { count: 2 }) }).click();
  await expect(page.getByText(translate('visits:card.awaitingReply'))).toBeVisible();
  await saveScreenshot('visit-waiting');

  await page.getByRole('button', { name: translate('chat:composer.openMenu') }).click();
  await saveScreenshot('chat-composer-menu');
});

test('confirming and cancelling a visit', async ({ page, account, translate, saveScreenshot }) => {
  const pressButton = (key: string) =>
    page.getByRole('button', { name: translate(key), exact: true }).click();
  const buyer = await createAccount();
  await buyer.callApi('PATCH', '/me', { displayName: 'Giulia Ferri' });
  await verifyAccount(buyer);
  const chat = await openChat(buyer, (await createPublishedListing(account)).id);
  await sendChatMessage(buyer, chat.id, 'Buongiorno! Potrei vederla questa settimana?');
  await proposeVisit(buyer, chat.id, [9, 14, 16]);
  await page.goto(`/chats/${chat.id}`);
  await expect(page.getByText(translate('visits:card.disclosure'))).toBeVisible();
  await saveScreenshot('visit-invitation');

  await pressButton('visits:card.confirm');
  await expect(page.getByText(translate('visits:calendar.add'))).toBeVisible();
  await saveScreenshot('visit-confirmed');

  await page.evaluate(() => localStorage.setItem('calendarPermission', 'denied'));
  await pressButton('visits:calendar.add');
  await page.getByText(translate('visits:calendar.denied')).scrollIntoViewIfNeeded();
  await saveScreenshot('visit-calendar-denied');

  await pressButton('visits:cancel.open');
  await saveScreenshot('visit-cancel');

  await pressButton('visits:cancel.confirm');
  await expect(page.getByText(translate('visits:status.cancelled'), { exact: true })).toBeVisible();
  await saveScreenshot('visit-cancelled');
});
