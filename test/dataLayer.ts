/** Two small collections and their server, with which the tests drive the store and the queue. */
import { act } from '@testing-library/react-native';

import { defineCollection, useImageUri, useRejectedEdits, useWaitingEditCount } from '@/offline';
import { usePreferences, useSession } from '@/store';

import { createFakeServer, refuse, TEST_USER } from './fakeServer';
import { advanceTime, renderStoreHook } from './render';

export const HOME = { id: 'home-1', areaM2: 80, rooms: 3 };
export const NEW_HOME = { id: 'home-2', areaM2: 60 };
export const OTHER_USER = { ...TEST_USER, id: 'other-user', email: 'marco@example.com' };

export const homeCollection = defineCollection({
  getPath: () => '/homes',
  buildRecord: (input) => input,
  subresources: { cover: ['coverUrl'], mortgage: ['mortgage'] },
  describeRecord: ({ id }) => `Name of ${id}`,
  getCorrectionPath: ({ recordId }) => `/homes/${recordId}/edit`,
});

export const billCollection = defineCollection({
  getPath: (homeId) => `/homes/${homeId}/bills`,
  getCorrectionPath: ({ recordId }, homeId) => `/homes/${homeId}/bills/${recordId}`,
  buildRecord: (input) => input,
});

const messageCollection = defineCollection({
  getPath: () => '/chats/thread-1/messages',
  buildRecord: (input) => input,
});

/** `server.homes` holds the rows. A created home gains a `value`, which only the server knows. */
export function createHomesServer(initialHomes = [HOME]) {
  const homes = new Map(initialHomes.map((home) => [home.id, home]));
  function updateHome(id, changes) {
    if (!homes.has(id)) return refuse(410, 'gone');
    return homes.set(id, { ...homes.get(id), ...changes }).get(id);
  }
  const server = createFakeServer()
    .on('GET /homes', () => ({ items: [...homes.values()], nextCursor: null }))
    .on('POST /homes', ({ body }) => homes.set(body.id, { ...body, value: 240_000 }).get(body.id))
    .on('PATCH /homes/:id', ({ params, body }) => updateHome(params.id, body))
    .on('DELETE /homes/:id', ({ params }) => void homes.delete(params.id))
    .on('PUT /homes/:id/cover', ({ params }) => updateHome(params.id, { coverUrl: '/photos/new' }))
    .on('DELETE /homes/:id/cover', ({ params }) => updateHome(params.id, { coverUrl: null }))
    .on('PUT /homes/:id/mortgage', ({ params, body }) => updateHome(params.id, { mortgage: body }))
    .on('POST /homes/:id/bills', ({ body }) => body);
  return Object.assign(server, { homes });
}

function useDataLayer() {
  const list = homeCollection.useRecords();
  return {
    ...list,
    ...useRejectedEdits(),
    homes: homeCollection.useActions(),
    billsOfNewHome: billCollection.useActions(NEW_HOME.id),
    messages: messageCollection.useActions(),
    coverUri: useImageUri(list.records?.[0]?.coverUrl),
    preferences: usePreferences(),
    session: useSession(),
    waitingEditCount: useWaitingEditCount(),
  };
}

/** Starts the data layer. `app.current` has the hooks' results, and `app.renders` all earlier ones. */
export async function launchApp({ server = createHomesServer(), ...options } = {}) {
  const renders = [];
  const { services, unmount } = await renderStoreHook(() => renders.push(useDataLayer()), {
    server,
    ...options,
  });

  const app = {
    server,
    services,
    renders,
    get current() {
      return renders.at(-1);
    },
    async runAction(action) {
      await act(async () => void (await action(app.current)));
      await advanceTime();
    },
    setOnline: (isOnline) => app.runAction(() => services.connectivity.setOnline(isOnline)),
    signIn: (user) =>
      app.runAction(({ session }) =>
        session.startSession({ user, accessToken: user.id, refreshToken: 'refresh-2' }),
      ),
    signOut: () => app.runAction(({ session }) => session.signOut()),
    getSentEdits: () =>
      server
        .getRequests('(POST|PATCH|PUT|DELETE) /homes.*')
        .map(({ method, path }) => `${method} ${path}`),
    async relaunch(whileClosed = () => {}) {
      unmount();
      await advanceTime();
      await whileClosed();
      return launchApp({ server, services });
    },
  };
  return app;
}

/** Returns every value of the storage files `storageIds` as one string. */
export async function readStorageText({ storageProvider }, ...storageIds) {
  const values = [];
  for (const storageId of storageIds) {
    const storage = await storageProvider.openStorage(storageId);
    for (const key of await storage.getAllKeys()) values.push(await storage.getItem(key));
  }
  return values.join('');
}
