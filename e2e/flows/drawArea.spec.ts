import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';
import { buildLoop, drawStroke, getCenter, openMapAt } from '../support/map';

const OSTIA = { lat: 41.7345, lng: 12.285 };
/** Outside the drawn circle, but inside its bounding box. */
const NORTH_EAST_CORNER = { lat: OSTIA.lat + 0.0046, lng: OSTIA.lng + 0.0062 };

test(
  'an area drawn with a finger lists only the homes inside it',
  { tag: '@acceptance' },
  async ({ page, account: _account, seller }) => {
    const listing = { showsExactLocation: true };
    await createPublishedListing(seller, { ...listing, home: OSTIA, priceEur: 241_000 });
    await createPublishedListing(seller, {
      ...listing,
      home: NORTH_EAST_CORNER,
      priceEur: 252_000,
    });
    const insidePin = page.getByRole('button', { name: 'Home at €241,000' });
    const outsidePin = page.getByRole('button', { name: 'Home at €252,000' });
    await openMapAt(page, OSTIA);
    await page.getByRole('button', { name: 'Clear area' }).tap();
    await expect(outsidePin).toBeVisible();
    const center = await getCenter(insidePin);

    await page.getByRole('button', { name: 'Draw area' }).tap();
    await drawStroke(page, [center]);
    await expect(page.getByText('Draw again')).toBeVisible();
    await drawStroke(page, buildLoop(center, 105));

    await expect(outsidePin).toBeHidden();
    await expect(insidePin).toBeVisible();
    await page.getByRole('button', { name: /\b1 home\b/ }).tap();
    await expect(page.getByTestId('listing-card')).toHaveText([/€241,000/]);
  },
);
