import { test } from '../../support/documentSharing';
import { expect } from '../../support/fixtures';
import { confirmSaleStep, makeOffer, startSale } from '../../support/sales';

test('offers', async ({ page, account, chat, translate, saveScreenshot }) => {
  const { buyer, buyerPage, threadId } = chat;
  const getButton = (key: string, targetPage = page) =>
    targetPage.getByRole('button', { name: translate(key), exact: true });
  const offer = await makeOffer(buyer, threadId, { amountEur: 275_000 });

  await page.goto(`/chats/${threadId}`);
  await getButton('offers:card.counter').click();
  await page.getByLabel(translate('offers:form.amount')).fill('281000');
  await saveScreenshot('offer-sheet');

  await makeOffer(account, threadId, { amountEur: 281_000, counteredOfferId: offer.id });
  await buyerPage.goto(`/chats/${threadId}`);
  await expect(getButton('offers:accept.action', buyerPage)).toBeVisible();
  await saveScreenshot('offer-counter', buyerPage);
  await getButton('offers:accept.action', buyerPage).click();
  await saveScreenshot('offer-accept', buyerPage);
  await getButton('offers:accept.confirm', buyerPage).click();
  await expect(getButton('offers:card.openSale', buyerPage)).toBeVisible();
  await saveScreenshot('offer-accepted', buyerPage);
});

test('a sale in progress', async ({ page, account, chat, translate, saveScreenshot }) => {
  const { buyer, threadId, homeId } = chat;
  const getText = (key: string) => page.getByText(translate(key), { exact: true });
  const salePath = await startSale(account, buyer, threadId);
  await confirmSaleStep([account, buyer], salePath, 'proposal');
  await confirmSaleStep([buyer], salePath, 'preliminary_contract');
  await account.callApi('PUT', `${salePath}/checklist`, { itemId: 'title_deed', isChecked: true });

  await page.goto(`/homes/${homeId}/listing`);
  await expect(getText('selling:saleLink.title')).toBeVisible();
  await saveScreenshot('selling-under-offer');
  await getText('selling:saleLink.title').click();
  await expect(getText('sale:agreedPrice')).toBeVisible();
  await saveScreenshot('sale-timeline');
  const sheetLabels = { date: 'date.set', confirm: 'steps.preliminary_contract.action' };
  for (const [name, key] of Object.entries(sheetLabels)) {
    await getText(`sale:${key}`).first().click();
    await saveScreenshot(`sale-${name}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await getText('sale:items.energy_certificate').evaluate((element) => element.scrollIntoView());
  await saveScreenshot('sale-checklist');

  await getText('sale:cancel.action').click();
  await getText('sale:reasons.mortgage_refused').click();
  await saveScreenshot('sale-cancel');
  await getText('sale:cancel.confirm').click();
  await expect(getText('sale:preview.title')).toBeVisible();
  await saveScreenshot('sale-cancelled');
});

test('a completed sale', async ({ page, account, chat, translate, saveScreenshot }) => {
  const { buyer, buyerPage, threadId } = chat;
  const salePath = await startSale(account, buyer, threadId);
  for (const kind of ['proposal', 'preliminary_contract', 'deed']) {
    await confirmSaleStep([account, buyer], salePath, kind);
  }

  await buyerPage.goto(`/chats/${threadId}/sale`);
  await expect(buyerPage.getByText(translate('sale:completed.addHome'))).toBeVisible();
  await saveScreenshot('sale-completed', buyerPage);

  await page.goto('/');
  const soldHome = page.getByRole('button', { name: /281.000/ });
  await soldHome.scrollIntoViewIfNeeded();
  await saveScreenshot('dashboard-sold');
  await soldHome.click();
  await saveScreenshot('home-sold');
});
