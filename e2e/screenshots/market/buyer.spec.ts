import { randomUUID } from 'node:crypto';

import { createAccount } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';

test('favourites', async ({ page, account, translate, saveScreenshot }) => {
  const seller = await createAccount();
  const [sold, paused, active] = await Promise.all(
    [70, 95, 80].map((areaM2) =>
      createPublishedListing(seller, { hasPhotos: true, home: { areaM2 } }),
    ),
  );
  for (const { id } of [sold, paused, active]) await account.callApi('POST', '/favourites', { id });
  await seller.callApi('POST', `/listings/${sold.id}/sold`, { soldPriceEur: 250_000 });
  await seller.callApi('POST', `/listings/${paused.id}/pause`);
  await seller.callApi('PATCH', `/listings/${active.id}`, { priceEur: active.priceEur - 9000 });
  await page.goto('/favourites');

  await page
    .getByRole('button', { name: translate('buyer:note.add') })
    .first()
    .click();
  await page.getByRole('textbox').fill('Bella luce al mattino. Chiedere delle spese condominiali.');
  await saveScreenshot('buyer-note');

  await page.getByRole('button', { name: translate('buyer:note.save') }).click();
  await saveScreenshot('buyer-favourites');

  await page
    .getByRole('button', { name: translate('buyer:favourites.remove') })
    .first()
    .click();
  await saveScreenshot('buyer-favourites-removal');

  await page.getByRole('button', { name: translate('common:cancel') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByText(translate('buyer:favourites.footnote')).scrollIntoViewIfNeeded();
  await saveScreenshot('buyer-favourites-unavailable');
});

test('saved searches', async ({ page, account, translate, saveScreenshot }) => {
  const filters = { maxPriceEur: 350_000, minRooms: 3, amenities: ['lift', 'balcony'] };
  const search = { id: randomUUID(), name: 'Vicino al lavoro', alert: false, filters };
  await account.callApi('POST', '/saved-searches', search);
  const newFilters = JSON.stringify({ maxPriceEur: 90_000, minAreaM2: 60 });
  await page.goto(`/market?${new URLSearchParams({ filters: newFilters })}`);
  await page
    .getByRole('button', { name: translate('buyer:searches.save') })
    .first()
    .click();
  await saveScreenshot('buyer-search-save');

  await page.getByRole('button', { name: translate('common:save'), exact: true }).click();
  await page
    .getByRole('button', { name: translate('buyer:searches.saved') })
    .first()
    .click();
  await saveScreenshot('buyer-searches');

  await page.getByRole('button', { name: translate('buyer:searches.edit', search) }).click();
  await saveScreenshot('buyer-search-edit');
});

test('listing alerts', async ({ page, account, translate, saveScreenshot }) => {
  const seller = await createAccount();
  const filters = { minAreaM2: 111, maxAreaM2: 111 };
  const options = { hasPhotos: true, home: { areaM2: 111, balcony: true } };
  await account.callApi('POST', '/saved-searches', { id: randomUUID(), name: 'Pigneto', filters });
  await account.callApi('PUT', '/match-profile', { budgetMax: 300_000 });
  const paused = await createPublishedListing(seller, options);
  await seller.callApi('POST', `/listings/${paused.id}/pause`);
  const { id, priceEur } = await createPublishedListing(seller, options);
  await account.callApi('POST', '/favourites', { id });
  await createPublishedListing(seller, {
    hasPhotos: true,
    zonePriceRatio: 0.85,
    home: { condition: 'to_renovate' },
  });
  await seller.callApi('PATCH', `/listings/${id}`, { priceEur: priceEur - 12_000 });

  await page.goto('/alerts');
  await expect(page.getByText(translate('alerts:listing.favourite'))).toBeVisible();
  await saveScreenshot('buyer-alerts');

  await page.getByText(translate('alerts:footnote')).scrollIntoViewIfNeeded();
  await saveScreenshot('buyer-alerts-end');
});
