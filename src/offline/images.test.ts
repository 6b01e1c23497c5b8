import { createHomesServer, HOME, launchApp, readStorageText } from '@test/dataLayer';
import { failNetwork, respondWithFile, TEST_PHOTO } from '@test/index';

const PHOTO_URI = 'data:image/jpeg;base64,/9j/4AAQ';

function launchAppWithCover(response = respondWithFile(TEST_PHOTO)) {
  const server = createHomesServer([{ ...HOME, coverUrl: '/photos/1' }]);
  return launchApp({ server: server.on('GET /photos/1', response) });
}

test('an image is downloaded with the access token', async () => {
  const app = await launchAppWithCover();

  expect(app.current.coverUri).toBe(PHOTO_URI);
  expect(app.server.getRequests('GET /photos/1')).toMatchObject([{ token: 'access-1' }]);
});

test('a downloaded image opens offline after a restart', async () => {
  const app = await launchAppWithCover();
  await app.setOnline(false);

  const { current } = await app.relaunch();

  expect(current.coverUri).toBe(PHOTO_URI);
});

test('a failed download is repeated on reconnection', async () => {
  const app = await launchAppWithCover(failNetwork());
  await app.setOnline(false);
  app.server.on('GET /photos/1', respondWithFile(TEST_PHOTO));

  await app.setOnline(true);

  expect(app.current.coverUri).toBe(PHOTO_URI);
});

test('a queued upload is shown after a restart', async () => {
  const app = await launchApp();
  await app.setOnline(false);
  await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));

  const { current } = await app.relaunch();

  expect(current.coverUri).toBe(PHOTO_URI);
});

test('an uploaded image is never downloaded', async () => {
  const app = await launchApp();
  await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));

  const { current } = await app.relaunch();

  expect(current).toMatchObject({ records: [{ coverUrl: '/photos/new' }], coverUri: PHOTO_URI });
  expect(app.server.getRequests('GET /photos/new')).toEqual([]);
});

test("an uploaded file leaves the queue's storage", async () => {
  const app = await launchApp();

  await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));

  expect(await readStorageText(app.services, 'queue')).not.toContain(TEST_PHOTO.base64);
});

test.each([
  ['deleting its record', ({ homes }) => homes.remove(HOME.id)],
  ['signing out', ({ session }) => session.signOut()],
])('%s removes a stored image', async (_name, action) => {
  const app = await launchAppWithCover();
  expect(await readStorageText(app.services, 'images')).toBe(PHOTO_URI);

  await app.runAction(action);

  expect(await readStorageText(app.services, 'images')).toBe('');
});
