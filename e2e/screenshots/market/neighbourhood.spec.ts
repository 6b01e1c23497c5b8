import type { Locator } from '@playwright/test';

import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { waitForMap } from '../../support/map';

const PATH = '/tools/neighbourhood';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('search and report', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account);
  await page.goto(PATH);
  await expect(page.getByRole('button', { name: home.address })).toBeVisible();
  await saveScreenshot('neighbourhood-start');

  await page.getByRole('searchbox').fill('pigneto');
  await expect(page.getByText(translate('neighbourhood:search.addresses'))).toBeVisible();
  await saveScreenshot('neighbourhood-search');

  await page.goto(`${PATH}?homeId=${home.id}`);
  await waitForMap(page);
  await saveScreenshot('neighbourhood-prices');

  await scrollToTop(page.getByText(translate('neighbourhood:prices.yield'), { exact: true }));
  await saveScreenshot('neighbourhood-comparison');

  await scrollToTop(page.getByText(translate('neighbourhood:nearby.title')));
  await saveScreenshot('neighbourhood-map');

  await page.getByRole('radio', { name: translate('neighbourhood:topics.health') }).click();
  await page.getByText(translate('neighbourhood:categories.emergency_room')).click();
  await waitForMap(page);
  await saveScreenshot('neighbourhood-selected-place');

  await scrollToTop(page.getByText(translate('neighbourhood:sources.title')));
  await saveScreenshot('neighbourhood-sources');
});

test('no quotation and no coverage', async ({ page, account, translate, saveScreenshot }) => {
  const { items: zones } = await account.callApi('GET', '/zones?city=Rome&includePolygons=false');
  const zone = zones.find((item: { medianEurM2: number | null }) => item.medianEurM2 === null);
  await page.goto(`${PATH}?zoneId=${zone.id}`);
  await expect(page.getByText(translate('map:zone.noPriceTitle'))).toBeVisible();
  await saveScreenshot('neighbourhood-no-quotation');

  await page.goto(`${PATH}?lat=45.07&lng=7.68`);
  await expect(page.getByText(translate('neighbourhood:outsideCoverage.title'))).toBeVisible();
  await saveScreenshot('neighbourhood-outside-coverage');
});
