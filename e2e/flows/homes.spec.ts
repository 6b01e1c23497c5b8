import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

async function pickGalleryPhoto(page: Page) {
  const buffer = await page.screenshot({ type: 'jpeg' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
}

test(
  'a new account is asked for its first home and has no total',
  { tag: '@acceptance' },
  async ({ page, account: _account }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Add your first home' })).toBeVisible();
    await expect(page.getByTestId('portfolio-total')).toHaveText('—');
  },
);

test('a cover from the gallery is uploaded and survives a restart', async ({ page, account }) => {
  const { id } = await createHome(account);
  await page.goto('/');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickGalleryPhoto(page);
  await expect
    .poll(() => account.callApi('GET', `/homes/${id}`))
    .toMatchObject({ coverPhotoUrl: expect.any(String) });
  await page.reload();

  await expect(page.getByAltText('Cover photo').first()).toBeVisible();
});
