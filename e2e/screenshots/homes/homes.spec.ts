import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Account } from '../../support/accounts';
import { denyCamera } from '../../support/camera';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

/** Leaves the placeholder when the city data has no photos. */
async function uploadCover(account: Account, homeId: string, fileName: string) {
  const photoPath = join(process.env.CITY_DATA_DIRECTORY ?? '', 'photos', fileName);
  if (!existsSync(photoPath)) return;
  const multipart = { file: createReadStream(photoPath) };
  await account.callApi('PUT', `/homes/${homeId}/cover`, undefined, { multipart });
}

test('Homes tab and home page with several homes', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const home = await createHome(account, {
    propertyType: 'apartment',
    rooms: 3,
    bathrooms: 1,
    floor: 4,
    lift: true,
    year: 1958,
    condition: 'good',
    balcony: true,
    cellar: true,
  });
  await uploadCover(account, home.id, 'facade_1.jpg');
  await createHome(account, { address: 'Piazza di Spagna 26', areaM2: 120 });
  await createHome(account, { address: 'Via Toledo 12, Napoli', lat: null, lng: null });

  await page.goto('/');
  const homeCard = page.getByRole('button', { name: home.address });
  await expect(homeCard).toBeVisible();
  await saveScreenshot('homes-portfolio');

  await homeCard.click();
  await page.getByText(translate('homes:zone.median')).evaluate((row) => row.scrollIntoView());
  await saveScreenshot('homes-page-zone');

  await page.getByRole('button', { name: translate('common:back') }).click();
  await page.getByTestId('home-carousel').evaluate((list) => (list.scrollLeft = list.scrollWidth));
  await expect(page.getByText(translate('homes:estimate.outside_coverage'))).toBeVisible();
  await saveScreenshot('homes-unvalued');
});

test('Homes tab with one new home', async ({ page, account, translate, saveScreenshot }) => {
  await createHome(account);

  await page.goto('/homes/unknown');
  await expect(page.getByText(translate('homes:notFound.title'))).toBeVisible();
  await saveScreenshot('homes-not-found');

  await page.getByRole('button', { name: translate('homes:notFound.action') }).click();
  await saveScreenshot('homes-single');

  await page.getByRole('button', { name: translate('homes:cover.add') }).click();
  await saveScreenshot('homes-photo-sheet');

  await denyCamera(page);
  await page.getByRole('button', { name: translate('homes:photoSource.camera') }).click();
  await expect(page.getByText(translate('homes:photoSource.deniedTitle'))).toBeVisible();
  await saveScreenshot('homes-camera-denied');
});
