import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { makeModerator } from '../support/passport';

test('a moderator releases a held listing', async ({ page, account }) => {
  const seller = await createAccount();
  const displayName = `Sergio ${randomUUID().slice(0, 8)}`;
  await seller.callApi('PATCH', '/me', { displayName });
  const listing = await createPublishedListing(seller, { zonePriceRatio: 0.5 });
  await makeModerator(account);
  await page.goto('/moderation');

  await page.getByRole('tab', { name: /^Listings/ }).click();
  await page.getByRole('button', { name: displayName }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('tab', { name: /^Listings/ })).toBeVisible();
  await expect(page.getByRole('button', { name: displayName })).toBeHidden();
  expect(await account.callApi('GET', `/listings/${listing.id}`)).toMatchObject({
    status: 'active',
  });
});
