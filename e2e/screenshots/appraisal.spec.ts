import { appraiseHome } from '../support/appraisals';
import { confirmCost, failNextJob } from '../support/coins';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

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

test('history and accuracy', async ({ page, context, account, translate, saveScreenshot }) => {
  const home = await createHome(account, DETAILS);
  await appraiseHome(account, home.id);
  await account.callApi('PATCH', `/homes/${home.id}`, { areaM2: 85 });
  await page.goto(`/homes/${home.id}?section=value`);
  await expect(page.getByText(translate('appraisal:history.title'))).toBeVisible();
  await context.setOffline(true);
  await page.getByText('Agenzia Entrate - OMI').scrollIntoViewIfNeeded();
  await saveScreenshot('appraisal-history-offline');

  await context.setOffline(false);
  await page.getByText(translate('appraisal:accuracy.link')).click();
  await expect(page.getByText(translate('appraisal:accuracy.listingCount'))).toBeVisible();
  await saveScreenshot('appraisal-accuracy');
});
