import { createAccount } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import { buildLoop, drawStroke, getCenter, openMapAt, waitForMap } from '../../support/map';

const MONTEVERDE = { lat: 41.875, lng: 12.455 };
/** Latitude and longitude offsets. The first two listings share a point. */
const LISTING_OFFSETS = [
  [0, 0],
  [0, 0],
  [0.004, 0.005],
  [-0.003, -0.006],
  [0.035, 0.005],
  [0.005, 0.06],
];

test('zones and the zone sheet', async ({ page, account, translate, saveScreenshot }) => {
  await page.goto('/market?view=map');
  await waitForMap(page);
  await saveScreenshot('map-zones');

  await page.touchscreen.tap(250, 270);
  await expect(page.getByRole('slider')).toBeVisible();
  await saveScreenshot('map-zone-sheet');

  const { items: zones } = await account.callApi('GET', '/zones?city=Rome&includePolygons=false');
  const zone = zones.find((item: { medianEurM2: number | null }) => item.medianEurM2 === null);
  await openMapAt(page, { lat: zone.centerLat, lng: zone.centerLng });
  await page.getByRole('region', { name: translate('map:label') }).tap();
  await expect(page.getByText(translate('map:zone.noPriceTitle'))).toBeVisible();
  await saveScreenshot('map-zone-without-price');
});

test('pins, preview and drawing', async ({
  page,
  account: _account,
  translate,
  saveScreenshot,
}) => {
  for (const [index, [latOffset, lngOffset]] of LISTING_OFFSETS.entries()) {
    await createPublishedListing(await createAccount(), {
      home: { lat: MONTEVERDE.lat + latOffset, lng: MONTEVERDE.lng + lngOffset },
      priceEur: 276_000 + index * 23_000,
      showsExactLocation: true,
      hasPhotos: index === 0,
    });
  }
  await openMapAt(page, MONTEVERDE);
  const center = await getCenter(page.getByRole('region', { name: translate('map:label') }));

  await page.getByRole('button', { name: translate('map:drawing.redraw') }).tap();
  await drawStroke(page, [center]);
  await expect(page.getByText(translate('map:drawing.drawAgain'))).toBeVisible();
  await saveScreenshot('map-draw-again');

  await drawStroke(page, buildLoop(center, 140));
  await waitForMap(page);
  await saveScreenshot('map-drawn-area');

  await page.touchscreen.tap(center.x, center.y);
  await expect(page.getByTestId('listing-row').first()).toBeVisible();
  await saveScreenshot('map-preview');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: translate('map:drawing.clear') }).tap();
  await expect(page.getByText(translate('map:offline'))).toBeVisible();
  await saveScreenshot('map-offline');
});

test('style that fails to load', async ({ page, account: _account, translate, saveScreenshot }) => {
  await page.route('**/maps/*/styles/*', (route) => route.abort());
  await page.goto('/market?view=map');
  await expect(page.getByText(translate('map:loadFailed'))).toBeVisible();
  await saveScreenshot('map-failed');
});
