import { createAccount } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';

const HOME = {
  areaM2: 75,
  propertyType: 'apartment',
  bathrooms: 1,
  floor: 2,
  lift: true,
  year: 1958,
  condition: 'to_renovate',
  balcony: true,
  cellar: true,
};

test('for sale, then sold', async ({ page, account, translate, saveScreenshot }) => {
  const seller = await createAccount();
  const { id } = await createPublishedListing(seller, {
    home: HOME,
    hasPhotos: true,
    priceEur: 245_000,
    envelopePerformanceIndex: 88,
  });
  await seller.callApi('PATCH', `/listings/${id}`, { priceEur: 236_000 });
  await account.callApi('PUT', '/match-profile', { budgetMax: 250_000, minAreaM2: 78 });
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) }).last();

  await page.goto(`/listings/${id}`);
  await expect(page.getByText(translate('listing:description.title'))).toBeVisible();
  await saveScreenshot('listing-top');

  for (const viewer of ['showAll', 'floorPlan']) {
    await getButton(`listing:gallery.${viewer}`).click();
    await saveScreenshot(`listing-gallery-${viewer}`);
    await getButton('common:close').click();
  }

  await getButton('listing:payment.adjust').click();
  await saveScreenshot('listing-payment');
  await getButton('common:done').click();

  for (const section of ['description', 'location']) {
    await page
      .getByRole('heading', { name: translate(`listing:${section}.title`) })
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await saveScreenshot(`listing-${section}`);
  }

  await seller.callApi('POST', `/listings/${id}/sold`, { soldPriceEur: 230_000 });
  await page.reload();
  await expect(page.getByText(translate('listing:badge.sold'), { exact: true })).toBeVisible();
  await saveScreenshot('listing-sold');
});

test('own and gone', async ({ page, account, translate, saveScreenshot }) => {
  const { id, homeId } = await createPublishedListing(account, { zonePriceRatio: 1.3 });
  await page.goto(`/listings/${id}`);
  await expect(page.getByText(translate('listing:screen.own'))).toBeVisible();
  await saveScreenshot('listing-own');

  await page.goto(`/listings/${homeId}`);
  await expect(page.getByText(translate('listing:screen.goneTitle'))).toBeVisible();
  await saveScreenshot('listing-gone');
});

test('opened offline from a card', async ({ page, account, translate, saveScreenshot }) => {
  await createPublishedListing(await createAccount(), {
    home: HOME,
    hasPhotos: true,
    zonePriceRatio: 0.85,
  });
  await account.callApi('PUT', '/match-profile', { budgetMax: 2_000_000 });
  await page.goto('/market?view=list');
  const card = page.getByTestId('listing-card').first();
  await expect(card).toBeVisible();
  await saveScreenshot('listing-card');

  await page.context().setOffline(true);
  await card.click();
  await expect(page.getByText(translate('listing:screen.offline'))).toBeVisible();
  await saveScreenshot('listing-offline');
});
