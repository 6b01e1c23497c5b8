import { denyCamera } from '../../support/camera';
import { confirmCost } from '../../support/coins';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { createPublishedListing } from '../../support/listings';

test('the listing editor', async ({ page, account, translate, saveScreenshot }) => {
  test.slow();
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: translate(key, values) });
  const home = await createHome(account, { rooms: 3, bathrooms: 1, floor: 2, balcony: true });
  await page.goto(`/homes/${home.id}`);
  await expect(getButton('selling:entry.title')).toBeVisible();
  const buffer = await page.screenshot({ clip: { x: 40, y: 125, width: 270, height: 130 } });
  await getButton('selling:entry.title').scrollIntoViewIfNeeded();
  await saveScreenshot('selling-entry');
  await getButton('selling:entry.title').click();
  await saveScreenshot('selling-editor-1-empty');
  await denyCamera(page);
  await getButton('selling:photos.camera').click();
  await expect(getButton('common:openSettings')).toBeVisible();
  await saveScreenshot('selling-editor-1-camera-denied');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton('selling:photos.add').click();
  await (
    await fileChooser
  ).setFiles(
    [1, 2, 3, 4].map((position) => ({ name: `${position}.png`, mimeType: 'image/png', buffer })),
  );
  await expect(getButton('selling:photos.label', { position: 4 })).toBeVisible();
  await saveScreenshot('selling-editor-1-photos');
  await getButton('selling:photos.label', { position: 2 }).click();
  await saveScreenshot('selling-editor-1-photo-actions');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton('selling:editor.next').click();
  await saveScreenshot('selling-editor-2-empty');
  await getButton('selling:draft.action').click();
  await confirmCost(page, translate, 2);
  await expect(page.getByLabel(translate('selling:text.label'))).toHaveValue(/Pigneto/);
  await saveScreenshot('selling-editor-2-text');
  await getButton('selling:editor.next').click();
  await page.getByLabel(translate('selling:price.label')).fill('255000');
  await saveScreenshot('selling-editor-3-price');
  await getButton('selling:editor.next').click();
  await expect(page.getByRole('switch')).toBeVisible();
  await getButton('selling:editor.next').click();
  await saveScreenshot('selling-editor-4-errors');
  await page.getByRole('switch').click();
  await page
    .getByRole('radio', { name: translate('selling:location.exact') })
    .scrollIntoViewIfNeeded();
  await saveScreenshot('selling-editor-4-location');
  await getButton('selling:editor.next').click();
  await expect(getButton('selling:editor.publish')).toBeVisible();
  await saveScreenshot('selling-editor-5-preview');
});

test("the seller's listings", async ({ page, account, translate, saveScreenshot }) => {
  test.slow();
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  await page.goto('/market?mode=sell');
  await expect(getButton('selling:list.addHome')).toBeVisible();
  await createPublishedListing(account);
  await createHome(account, { address: 'Piazza di Spagna 26' });
  await page.reload();
  await expect(getButton('selling:status.active')).toBeVisible();
  await saveScreenshot('selling-list');
  await getButton('selling:status.active').click();
  await saveScreenshot('selling-sale');
  await getButton('selling:changePrice.action').click();
  await page.getByLabel(translate('selling:changePrice.label')).fill('29600');
  await saveScreenshot('selling-sale-change-price');
  await getButton('selling:changePrice.confirm').click();
  await saveScreenshot('selling-sale-held');
  await getButton('selling:markSold.action').click();
  await page.getByLabel(translate('selling:markSold.label')).fill('288000');
  await saveScreenshot('selling-sale-mark-sold');
  await getButton('selling:markSold.confirm').click();
  await saveScreenshot('selling-sale-sold');
  await getButton('selling:undoSale.action').click();
  await saveScreenshot('selling-sale-undo');
});
