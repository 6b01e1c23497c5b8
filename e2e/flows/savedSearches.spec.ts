import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { openConnectedPage } from '../support/sockets';

/** No other flow publishes a home of this area. */
const AREA_M2 = 143;

test('a saved search alerts live when a matching home is published', async ({ page, account }) => {
  const filters = JSON.stringify({ minAreaM2: AREA_M2, maxAreaM2: AREA_M2 });
  await openConnectedPage(page, `/market?${new URLSearchParams({ filters })}`);
  await page.getByRole('button', { name: 'Save search' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Room for four');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect
    .poll(async () => (await account.callApi('GET', '/saved-searches')).items)
    .toHaveLength(1);

  const listing = await createPublishedListing(await createAccount(), {
    home: { areaM2: AREA_M2 },
  });

  await expect(page.getByText('You have a new alert')).toBeVisible();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByRole('button', { name: /Saved search · Room for four/ }).click();
  await expect(page).toHaveURL(`/listings/${listing.id}`);
});
