import { expect, test } from '../support/fixtures';
import { createPublishedListing } from '../support/listings';

test(
  'a listing at €3,400/m² in a €4,000 zone is flagged as a bargain',
  { tag: '@acceptance' },
  async ({ page, account: _account, seller }) => {
    const home = { address: 'Via Gregorio Settimo 226', areaM2: 83 };
    await createPublishedListing(seller, { home, priceEur: 83 * 3400 });

    await page.goto('/');
    await page.getByRole('tab', { name: 'Market' }).click();
    await page.getByRole('searchbox', { name: 'Zone or street' }).fill('gregorio');
    await page.getByRole('button', { name: /^Aurelio Gregorio VII €4,000\/m²/ }).click();

    const card = page.getByTestId('listing-card').filter({ hasText: '€282,200' });
    await expect(card).toContainText('€3,400/m²');
    await expect(card).toContainText('Bargain');
  },
);

test('a street and a price range narrow the list to the counted homes', async ({
  page,
  account: _account,
  seller,
}) => {
  await createPublishedListing(seller, { home: { address: 'Viale Libia 55' }, priceEur: 371_100 });
  await createPublishedListing(seller, { home: { address: 'Viale Libia 55' }, priceEur: 371_900 });
  await createPublishedListing(seller, { priceEur: 371_200 });

  await page.goto('/market');
  await page.getByRole('searchbox', { name: 'Zone or street' }).fill('libia');
  await page.getByRole('button', { name: 'Viale Libia', exact: true }).click();
  await page.getByRole('button', { name: 'How much?' }).click();
  await page.getByLabel('Minimum price').fill('371.050');
  await page.getByLabel('Maximum price', { exact: true }).fill('371.500');
  await page.getByRole('button', { name: 'Show 1 home' }).click();

  await expect(page.getByTestId('listing-card')).toHaveText([/€371,100/]);
});
