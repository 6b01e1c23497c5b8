import { refuseUpdates, saveArea } from '../support/edits';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { API_URL } from '../support/urls';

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

test('an edit of a home that another phone deleted is reported', async ({
  page,
  account,
  translate,
}) => {
  const { id } = await createHome(account);
  await page.goto(`/homes/${id}/edit`);
  await page.getByLabel(translate('homeForm:area.label')).waitFor();
  await account.callApi('DELETE', `/homes/${id}`);

  await saveArea(page, translate, '95');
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
