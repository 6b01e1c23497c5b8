import { act, screen } from '@testing-library/react-native';

import { sendApiRequest } from '@/api';
import { SESSION_KEY } from '@/api/ApiClient';
import { useAppDispatch, useSession } from '@/store';
import {
  createDeferred,
  createFakeServer,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  renderStoreHook,
  TEST_USER,
} from '@test/index';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';

async function confirmDeletion(response, authenticationResult = 'authenticated') {
  const server = createFakeServer().on('DELETE /me', response);
  const view = await renderScreen(<DeleteAccountScreen />, { server });
  view.services.biometrics.authenticate.mockResolvedValue(authenticationResult);
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  return view;
}

test('the export is downloaded with a refreshed access token', async () => {
  const server = createFakeServer()
    .on('GET /me', ({ token }) => (token === 'access-2' ? TEST_USER : refuse(401, 'unauthorized')))
    .on('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  const { services } = await renderScreen(<ExportScreen />, { server });

  await pressButton('Download');

  expect(services.fileSharer.shareRemoteFile.mock.calls[0][0]).toMatchObject({
    url: 'https://api.soglia.test/me/export',
    headers: { Authorization: 'Bearer access-2' },
  });
});

test('a failed download is reported', async () => {
  const { services } = await renderScreen(<ExportScreen />);
  services.fileSharer.shareRemoteFile.mockRejectedValue(new Error('The disk is full.'));

  await pressButton('Download');

  expect(screen.getByText(/couldn’t download your data/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the session from the phone', async () => {
  const { services } = await confirmDeletion(null);

  expect(await services.secureStore.getItem(SESSION_KEY)).toBeNull();
});

test.each([
  ['cancelled', 0],
  ['failed', 0],
  ['unavailable', 1],
])('a device authentication that is %s sends %d deletions', async (result, expectedCount) => {
  const { server } = await confirmDeletion(null, result);

  expect(server.getRequests('DELETE /me')).toHaveLength(expectedCount);
});

test('a failed deletion is reported and keeps the session', async () => {
  const { services } = await confirmDeletion(failNetwork());

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Soglia/);
  expect(await services.secureStore.getItem(SESSION_KEY)).toContain(TEST_USER.id);
});

test('a deletion completes when a concurrent request finds the session revoked first', async () => {
  const deletionResponse = createDeferred();
  const server = createFakeServer()
    .on('.*', refuse(401, 'unauthorized'))
    .on('DELETE /me', () => deletionResponse.promise);
  const useStore = () => ({ ...useSession(), dispatch: useAppDispatch() });
  const { result } = await renderStoreHook(useStore, { server });

  await act(async () => {
    const deletion = result.current.deleteAccount();
    await result.current.dispatch(sendApiRequest({ url: '/me' }));
    deletionResponse.resolve(null);
    await deletion;
  });

  expect(result.current.endReason).toBe('signedOut');
});
