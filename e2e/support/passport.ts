import type { Page } from '@playwright/test';

import { createAccount, type Account } from './accounts';
import { chooseFile } from './fileDialog';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

export function verifyAccount(account: Account) {
  return account.callApi('POST', '/dev/verification');
}

export function makeModerator(account: Account) {
  return account.callApi('POST', '/dev/moderator-role');
}

/** Submits an identity card and a selfie, which makes the passport of `account` pending. */
export function submitPassport(account: Account) {
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: ONE_PIXEL_PNG };
  return account.callApi('POST', '/passport', undefined, {
    multipart: { documentType: 'identity_card', front: file, back: file, selfie: file },
  });
}

/** Has a new moderator decide the pending submission of `account`. */
export async function decidePassport(account: Account, decision: object) {
  const moderator = await createAccount();
  await makeModerator(moderator);
  const { passports } = await moderator.callApi('GET', '/moderation/queues');
  const { id } = passports.find(({ user }: { user: { id: string } }) => user.id === account.userId);
  await moderator.callApi('POST', `/moderation/passports/${id}/decision`, decision);
}

/** Answers the camera of the open capture step with a picture of that step's guide. */
export async function takePassportPhoto(page: Page, translate: (key: string) => string) {
  const buffer = await page.locator('svg[viewBox="0 0 320 240"]').screenshot();
  const cameraButton = page.getByRole('button', { name: translate('passport:capture.camera') });
  await chooseFile(cameraButton, { name: 'photo.png', mimeType: 'image/png', buffer });
}
