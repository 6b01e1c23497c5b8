import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';

import { createAccount } from '../../support/accounts';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import { API_URL } from '../../support/urls';

const SEARCH_URL = `${API_URL}/listings/search`;
const LISTINGS = [
  { photo: 'kitchen_1', zonePriceRatio: 1.05, home: { address: 'Viale Libia 55', areaM2: 96 } },
  { photo: 'living_room_2', zonePriceRatio: 0.97, home: { address: 'Via delle Sette Chiese 58' } },
  { photo: 'living_room_1', zonePriceRatio: 0.85, home: { floor: 2, lift: true, balcony: true } },
];

/** Leaves the placeholders when the city data has no photos. */
async function publishListings() {
  const seller = await createAccount();
  for (const { photo, ...options } of LISTINGS) {
    const { id } = await createPublishedListing(seller, options);
    const photoPath = join(process.env.CITY_DATA_DIRECTORY ?? '', 'photos', `${photo}.jpg`);
    if (!existsSync(photoPath)) continue;
    const multipart = { file: createReadStream(photoPath) };
    await seller.callApi('POST', `/listings/${id}/photos`, undefined, { multipart });
  }
}

test('results, suggestions and questions', async ({
  page,
  account: _account,
  translate,
  saveScreenshot,
}) => {
  await publishListings();
  await page.goto('/market');
  await expect(page.getByTestId('listing-card').first()).toBeVisible();

  await page.getByRole('searchbox').fill('pign');
  await expect(
    page.getByRole('heading', { name: translate('market:search.streets') }),
  ).toBeVisible();
  await saveScreenshot('market-suggestions');
  await page.getByRole('button', { name: /^Pigneto/ }).click();

  for (const question of ['location', 'price', 'features', 'trust', 'investment']) {
    await page.getByRole('button', { name: translate(`market:question.${question}`) }).click();
    if (question === 'price')
      await page.getByRole('dialog').getByRole('button', { name: /350/ }).click();
    await saveScreenshot(`market-question-${question}`);
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.getByRole('button', { name: translate('market:sort.title') }).click();
  await saveScreenshot('market-sort');
});

test('match profile and score', async ({ page, account: _account, translate, saveScreenshot }) => {
  await publishListings();
  await page.goto('/market');
  await page.getByRole('checkbox', { name: /^Pigneto/ }).click();
  await page.getByRole('button', { name: translate('market:shortcuts.matchProfile') }).click();
  await page.getByLabel(translate('market:profile.budget')).fill('245000');
  await page.getByLabel(translate('market:filters.minArea')).fill('75');
  await page.getByRole('checkbox', { name: translate('market:amenity.lift') }).click();
  await page.getByRole('checkbox', { name: translate('market:amenity.cellar') }).click();
  await saveScreenshot('market-match-profile');

  await page.getByRole('button', { name: translate('market:profile.save') }).click();
  await expect(page.getByText(translate('market:sort.match'))).toBeVisible();
  await saveScreenshot('market-match-list');

  const scorePattern = new RegExp(translate('listing:match.score', { score: '\\d+' }));
  await page.getByRole('button', { name: scorePattern }).first().click();
  await expect(page.getByText(translate('market:match.insideLocation'))).toBeVisible();
  await saveScreenshot('market-match-score');
});

test('empty, without results and offline', async ({
  page,
  account: _account,
  translate,
  saveScreenshot,
}) => {
  await page.route(SEARCH_URL, (route) =>
    route.fulfill({
      json: { items: [], nextCursor: null, total: 0 },
      headers: { 'soglia-request-id': 'a1b2', 'access-control-expose-headers': '*' },
    }),
  );
  await page.goto('/market');
  await expect(page.getByText(translate('market:emptyMarket.title'))).toBeVisible();
  await saveScreenshot('market-empty');

  await page.getByRole('checkbox', { name: translate('market:flag.isBelowZone') }).click();
  await expect(page.getByText(translate('market:noResults.message'))).toBeVisible();
  await saveScreenshot('market-no-results');

  await page.unroute(SEARCH_URL);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: translate('market:flag.isInRisingZone') }).click();
  await expect(page.getByText(translate('market:offline.title'))).toBeVisible();
  await saveScreenshot('market-offline');
});
