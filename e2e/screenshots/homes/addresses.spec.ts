import { expect, test } from '../../support/fixtures';

test.beforeEach(async ({ page, account: _account }) => {
  await page.goto('/homes/new');
});

test('suggestions', async ({ page, saveScreenshot }) => {
  await page.getByRole('searchbox').fill('via del pigneto 84');
  const suggestion = page.getByRole('button', { name: 'Via del Pigneto 84' });
  await expect(suggestion).toBeVisible();
  await saveScreenshot('address-suggestions');
  await suggestion.click();
  await saveScreenshot('address-nearest-number');
});

test('free text', async ({ page, translate, saveScreenshot }) => {
  await page.getByRole('searchbox').fill('Via Inesistente 5');
  await expect(page.getByText(translate('addresses:search.noMatch'))).toBeVisible();
  await saveScreenshot('address-no-match');
  await page.getByRole('searchbox').fill('Via Roma 10, Torino');
  await expect(page.getByText(/[“«]Torino[”»]/)).toBeVisible();
  await saveScreenshot('address-other-city');
  await page.getByRole('button', { name: 'Via Roma 10, Torino' }).click();
  await saveScreenshot('address-free-text');
});

test('no connection', async ({ page, context, translate, saveScreenshot }) => {
  await page.route(/\/addresses\?/, (route) => route.abort());
  await page.getByRole('searchbox').fill('Via del Pigneto 83');
  await expect(page.getByText(translate('addresses:search.error'))).toBeVisible();
  await saveScreenshot('address-error');
  await context.setOffline(true);
  await expect(page.getByText(translate('addresses:search.offline'))).toBeVisible();
  await saveScreenshot('address-offline');
});

test('current location', async ({ page, context, translate, saveScreenshot }) => {
  const button = page.getByRole('button', { name: translate('addresses:location.action') });
  await context.grantPermissions([]);
  await button.click();
  await expect(page.getByText(translate('addresses:location.denied'))).toBeVisible();
  await saveScreenshot('address-location-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.07, longitude: 7.69 });
  await button.click();
  await expect(page.getByText(translate('addresses:location.nothingNearby'))).toBeVisible();
  await saveScreenshot('address-nothing-nearby');
});

test('nearest address', async ({ page, context, translate, saveScreenshot }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.88898, longitude: 12.52602 });
  await page.getByRole('button', { name: translate('addresses:location.action') }).click();
  await expect(page.getByText('Via del Pigneto 83')).toBeVisible();
  await saveScreenshot('address-located');
});

test('placing a pin', async ({ page, context, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const map = page.getByRole('region', { name: translate('map:label'), exact: true });
  const waitForMap = () => expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 45_000 });
  const saveMapScreenshot = async (name: string) => {
    await waitForMap();
    await expect(page.getByLabel(translate('common:loading'))).toBeHidden();
    await saveScreenshot(name);
  };

  await getButton('addresses:pin.action').waitFor();
  await saveScreenshot('address-pin-1-offer');
  await getButton('addresses:pin.action').click();
  await saveMapScreenshot('address-pin-2-city');
  await map.click({ position: { x: 90, y: 330 } });
  await saveMapScreenshot('address-pin-3-district');
  await getButton('common:close').click();

  await page.getByRole('searchbox').fill('Via Inesistente 5');
  const offer = page.getByText(translate('addresses:pin.benefit'));
  await offer.waitFor();
  await saveScreenshot('address-pin-4-no-match');
  await offer.click();
  await waitForMap();
  await map.click({ position: { x: 300, y: 300 } });
  await saveMapScreenshot('address-pin-5-unmatched');
  await context.setOffline(true);
  await expect(page.getByText(translate('addresses:pin.offline'))).toBeVisible();
  await saveScreenshot('address-pin-6-offline');
});
