import { appraiseHome } from '../../support/appraisals';
import { confirmCost, failNextJob } from '../../support/coins';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

const DETAILS = { rooms: 3, floor: 4, lift: true, condition: 'good', energyClass: 'F' };

test('progress and result', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account, DETAILS);
  await page.goto(`/homes/${home.id}?section=value`);
  const refreshButton = page.getByRole('button', { name: translate('appraisal:action.refresh') });
  await refreshButton.click();
  await confirmCost(page, translate, 3);
  await expect(
    page.getByLabel(new RegExp(`^${translate('value:factorName.market')}, .*%`)),
  ).toBeVisible();
  await saveScreenshot('appraisal-progress');

  const shareButton = page.getByRole('button', { name: translate('appraisal:report.share') });
  await expect(shareButton).toBeVisible();
  await saveScreenshot('appraisal-result');

  await page
    .getByText(translate('value:factors.total'), { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('appraisal-factors');

  await refreshButton.click();
  await saveScreenshot('appraisal-repeat');
});

test('failure', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account);
  await failNextJob(account);
  await page.goto(`/homes/${home.id}?section=value`);
  await page.getByRole('button', { name: translate('appraisal:action.refresh') }).click();
  await confirmCost(page, translate, 3);
  await expect(
    page.getByRole('heading', { name: translate('jobs:kind.appraisal.failed') }),
  ).toBeVisible();
  await saveScreenshot('appraisal-failed');
});

test('history while offline', async ({ page, context, account, translate, saveScreenshot }) => {
  const home = await createHome(account, DETAILS);
  await appraiseHome(account, home.id);
  await account.callApi('PATCH', `/homes/${home.id}`, { areaM2: 85 });
  await page.goto(`/homes/${home.id}?section=value`);
  await expect(page.getByText(translate('appraisal:history.title'))).toBeVisible();
  await context.setOffline(true);
  await page.getByText('Agenzia Entrate - OMI').scrollIntoViewIfNeeded();
  await saveScreenshot('appraisal-history-offline');
});

test('comparables', async ({ page, account, translate, saveScreenshot }) => {
  const home = await createHome(account, DETAILS);
  // A real comparable must be a week old, so these are added to the responses.
  const comparables = [
    { street: 'Via del Pigneto', distanceMeters: 100, priceEur: 315_000, areaM2: 78, rooms: 3 },
    {
      street: 'Via Macerata',
      distanceMeters: 250,
      priceEur: 248_000,
      areaM2: 62,
      rooms: 2,
      isSold: true,
    },
    {
      street: 'Circonvallazione Casilina',
      distanceMeters: 400,
      priceEur: 420_000,
      areaM2: 110,
      rooms: 4,
      isSold: true,
    },
    { street: null, distanceMeters: 1000, priceEur: 199_000, areaM2: 50, rooms: null },
  ];
  const count = comparables.length;
  await page.route('**/comparables/count', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { count } }),
  );
  await page.route(/\/homes(\?|$)/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[0].valuation.appraisal ?? {}, { comparables, comparableCount: count });
    await route.fulfill({ response, json });
  });
  await page.goto(`/homes/${home.id}?section=value`);
  await page.getByRole('button', { name: translate('appraisal:action.refresh') }).click();
  await expect(page.getByText(/1\skm/)).toBeVisible();
  await saveScreenshot('appraisal-comparables-count');

  await confirmCost(page, translate, 3);
  const progressLabel = page.getByText(translate('appraisal:progress.valueSoFar'));
  await progressLabel.waitFor();
  await progressLabel.waitFor({ state: 'detached' });
  await page
    .getByText('Via Macerata')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot('appraisal-comparables-list');
});
