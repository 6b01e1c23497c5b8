import type { Locator } from '@playwright/test';

import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('adding a home', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  await createHome(account);
  await page.goto('/homes/new');
  await getButton('homeForm:add.submit').waitFor();

  await getButton('homeForm:add.submit').click();
  await saveScreenshot('homeForm-2-invalid');

  await page.getByRole('searchbox').fill('via del pigneto 83');
  await page
    .getByRole('button', { name: /^Via del Pigneto 83/ })
    .first()
    .click();
  await page.getByLabel(translate('homeForm:area.label')).fill('80');
  await saveScreenshot('homeForm-3-ready');

  await page.context().setOffline(true);
  await saveScreenshot('homeForm-4-offline');

  await getButton('common:back').click();
  await saveScreenshot('homeForm-5-discard');
});

test('editing a home', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account, {
    propertyType: 'apartment',
    rooms: 3,
    bathrooms: 1,
    condition: 'good',
    balcony: true,
    cellar: true,
    floor: 4,
    lift: true,
    year: 1935,
    energyClass: 'E',
  });
  const deleteButton = page.getByRole('button', { name: translate('homeForm:delete.action') });
  await page.goto(`/homes/${home.id}/edit`);
  await deleteButton.waitFor();

  await scrollToCenter(page.getByRole('checkbox').last());
  await saveScreenshot('homeForm-7-details');

  await scrollToCenter(deleteButton);
  await saveScreenshot('homeForm-8-energy');

  await deleteButton.click();
  await saveScreenshot('homeForm-9-delete');
});
