import { createJob } from '../../../test/coinFixtures';
import { expect, test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { API_URL } from '../../support/urls';

test('running, ready and failed jobs on Homes', async ({
  page,
  account,
  translate,
  saveScreenshot,
}) => {
  const { id: homeId } = await createHome(account);
  const items = [
    createJob({ id: 'job-1', homeId }),
    createJob({ id: 'job-2', homeId, kind: 'bill', status: 'succeeded' }),
    createJob({ id: 'job-3', homeId, kind: 'renovation', status: 'failed' }),
  ];
  await page.route(`${API_URL}/ai/jobs`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items, nextCursor: null } }),
  );
  await page.goto('/');
  await expect(page.getByText(translate('jobs:kind.appraisal.running'))).toBeVisible();
  await saveScreenshot('jobs-cards');
});
