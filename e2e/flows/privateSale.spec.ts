import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createAccount, storeSession } from '../support/accounts';
import { buildPdfFile, importDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { verifyAccount } from '../support/passport';
import { openConnectedPage } from '../support/sockets';
import { setUpVault } from '../support/vault';
import { chooseVisitTimes } from '../support/visits';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

test('a private sale goes from publication to the buyer’s portfolio', async ({
  page: sellerPage,
  account: seller,
  browser,
}) => {
  test.slow();
  const home = await createHome(seller, {
    rooms: 3,
    energyClass: 'E',
    energyPerformanceIndex: 142.5,
  });
  const deedFile = await buildPdfFile('Atto di provenienza');
  const buyer = await createAccount();
  await verifyAccount(buyer);
  const buyerPage = await browser.newPage();
  await storeSession(buyerPage, buyer);
  await Promise.all([setUpVault(sellerPage), setUpVault(buyerPage)]);

  await test.step('the seller stores the deed and publishes the home', async () => {
    await sellerPage.goto(`/homes/${home.id}?section=documents`);
    await importDocument(sellerPage, deedFile);
    await sellerPage.goto(`/homes/${home.id}`);
    await pressButtons(sellerPage, /Sell this home/, 'Next');
    await sellerPage.getByLabel('Description').fill('Trilocale luminoso in una strada tranquilla.');
    await pressButtons(sellerPage, 'Next');
    await sellerPage.getByLabel('Asking price').fill('300.000');
    await pressButtons(sellerPage, 'Next');
    await expect(sellerPage.getByRole('radio', { name: 'Class E' })).toBeChecked();
    await pressButtons(sellerPage, 'Next', 'Publish');
    await expect(getButton(sellerPage, /Change price/)).toBeVisible();
  });

  await test.step('the buyer books a visit', async () => {
    const [listing] = (await seller.callApi('GET', '/me/listings')).items;
    await openConnectedPage(sellerPage, '/chats');
    await openConnectedPage(buyerPage, `/listings/${listing.id}`);
    await pressButtons(buyerPage, 'Book a visit');
    await chooseVisitTimes(buyerPage, ['10:30']);
    await pressButtons(buyerPage, 'Propose this time');
    await pressButtons(sellerPage, /Visit proposed/, 'Confirm visit');
    await expect(getVisibleText(buyerPage, home.address)).toBeVisible();
    await expect(getButton(buyerPage, 'Stage of the sale: Visit')).toBeVisible();
  });

  await test.step('the buyer accepts a counter-offer', async () => {
    await pressButtons(buyerPage, 'Add to the chat', /Make an offer/);
    await buyerPage.getByLabel('Amount').fill('285.000');
    await expect(buyerPage.getByText('€15,000 (5.0%) below the €300,000 asked')).toBeVisible();
    await pressButtons(buyerPage, 'Send the offer');
    await pressButtons(sellerPage, 'Counter');
    await sellerPage.getByLabel('Amount').fill('292.000');
    await pressButtons(sellerPage, 'Send the counter-offer');
    await expect(buyerPage.getByText('You offered €285,000. Not binding')).toBeVisible();
    await pressButtons(buyerPage, 'Accept', 'Accept the offer');
    await expect(getVisibleText(sellerPage, /m² · .*Under offer/)).toBeVisible();
  });

  await test.step('the seller shares the deed', async () => {
    await pressButtons(sellerPage, 'Add to the chat', /Share a document/, /^Deed of purchase/);
    await pressButtons(sellerPage, 'Share for 30 days');
    await pressButtons(buyerPage, /^Deed of purchase/);
    const downloadPromise = buyerPage.waitForEvent('download');
    await pressButtons(buyerPage, 'Export a copy');
    expect(await readFile(await (await downloadPromise).path())).toEqual(deedFile.buffer);
    await pressButtons(buyerPage, 'Back');
  });

  await test.step('both sides confirm each step', async () => {
    await pressButtons(sellerPage, 'Stage of the sale: Contract');
    await pressButtons(buyerPage, 'Stage of the sale: Contract');
    await sellerPage.getByRole('checkbox', { name: /Title deed/ }).click();
    await expect(buyerPage.getByText('Provided', { exact: true })).toBeVisible();
    for (const stepName of ['proposal', 'contract', 'deed']) {
      for (const page of [sellerPage, buyerPage]) {
        await pressButtons(page, `We’ve signed the ${stepName}`, 'Yes, it’s signed');
      }
    }
    await expect(sellerPage.getByText('You’ve sold your home!')).toBeVisible();
  });

  await test.step('the home moves from the seller’s portfolio to the buyer’s', async () => {
    await pressButtons(buyerPage, 'Add it to my homes', 'Save home');
    await expect
      .poll(async () => (await buyer.callApi('GET', '/homes')).items)
      .toMatchObject([{ address: home.address, rooms: 3, purchasePriceEur: 292_000 }]);
    await buyerPage.goto('/portfolio');
    await expect(getVisibleText(buyerPage, home.address)).toBeVisible();

    await sellerPage.goto('/');
    await expect(sellerPage.getByText('Sold homes')).toBeVisible();
    await expect(sellerPage.getByText(/€292,000/)).toBeVisible();
    await expect(sellerPage.getByTestId('portfolio-total')).toHaveText('—');
  });
  await buyerPage.close();
});
