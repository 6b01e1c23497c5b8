import { randomUUID } from 'node:crypto';

import moment from 'moment';

import type { Account } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { API_URL } from '../support/urls';

/** Picks a zone in which an area with two decimals is worth exactly `value`. */
async function createHomeWithValue(account: Account, value: number) {
  const { items: zones } = await account.callApi('GET', '/zones?city=Rome&includePolygons=false');
  const zone = zones.find(
    ({ medianEurM2 }: { medianEurM2: number }) => (value * 100) % medianEurM2 === 0,
  );
  const home = await createHome(account, {
    lat: zone.centerLat,
    lng: zone.centerLng,
    areaM2: value / zone.medianEurM2,
  });
  expect(home.valuation.value).toBe(value);
  return home;
}

test(
  'a new €200,000 mortgage on a €300,000 home leaves €100,000 of equity',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const { id } = await createHomeWithValue(account, 300_000);
    await page.goto(`/homes/${id}?section=finances`);

    await page.getByRole('button', { name: 'Add mortgage' }).click();
    await page.getByLabel('Amount borrowed').fill('200.000');
    await page.getByLabel('Interest rate (TAN)').fill('3');
    await page.getByRole('radio', { name: 'Months' }).click();
    await page.getByLabel('Term', { exact: true }).fill('300');
    await page.getByLabel('Start date').fill(moment().format('YYYY-MM-DD'));
    await page.getByRole('button', { name: 'Save mortgage' }).click();
    await expect(page.getByText('€200,000.00')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(
      page.getByText('€100,000', { exact: true }).filter({ visible: true }),
    ).toBeVisible();
    await expect(page.getByText('€948.42 a month · 3% · 300 to go')).toBeVisible();
  },
);

test('a prepayment added offline merges with that of another phone', async ({ page, account }) => {
  const { id } = await createHome(account);
  const terms = { principal: 200_000, annualRatePct: 3, termMonths: 300, startDate: '2022-01-08' };
  await account.callApi('PUT', `/homes/${id}/mortgage`, terms);
  await page.goto(`/homes/${id}/mortgage`);
  await page.getByRole('button', { name: 'Add a prepayment' }).click();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByLabel('Amount', { exact: true }).fill('5000');
  await page.getByRole('button', { name: 'Save' }).click();
  const prepayment = { date: '2024-03-01', amount: 7000, keeps: 'term' };
  await account.callApi('PATCH', `/homes/${id}`, { prepayments: { [randomUUID()]: prepayment } });

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: '€7,000' })).toBeVisible();
  await expect(page.getByRole('button', { name: '€5,000' })).toBeVisible();
});
