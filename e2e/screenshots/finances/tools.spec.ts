import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

test('price check', async ({ page, account: _account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  await page.goto('/tools/price-check?address=via+del+pigneto+83&area=80');
  await expect(getButton('priceCheck:addPrice.action')).toBeVisible();

  await getButton('priceCheck:addPrice.action').click();
  await page.getByRole('button', { name: /^Via del Pigneto 83/ }).click();
  await page.getByLabel(translate('priceCheck:askingPrice')).fill('330000');
  await getButton('priceCheck:form.details').click();
  await saveScreenshot('price-check-form');

  await getButton('priceCheck:form.submit').click();
  await expect(page.getByText(translate('priceCheck:level.fair.message'))).toBeVisible();
  await saveScreenshot('price-check-verdict');

  await getButton('priceCheck:edit').click();
  await page.getByLabel(translate('priceCheck:askingPrice')).fill('150000');
  await page.context().setOffline(true);
  await getButton('priceCheck:form.submit').click();
  await expect(page.getByText(translate('priceCheck:offline.message'))).toBeVisible();
  await saveScreenshot('price-check-offline');

  await page.context().setOffline(false);
  await expect(page.getByText(translate('priceCheck:level.suspicious.message'))).toBeVisible();
  await getButton('tools:items.neighbourhood.title').scrollIntoViewIfNeeded();
  await saveScreenshot('price-check-next-steps');

  await page.goto('/tools/price-check?address=via+toledo+12,+Napoli&area=80');
  await expect(page.getByText(translate('errors:address_outside_coverage'))).toBeVisible();
  await saveScreenshot('price-check-outside-coverage');
});

test('coming soon', async ({ page, account, translate, saveScreenshot }) => {
  await createHome(account, { rooms: 3, floor: 4 });
  await page.goto('/tools');
  const tile = page.getByRole('button', { name: translate('tools:services.moving.title') });
  await expect(tile).toBeVisible();
  await tile.scrollIntoViewIfNeeded();
  await saveScreenshot('tools-owning');

  await tile.click();
  await expect(page.getByRole('button', { name: translate('tools:field.lift') })).toBeVisible();
  await saveScreenshot('coming-soon-missing-value');

  await page.goto('/tools/coming-soon?serviceId=cleaning');
  await expect(
    page.getByRole('button', { name: translate('tools:field.bathrooms') }),
  ).toBeVisible();
  await saveScreenshot('coming-soon-cleaning');
});

test('choosing the home of a tool', async ({ page, account, translate, saveScreenshot }) => {
  await createHome(account);
  await createHome(account, { address: 'Via delle Sette Chiese 58' });
  await page.goto('/tools');
  await page.getByRole('button', { name: translate('tools:items.statement.title') }).click();
  await expect(page.getByRole('button', { name: /Sette Chiese/ })).toBeVisible();
  await saveScreenshot('tools-choose-home');
});
