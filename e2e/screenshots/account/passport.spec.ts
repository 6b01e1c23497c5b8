import { createAccount } from '../../support/accounts';
import { denyCamera } from '../../support/camera';
import { expect, test } from '../../support/fixtures';
import { createPublishedListing } from '../../support/listings';
import { decidePassport, takePassportPhoto } from '../../support/passport';

test('from the listing to a rejection', async ({ page, account, translate, saveScreenshot }) => {
  test.slow();
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: translate(key) })
      .last()
      .click();
  const expectStatus = (status: string) =>
    expect(
      page.getByRole('heading', { name: translate(`passport:summary.${status}.title`) }),
    ).toBeVisible();
  await account.callApi('PATCH', '/me', { displayName: 'Giulia Bianchi' });
  const listing = await createPublishedListing(await createAccount(), { hasPhotos: true });

  await page.goto(`/listings/${listing.id}`);
  await expect(page.getByText(translate('listing:chat.requirement.none'))).toBeVisible();
  await saveScreenshot('passport-0-listing');
  await pressButton('listing:chat.open');
  await expectStatus('none');
  await saveScreenshot('passport-1-introduction');
  await pressButton('passport:actions.start');
  await saveScreenshot('passport-2-document');
  await pressButton('passport:documents.identity_card');

  for (const kind of ['front', 'back', 'selfie']) {
    await saveScreenshot(`passport-3-${kind}`);
    await takePassportPhoto(page, translate);
    await pressButton('passport:capture.confirm');
  }
  await page.getByRole('button', { name: translate('common:back'), exact: true }).click();
  await saveScreenshot('passport-4-retake');
  await pressButton('passport:capture.confirm');
  await saveScreenshot('passport-5-review');
  await pressButton('passport:review.submit');
  await expectStatus('pending');
  await saveScreenshot('passport-6-pending');

  await decidePassport(account, {
    action: 'reject_passport',
    reason: 'unreadable',
    note: 'Un riflesso copre la data di scadenza.',
  });
  await expectStatus('rejected');
  await saveScreenshot('passport-7-rejected');
});

test('a denied camera', async ({ page, account: _account, translate, saveScreenshot }) => {
  await page.goto('/passport');
  await denyCamera(page);
  for (const key of ['actions.start', 'documents.identity_card', 'capture.camera'])
    await page.getByRole('button', { name: translate(`passport:${key}`) }).click();
  await expect(page.getByText(translate('passport:capture.denied'))).toBeVisible();
  await saveScreenshot('passport-camera-denied');
});
