import { refuseUpdates, saveArea } from '../support/edits';
import { test } from '../support/fixtures';
import { createHome } from '../support/homes';

test('delayed and rejected edits', async ({ page, account, translate, saveScreenshot }) => {
  const { id } = await createHome(account);
  await refuseUpdates(page, 503, 'service_unavailable');
  await page.goto(`/homes/${id}/edit`);
  await saveArea(page, translate, '95');
  await page.goto('/');
  await page.getByText(translate('offline:delayed.message')).waitFor();
  await saveScreenshot('offline-1-delayed');

  await refuseUpdates(page, 422, 'validation_failed');
  const discardButton = page.getByRole('button', { name: translate('offline:discard.label') });
  await discardButton.waitFor();
  await saveScreenshot('offline-2-rejected');

  await discardButton.click();
  await saveScreenshot('offline-3-discard');
});
