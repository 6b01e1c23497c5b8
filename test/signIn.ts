import { createFakeServer, refuse, TEST_USER } from './fakeServer';
import { TEST_TOKENS } from './fakeServices';

export const VALID_CODE = '482915';

export function createSignInServer() {
  return createFakeServer()
    .on('GET /auth/methods', { email: true, phone: true })
    .on('POST /auth/code', { identifier: TEST_USER.email, expiresInSeconds: 600 })
    .on('POST /auth/verify', ({ body }) =>
      body.code === VALID_CODE ? { ...TEST_TOKENS, user: TEST_USER } : refuse(400, 'wrong_code'),
    )
    .on('GET /homes', { items: [], nextCursor: null });
}
