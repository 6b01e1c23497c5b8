import { confirmCost } from '../support/coins';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

test('an owner drafts a listing with AI and publishes it', async ({ page, account, translate }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const home = await createHome(account, { rooms: 3, balcony: true });
  await page.goto(`/homes/${home.id}`);
  await pressButton('Sell this home');
  await pressButton('Next');

  await pressButton('Write a draft (2 coins)');
  await confirmCost(page, translate, 2);
  await expect(page.getByLabel('Description')).toHaveValue(/balcony/i);
  const text = await page.getByLabel('Description').inputValue();
  await pressButton('Next');
  await page.getByLabel('Asking price').fill('305.000');
  await pressButton('Next');
  await page.getByRole('radio', { name: 'Class E' }).click();
  await page.getByLabel(translate('homes:fact.energyPerformanceIndex')).fill('142,5');
  await pressButton('Next');
  await pressButton('Publish');

  await expect(page.getByRole('button', { name: 'Change price' })).toBeVisible();
  expect((await account.callApi('GET', '/me/listings')).items).toMatchObject([
    {
      status: 'active',
      text,
      priceEur: 305_000,
      energyPerformanceIndex: 142.5,
      address: 'Via del Pigneto',
    },
  ]);
  expect((await account.callApi('GET', '/coins')).balance).toBe(3);
  expect((await account.callApi('GET', '/ai/jobs')).items).toEqual([]);
});
