import { expect, test } from '../../support/fixtures';
import { answerPermissionPrompt, setInitialPermission } from '../../support/notifications';

test('offer and denied row', async ({ page, account: _account, translate, saveScreenshot }) => {
  await setInitialPermission(page, 'undetermined');
  await page.goto('/alerts');
  const confirmButton = page.getByRole('button', {
    name: translate('notifications:offer.confirm'),
  });
  await expect(confirmButton).toBeVisible();
  await saveScreenshot('notifications-offer');

  await confirmButton.click();
  await answerPermissionPrompt(page, 'Refuse');
  await expect(confirmButton).toBeHidden();
  await page.goto('/profile');
  await page.getByText(translate('notifications:row.denied')).scrollIntoViewIfNeeded();
  await saveScreenshot('notifications-denied');
});
