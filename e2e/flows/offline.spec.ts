import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { refuseUpdates, saveArea } from '../support/edits';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { waitForStoredTexts } from '../support/storage';
import { API_URL } from '../support/urls';

test('a home that was never opened is complete after a restart with no connection', async ({
  page,
  account,
}) => {
  await createHome(account, { address: 'Piazza di Spagna 26' });
  const { id, valuation } = await createHome(account);
  const today = moment().format('YYYY-MM-DD');
  const buffer = await page.screenshot({ type: 'jpeg' });
  const multipart = { file: { name: 'cover.jpg', mimeType: 'image/jpeg', buffer } };
  const terms = { principal: 200_000, annualRatePct: 3, termMonths: 300, startDate: today };
  const bill = { category: 'gas', amount: 90, periodStart: today, periodEnd: today };
  const entry = { category: 'maintenance', label: 'New boiler', amount: 1200, date: today };
  await account.callApi('PUT', `/homes/${id}/cover`, undefined, { multipart });
  await account.callApi('PUT', `/homes/${id}/mortgage`, terms);
  await account.callApi('POST', `/homes/${id}/bills`, { id: randomUUID(), ...bill });
  await account.callApi('POST', `/homes/${id}/entries`, { id: randomUUID(), ...entry });
  await page.goto('/profile');
  await waitForStoredTexts(page, ['data:image/jpeg', 'periodStart', entry.label]);

  // The browser's offline mode would also block the app's own bundle.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await page.goto(`/homes/${id}`);
  await expect(page.getByText('You’re offline').first()).toBeVisible();
  await expect(page.getByAltText('Cover photo').filter({ visible: true }).first()).toBeVisible();
  const expectedTexts = {
    '?section=value': `€${Math.round(valuation.value).toLocaleString('en-US')}`,
    '/mortgage': '€948.42',
    '/bills/categories/gas': '€90.00',
    '/entries': 'New boiler',
  };
  for (const [pathSuffix, text] of Object.entries(expectedTexts)) {
    await page.goto(`/homes/${id}${pathSuffix}`);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
});

test('an offline edit survives a restart and merges with that of another phone', async ({
  page,
  account,
  translate,
}) => {
  const { id } = await createHome(account);
  await page.goto(`/homes/${id}/edit`);
  await page.getByLabel(translate('homeForm:area.label')).waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await saveArea(page, translate, '95');
  await account.callApi('PATCH', `/homes/${id}`, { rooms: 4 });

  await page.goto('/');
  await expect(page.getByText('Waiting to sync').first()).toBeVisible();
  await page.unrouteAll();

  await expect
    .poll(() => account.callApi('GET', `/homes/${id}`))
    .toMatchObject({ areaM2: 95, rooms: 4 });
});

test('an offline edit of a home that another phone deleted is reported', async ({
  page,
  account,
  translate,
}) => {
  const { id } = await createHome(account);
  await page.goto(`/homes/${id}/edit`);
  await page.getByLabel(translate('homeForm:area.label')).waitFor();
  await page.context().setOffline(true);
  await saveArea(page, translate, '95');

  await account.callApi('DELETE', `/homes/${id}`);
  await page.context().setOffline(false);
  await page.goto('/');

  await expect(page.getByText(translate('errors:gone'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add your first home' })).toBeVisible();
});

test('a rejected edit opens in the form for correction', async ({ page, account, translate }) => {
  const { id } = await createHome(account);
  await refuseUpdates(page, 422, 'validation_failed');
  await page.goto(`/homes/${id}/edit`);
  await saveArea(page, translate, '95');
  await page.goto('/');

  await page.getByRole('button', { name: translate('offline:correct') }).click();

  await expect(page.getByLabel(translate('homeForm:area.label'))).toHaveValue('95');
});
