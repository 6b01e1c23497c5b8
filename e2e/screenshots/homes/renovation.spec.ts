import { confirmCost, failNextJob } from '../../support/coins';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

test('catalogue, form, job and quote', async ({ page, account, translate, saveScreenshot }) => {
  test.slow();
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const home = await createHome(account, {
    areaM2: 80,
    rooms: 3,
    bathrooms: 1,
    condition: 'to_renovate',
  });
  await createHome(account, { address: 'Piazza di Spagna 26' });
  await page.goto(`/homes/${home.id}?section=services`);
  await expect(getButton('tools:items.renovation.title')).toBeVisible();
  await page.goto('/tools');
  await expect(getButton('tools:items.renovation.title')).toBeVisible();
  await getButton('tools:items.renovation.title').click();
  await saveScreenshot('tools-choose-home');

  await page.getByRole('button', { name: home.address }).click();
  await getButton('renovation:list.add').click();
  await page.getByText(translate('renovation:form.source')).scrollIntoViewIfNeeded();
  await saveScreenshot('renovation-form-finish');

  await failNextJob(account);
  await getButton('renovation:form.submit').click();
  await saveScreenshot('renovation-cost');
  await confirmCost(page, translate, 3);
  await expect(getButton('common:retry')).toBeVisible();
  await saveScreenshot('renovation-failed');

  await getButton('common:retry').click();
  await getButton('renovation:form.submit').click();
  await confirmCost(page, translate, 3);
  await expect(getButton('renovation:quote.share')).toBeVisible();
  const jobUrl = page.url();
  await saveScreenshot('renovation-quote');
  await getButton('renovation:groups.floors').click();
  await page.getByText('A14.02.13.a').scrollIntoViewIfNeeded();
  await saveScreenshot('renovation-quote-lines');
  await getButton('renovation:delete.action').scrollIntoViewIfNeeded();
  await saveScreenshot('renovation-quote-totals');
  await getButton('renovation:delete.action').click();
  await saveScreenshot('renovation-delete');

  await page.goto(`/homes/${home.id}/renovation`);
  await expect(getButton('renovation:groups.floors')).toBeVisible();
  await saveScreenshot('renovation-list');

  await page.route('**/ai/jobs/*', async (route) => {
    const response = await route.fetch();
    const runningJob = { status: 'running', progress: 0.8, stage: 'saving', result: null };
    await route.fulfill({ response, json: { ...(await response.json()), ...runningJob } });
  });
  await page.goto(jobUrl);
  await expect(getButton('jobs:background')).toBeVisible();
  await saveScreenshot('renovation-progress');
});
