import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const TERMS = { principal: 200_000, annualRatePct: 3, termMonths: 300, startDate: '2022-01-08' };

test('form, overview, sheets and schedule', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const fillField = (key: string, text: string) =>
    page.getByLabel(translate(`mortgage:${key}`), { exact: true }).fill(text);
  const pressButton = (key: string) => page.getByRole('button', { name: translate(key) }).click();
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}/mortgage`);
  await pressButton('mortgage:form.submit');
  await saveScreenshot('mortgage-form-errors');

  await fillField('form.principal', '200000');
  await fillField('form.rate', '3');
  await fillField('form.term', '25');
  await fillField('form.startDate', TERMS.startDate);
  await saveScreenshot('mortgage-form');

  await pressButton('mortgage:form.submit');
  await pressButton('mortgage:rateChanges.add');
  await fillField('rateChanges.rate', '4,5');
  await fillField('rateChanges.date', '2023-01-08');
  await saveScreenshot('mortgage-rate-change');

  await pressButton('common:save');
  await pressButton('mortgage:prepayments.add');
  await fillField('prepayments.amount', '20000');
  await page.getByRole('radio', { name: translate('mortgage:prepayments.keeps.payment') }).click();
  await saveScreenshot('mortgage-prepayment');

  await pressButton('common:save');
  await page.getByText(translate('mortgage:remove.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('mortgage-events');

  await page.getByLabel(translate('mortgage:overview.progress')).scrollIntoViewIfNeeded();
  await saveScreenshot('mortgage-overview');

  await pressButton('mortgage:remove.action');
  await saveScreenshot('mortgage-remove');
});

test('equity card', async ({ page, account, translate, saveScreenshot }) => {
  async function saveEquityCard(homeId: string, state: string, terms?: object) {
    if (terms) await account.callApi('PUT', `/homes/${homeId}/mortgage`, terms);
    await page.goto(`/homes/${homeId}?section=finances`);
    await expect(
      page.getByText(translate('mortgage:equity.title')).filter({ visible: true }).first(),
    ).toBeVisible();
    await saveScreenshot(`equity-${state}`);
  }
  const home = await createHome(account);
  const unvaluedHome = await createHome(account, { address: 'Via Toledo 12, Napoli' });

  await saveEquityCard(home.id, 'unanswered');
  await page.getByRole('button', { name: translate('mortgage:haveNone') }).click();
  await saveScreenshot('equity-no-mortgage');
  await saveEquityCard(home.id, 'positive', TERMS);
  await saveEquityCard(home.id, 'negative', { ...TERMS, principal: 450_000 });
  await saveEquityCard(unvaluedHome.id, 'no-valuation', TERMS);
});
