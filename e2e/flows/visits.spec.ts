import { readFile } from 'node:fs/promises';

import { createAccount, storeSession } from '../support/accounts';
import { openChat } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { verifyAccount } from '../support/passport';
import { openConnectedPage } from '../support/sockets';
import { chooseVisitTimes, proposeVisit } from '../support/visits';

test.use({ timezoneId: 'America/New_York' });

test('a buyer abroad books a visit in Rome time, then reschedules and cancels it', async ({
  page,
  account,
  browser,
}) => {
  const seller = await createAccount();
  const listing = await createPublishedListing(seller);
  await verifyAccount(account);
  const sellerPage = await browser.newPage({ timezoneId: 'Europe/Rome' });
  await storeSession(sellerPage, seller);
  await openConnectedPage(sellerPage, '/chats');
  await openConnectedPage(page, `/listings/${listing.id}`);

  await page.getByRole('button', { name: 'Book a visit' }).click();
  await chooseVisitTimes(page, ['10:30', '17:00']);
  await page.getByRole('button', { name: 'Propose 2 times' }).click();
  await expect(page.getByText(/Waiting for a reply/)).toBeVisible();
  await expect(page.getByRole('link', { name: /Directions/ })).toBeHidden();

  await sellerPage.getByRole('button', { name: /Visit proposed/ }).click();
  await sellerPage.getByRole('radio', { name: /17:00/ }).click();
  await sellerPage.getByRole('button', { name: 'Confirm visit' }).click();
  await expect(page.getByRole('link', { name: /Directions/ })).toBeVisible();
  await expect(page.getByText(/17:00 · Rome time/)).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  // 17:00 in Rome is 15:00 UTC in summer and 16:00 UTC in winter.
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toMatch(
    /DTSTART:\d{8}T1[56]0000Z/,
  );

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await chooseVisitTimes(page, ['18:00']);
  await page.getByRole('button', { name: 'Propose this time' }).click();
  await expect(sellerPage.getByRole('radio', { name: /18:00/ })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel visit' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(sellerPage.getByRole('button', { name: 'Confirm visit' })).toBeHidden();
  await expect(page.getByText('Visit cancelled', { exact: true })).toBeVisible();
  await sellerPage.close();
});

test('a seller cannot confirm two visits at one time', async ({ page, account }) => {
  const listing = await createPublishedListing(account);
  const [firstVisit, secondVisit] = await Promise.all(
    [await createAccount(), await createAccount()].map(async (buyer) => {
      await verifyAccount(buyer);
      return proposeVisit(buyer, (await openChat(buyer, listing.id)).id, [9]);
    }),
  );
  await account.callApi('POST', `/chats/${firstVisit.threadId}/visits/${firstVisit.id}/confirm`, {
    startsAt: firstVisit.proposedTimes[0],
  });

  await page.goto(`/chats/${secondVisit.threadId}`);
  await page.getByRole('button', { name: 'Confirm visit' }).click();

  await expect(page.getByText(/Another visit is already booked/)).toBeVisible();
});
