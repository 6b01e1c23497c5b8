import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const DETAILS = {
  rooms: 3,
  floor: 4,
  lift: false,
  condition: 'renovated',
  energyClass: 'G',
  year: 1962,
  terrace: true,
};

test('estimate, history and factors', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account, DETAILS);
  await page.goto(`/homes/${home.id}?section=value`);
  const chart = page.getByRole('slider');
  await expect(chart).toBeVisible();
  await saveScreenshot('value-estimate');

  await page.getByRole('radio', { name: translate('value:history.years', { count: 1 }) }).click();
  await chart.click();
  await saveScreenshot('value-one-year');

  await page.getByText('Agenzia Entrate - OMI').scrollIntoViewIfNeeded();
  await saveScreenshot('value-factors');
});

test('few details', async ({ page, account, saveScreenshot }) => {
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}?section=value`);
  await page.getByText('Agenzia Entrate - OMI').scrollIntoViewIfNeeded();
  await saveScreenshot('value-few-details');
});

test('outside coverage', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account, { address: 'Via Toledo 12, Napoli' });
  await page.goto(`/homes/${home.id}?section=value`);
  const title = translate('value:unavailable.outside_coverage.title');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await saveScreenshot('value-outside-coverage');
});

test('zone without a quotation', async ({ page, account, translate, saveScreenshot }) => {
  const { items: zones } = await account.callApi('GET', '/zones?city=Rome&includePolygons=false');
  const zone = zones.find((item: { medianEurM2: number | null }) => item.medianEurM2 === null);
  const home = await createHome(account, { lat: zone.centerLat, lng: zone.centerLng });
  await page.goto(`/homes/${home.id}?section=value`);
  const title = translate('value:unavailable.zone_without_quotation.title');
  await expect(page.getByText(title)).toBeVisible();
  await saveScreenshot('value-no-quotation');
});
