import type { Page } from '@playwright/test';

import { createAccount, type Account } from '../../support/accounts';
import { openChat, sendChatMessage } from '../../support/chats';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import {
  drawPassportImages,
  makeModerator,
  submitPassport,
  verifyAccount,
} from '../../support/passport';

async function createNamedAccount(displayName: string) {
  const account = await createAccount();
  await account.callApi('PATCH', '/me', { displayName });
  return account;
}

async function findCase(moderator: Account, queueName: string, subject: Account) {
  const queues = await moderator.callApi('GET', '/moderation/queues');
  return queues[queueName].find(({ user }: { user: { id: string } }) => user.id === subject.userId);
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

test('a passport and a held listing', async ({ page, account, translate, saveScreenshot }) => {
  const seller = await createNamedAccount('Giulia Ferri');
  await makeModerator(account);
  await submitPassport(seller, await drawPassportImages(page.context().browser()!));
  await createPublishedListing(seller, { zonePriceRatio: 0.5, hasPhotos: true });
  await page.goto('/moderation');
  const caseRow = page.getByRole('button', { name: 'Giulia Ferri' }).last();
  await expect(caseRow).toBeVisible();
  await saveScreenshot('moderation-console');

  await caseRow.click();
  await getButton(page, translate('moderation:decisions.reject_passport.label')).click();
  await saveScreenshot('moderation-passport-rejection');

  await page.goto('/moderation');
  await page.getByRole('tab', { name: translate('moderation:queues.listings.label') }).click();
  await caseRow.click();
  await saveScreenshot('moderation-held-listing');
});

test('a report and a suspension', async ({ page, account, translate, saveScreenshot }) => {
  const seller = await createNamedAccount('Sergio Conti');
  const buyer = await createNamedAccount('Anna Russo');
  await Promise.all([makeModerator(account), verifyAccount(buyer)]);
  const chat = await openChat(buyer, (await createPublishedListing(seller)).id);
  const message = await sendChatMessage(
    seller,
    chat.id,
    'Sono all’estero: mandami 2.000 € e ti spedisco le chiavi.',
  );
  const note = 'Chiede soldi prima della visita.';
  await buyer.callApi('POST', '/reports', {
    kind: 'message',
    targetId: message.id,
    reason: 'scam',
    note,
  });
  await page.goto(`/moderation/cases/${(await findCase(account, 'reports', seller)).id}`);
  const suspendButton = getButton(page, translate('moderation:decisions.suspend_user.label'));
  await expect(suspendButton).toBeVisible();
  await saveScreenshot('moderation-reported-message');

  await suspendButton.click();
  await page.getByRole('radio', { name: translate('moderation:reasons.scam') }).click();
  await saveScreenshot('moderation-decision');

  await suspendButton.click();
  await expect(suspendButton).toBeHidden();
  await page.goto('/moderation');
  await getButton(page, translate('moderation:suspensions.title')).click();
  await saveScreenshot('moderation-suspensions');
  await getButton(page, translate('moderation:decisions.lift_suspension.label')).click();
  await saveScreenshot('moderation-lift-suspension');

  await page.goto('/moderation');
  await getButton(page, translate('moderation:audit.title')).click();
  await saveScreenshot('moderation-audit-log');
});

test('what users see', async ({ page, account, translate, saveScreenshot }) => {
  const moderator = await createNamedAccount('Marta Villa');
  await makeModerator(moderator);
  await createPublishedListing(account, { zonePriceRatio: 0.5 });
  const { id, heldAt } = await findCase(moderator, 'listings', account);
  await moderator.callApi('POST', `/moderation/listings/${id}/decision`, {
    action: 'remove_listing',
    reason: 'misleading',
    note: 'Le foto sono di un altro appartamento.',
    heldAt,
  });
  await page.goto('/alerts');
  const alertTitle = page.getByText(translate('alerts:decision.remove_listing.title'));
  await expect(alertTitle).toBeVisible();
  await saveScreenshot('moderation-alert');

  await alertTitle.click();
  await saveScreenshot('moderation-removed-listing');

  await page.goto('/moderation');
  await expect(page.getByText(translate('moderation:forbidden.title'))).toBeVisible();
  await saveScreenshot('moderation-forbidden');

  await page.goto(`/listings/${(await createPublishedListing(moderator)).id}`);
  await getButton(page, translate('moderation:report.listing.title')).click();
  await saveScreenshot('moderation-report-sheet');
});
