import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const TERMS = { principal: 200_000, annualRatePct: 4.2, termMonths: 300, startDate: '2023-06-08' };

test('simulator and affordability', async ({ page, account, translate, saveScreenshot }) => {
  const fillField = (key: string, text: string) =>
    page.getByLabel(translate(key), { exact: true }).fill(text);
  const scrollToText = (key: string) =>
    page
      .getByText(translate(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
  const home = await createHome(account);
  await account.callApi('PUT', `/homes/${home.id}/mortgage`, TERMS);

  await page.goto('/tools/mortgage?price=300000');
  await fillField('simulator:offer.upfrontCosts', '1800');
  await saveScreenshot('simulator');
  await scrollToText('mortgage:schedule.title');
  await saveScreenshot('simulator-projections');
  await page.getByRole('button', { name: translate('simulator:schedule.open') }).click();

  await page.goto(`/tools/mortgage?homeId=${home.id}`);
  await fillField('simulator:refinancing.newRate', '3');
  await fillField('simulator:refinancing.costs', '900');
  await saveScreenshot('simulator-refinancing');

  await page.goto('/tools/affordability?price=280000');
  await fillField('affordability:fields.netIncome', '3200');
  await saveScreenshot('affordability-incomplete');
  await fillField('affordability:fields.otherDebts', '200');
  await fillField('affordability:fields.savings', '70000');
  await saveScreenshot('affordability');
  await scrollToText('affordability:limitTitle.income');
  await saveScreenshot('affordability-limit');
  await page.getByRole('button', { name: translate('affordability:assumptions.title') }).click();
  await scrollToText('affordability:assumptions.title');
  await saveScreenshot('affordability-assumptions');
});
