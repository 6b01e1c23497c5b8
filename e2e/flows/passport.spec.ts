import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { decidePassport, takePassportPhoto } from '../support/passport';

test(
  'Chat sends an unverified buyer to the passport, and opens after approval',
  { tag: '@acceptance' },
  async ({ page, account, translate }) => {
    const listing = await createPublishedListing(await createAccount());
    await page.goto(`/listings/${listing.id}`);

    await page.getByRole('button', { name: 'Chat', exact: true }).click();
    await page.getByRole('button', { name: 'Verify my identity' }).click();
    await page.getByRole('button', { name: 'Identity card' }).click();
    for (const name of ['The front of your document', 'The back of your document', 'Your selfie']) {
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await takePassportPhoto(page, translate);
      await page.getByRole('button', { name: 'Use this photo' }).click();
    }
    await page.getByRole('button', { name: 'Send for review' }).click();
    await expect(page.getByRole('heading', { name: 'We’re checking your photos' })).toBeVisible();

    await decidePassport(account, { action: 'approve_passport' });

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    const { items: chats } = await account.callApi('GET', '/chats');
    expect(chats).toMatchObject([{ listingId: listing.id }]);
  },
);
