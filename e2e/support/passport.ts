import type { Account } from './accounts';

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
