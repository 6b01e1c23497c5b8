import { refuseUpdates, saveArea } from '../../support/edits';
import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';

test('delayed and rejected edits', async ({ page, account, translate, saveScreenshot }) => {
  const { id } = await createHome(account);
  await refuseUpdates(page, 429, 'rate_limited');
  await page.goto(`/homes/${id}/edit`);
  await saveArea(page, translate, '95');
  await page.goto('/');
  await page.getByText(translate('offline:delayed.message')).waitFor();
  await saveScreenshot('offline-1-delayed');

  await refuseUpdates(page, 500, 'internal_error');
  await page.reload();
  await page.getByText(translate('offline:stalled.title')).waitFor();
  await saveScreenshot('offline-2-stalled');

  await page.context().setOffline(true);
  await page.getByText(translate('shell:offlineWithEdits', { count: 1 })).waitFor();
  await saveScreenshot('offline-3-strip');

  await refuseUpdates(page, 422, 'validation_failed');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: translate('offline:correct') }).waitFor();
  await saveScreenshot('offline-4-rejected');

  await page.getByRole('button', { name: translate('offline:discard.label') }).click();
  await saveScreenshot('offline-5-discard');
});
