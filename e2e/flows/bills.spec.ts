import { createBill } from '../support/bills';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { API_URL } from '../support/urls';

for (const timezoneId of ['Europe/Rome', 'America/New_York']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a bill saved three times keeps its dates', async ({ page, account }) => {
      const billsPath = `/homes/${(await createHome(account)).id}/bills`;
      await page.goto(`${billsPath}/categories/gas`);
      await page.getByRole('button', { name: 'Add manually' }).click();
      await page.getByLabel('Period start').fill('2026-03-01');
      await page.getByRole('radio', { name: '1 month' }).click();

      for (const amount of ['88', '89', '90']) {
        await page.getByLabel('Amount').fill(amount);
        await page.getByRole('button', { name: 'Save bill' }).click();
        await page.getByRole('button', { name: '1 Mar – 31 Mar 2026 31 days' }).click();
      }

      await expect
        .poll(() => account.callApi('GET', billsPath))
        .toMatchObject({
          items: [{ amount: 90, periodStart: '2026-03-01', periodEnd: '2026-03-31' }],
        });
    });
  });
}

test('a bill added offline survives a restart and is stored once', async ({ page, account }) => {
  const billsPath = `/homes/${(await createHome(account)).id}/bills`;
  const gasRow = page.getByRole('button', { name: 'Gas' });
  await page.goto(billsPath);
  await gasRow.click();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByLabel('Amount').fill('87,45');
  await page.getByRole('button', { name: 'Save bill' }).click();
  await expect(gasRow).toContainText('€87.45');
  // The browser's history changes after the screen does, and a reload opens the current URL.
  await expect(page).toHaveURL(billsPath);

  await page.reload();
  await expect(gasRow).toContainText('Waiting to sync');
  await page.unrouteAll();

  await expect(gasRow).not.toContainText('Waiting to sync');
  expect(await account.callApi('GET', billsPath)).toMatchObject({ items: [{ amount: 87.45 }] });
});

test('a list of 5,000 bills mounts only the rows near the viewport', async ({ page, account }) => {
  const { id: homeId } = await createHome(account);
  const bill = await createBill(account, homeId);
  const items = Array.from({ length: 5000 }, (_, index) => ({ ...bill, id: `bill-${index}` }));
  await page.route(`${API_URL}/homes/${homeId}/bills*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items, nextCursor: null } }),
  );
  const rows = page.getByRole('button', { name: '1 Mar – 31 Mar 2026' });
  const total = page.getByText('€450,000.00');
  await page.goto(`/homes/${homeId}/bills/categories/gas`);
  await expect(total).toBeInViewport();

  await rows.first().hover();
  await page.mouse.wheel(0, 100_000);

  await expect(total).not.toBeInViewport();
  expect(await rows.count()).toBeLessThan(60);
});

test('deleting a home says how many bills go with it', async ({ page, account }) => {
  const { id: homeId } = await createHome(account);
  await createBill(account, homeId);
  await createBill(account, homeId, { category: 'water' });
  await page.goto(`/homes/${homeId}/edit`);

  await page.getByRole('button', { name: 'Delete home' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Bills\s*2/);
});
