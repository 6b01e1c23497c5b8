import moment from 'moment';

import type { Account } from '../../support/accounts';
import { createBill } from '../../support/bills';
import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { API_URL } from '../../support/urls';

const CONTRACTS = [
  {
    category: 'gas',
    amounts: [236.4, 148.1, 52.3, 38.9, 61.2, 187.45],
    unit: 'Smc',
    unitPrice: 1.32,
  },
  {
    category: 'electricity',
    amounts: [112.3, 98.6, 104.2, 161.8, 109.5, 121],
    unit: 'kWh',
    unitPrice: 0.35,
  },
  { category: 'water', amounts: [58.2, 64.7, 71.3, 60.1], unit: 'm³', unitPrice: 2.1 },
  { category: 'building', amounts: [255, 255, 255, 255] },
  { category: 'waste', amounts: [298] },
];

/** Each contract's `amounts` divide a year into equal periods. */
async function createYearOfBills(account: Account, homeId: string, year: number, scale: number) {
  for (const { category, amounts, unit, unitPrice } of CONTRACTS) {
    const monthCount = 12 / amounts.length;
    for (const [index, amount] of amounts.entries()) {
      const start = moment.utc([year, index * monthCount]);
      await createBill(account, homeId, {
        category,
        amount: Math.round(amount * scale * 100) / 100,
        periodStart: start.format('YYYY-MM-DD'),
        periodEnd: start.add(monthCount, 'months').subtract(1, 'day').format('YYYY-MM-DD'),
        consumption: unitPrice && Math.round((amount * scale) / unitPrice),
        unit,
      });
    }
  }
}

test('bills and their trends', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const { id } = await createHome(account);
  await createYearOfBills(account, id, 2025, 1.07);
  await createYearOfBills(account, id, 2026, 1);
  await createBill(account, id, { amount: 24.6, isCreditNote: true });
  await page.goto(`/homes/${id}/bills`);
  await getButton('bills:categories.gas').waitFor();
  await saveScreenshot('bills-01-centre');

  await page.getByLabel(translate('bills:trend.costChart')).click();
  await saveScreenshot('bills-02-month');

  await getButton('bills:categories.gas').click();
  await page.getByRole('radio', { name: translate('bills:trend.consumption') }).click();
  await saveScreenshot('bills-03-consumption');

  await page.mouse.wheel(0, 420);
  await saveScreenshot('bills-04-list');

  await page.getByRole('button', { name: /148[.,]10/ }).click();
  await saveScreenshot('bills-05-edit');

  await getButton('bills:delete.action').click();
  await saveScreenshot('bills-06-delete');

  await page.goto(`/homes/${id}/edit`);
  await getButton('homeForm:delete.action').click();
  await saveScreenshot('bills-07-delete-home');
});

test('the first bill', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const amountField = page.getByLabel(translate('bills:form.amount'));
  const { id } = await createHome(account);
  const billsUrl = `${API_URL}/homes/${id}/bills*`;
  await page.goto(`/homes/${id}/bills`);
  await getButton('billScan:addManually').click();
  await page.getByLabel(translate('bills:form.periodEnd')).fill('2026-05-30');
  await getButton('bills:form.submit').click();
  await saveScreenshot('bills-10-invalid');

  await page.route(billsUrl, (route) => route.abort());
  await amountField.fill('90');
  await page.getByRole('radio', { name: translate('bills:form.monthCount', { count: 1 }) }).click();
  await getButton('bills:form.submit').click();
  await saveScreenshot('bills-11-waiting');

  await getButton('billScan:addManually').click();
  await amountField.fill('90');
  await getButton('bills:form.submit').click();
  await saveScreenshot('bills-12-duplicate');
});
