import type { Browser, Page } from '@playwright/test';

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
export function submitPassport(account: Account, pngImages: Buffer[] = []) {
  const [front, back, selfie] = [0, 1, 2].map((index) => ({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: pngImages[index] ?? ONE_PIXEL_PNG,
  }));
  return account.callApi('POST', '/passport', undefined, {
    multipart: { documentType: 'identity_card', front, back, selfie },
  });
}

/** Returns drawings of a card's front and back and of a selfie, for `submitPassport`. */
export async function drawPassportImages(browser: Browser) {
  const card =
    '<path fill="#5b4636" d="M0 0h320v220H0z"/><rect x="20" y="22" width="280" height="176" rx="12" fill="#e3edf5"/>';
  const portrait =
    '<path fill="#c9d3dc" d="M0 0h90v120H0z"/><circle cx="45" cy="50" r="27" fill="#4a3226"/><ellipse cx="45" cy="58" rx="20" ry="25" fill="#e8b796"/><path fill="#2f6f62" d="M5 120c0-44 80-44 80 0z"/>';
  const page = await browser.newPage();
  await page.setContent(`
    <svg width="320" height="220">${card}<g transform="translate(36 60)">${portrait}</g><path stroke="#7d8fa3" stroke-width="7" d="M36 42h170M144 74h130M144 104h90M144 134h116M144 164h70"/></svg>
    <svg width="320" height="220">${card}<path stroke="#7d8fa3" stroke-width="7" d="M36 48h150M36 72h110M36 136h248M36 156h248M36 176h248"/></svg>
    <svg width="270" height="360" viewBox="0 0 90 120">${portrait}</svg>`);
  const pngImages = [];
  for (const drawing of await page.locator('svg').all()) pngImages.push(await drawing.screenshot());
  await page.close();
  return pngImages;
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
