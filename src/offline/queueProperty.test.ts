import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { openStore } from '@/store/openStore';
import { startSession } from '@/store/sessionThunks';
import { TEST_USER } from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';
import { createModelServer, FAULTS } from '@test/modelServer';

import { createCollectionActions } from './collectionActions';
import { EMPTY_QUEUE } from './edits';

const SUBRESOURCES = { cover: ['coverUrl'], mortgage: ['mortgage'], receipt: ['receiptUrl'] };
const EDIT_NAMES = ['addHome', 'addBill', 'update', 'put', 'upload', 'clear', 'remove'];
const EVENT_NAMES = ['restart', 'toggleConnection', 'runTimers'];
const MAX_RECOVERY_ROUND_COUNT = 100;
const SEQUENCE_COUNT = 1_000;
const SEEDS = [1, 2, 3, 4, 5];

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real store, queue and HTTP client on a phone in memory, without React. */
async function openPhone(server) {
  const services = createFakeServices({ server });
  const { connectivity } = services;
  let app = await openStore(services);

  const phone = {
    connectivity,
    getState: () => app.store.getState(),
    getActions: (collectionPath) =>
      createCollectionActions(app.store.dispatch, {
        collectionPath,
        subresources: SUBRESOURCES,
        getRecordName: () => undefined,
      }),
    close: () => app.close(),
    toggleConnection: () => connectivity.setOnline(!connectivity.isOnline()),
    runTimers: () => jest.runOnlyPendingTimers(),
    async restart() {
      app.close();
      app = await openStore(services);
    },
    /** Runs until only timers are pending, and signs in again whenever the session expires. */
    async runUntilIdle() {
      await flushPromises();
      while (phone.getState().session.userId === null) {
        await app.store.dispatch(startSession({ ...server.getTokens(), user: TEST_USER }));
        await flushPromises();
      }
    },
  };
  return phone;
}

/** Returns an edit of one of `recordPaths`, and the write that the server must commit for it. */
function buildEdit({ name, targetIndex }, serial, recordPaths) {
  const targetPath = recordPaths[targetIndex % recordPaths.length];
  if (name === 'addHome' || name === 'addBill' || !targetPath) {
    const body = { id: `record-${serial}` };
    const homeId = name === 'addBill' && targetPath?.split('/')[2];
    const recordPath = homeId ? `/homes/${homeId}/bills/${body.id}` : `/homes/${body.id}`;
    return { recordPath, action: 'create', args: [body], write: { method: 'POST', body } };
  }
  const id = targetPath.split('/').at(-1);
  const body = { serial };
  const file = { base64: `file-${serial}`, mimeType: 'image/jpeg' };
  const subresource = targetPath.includes('/bills/') ? 'receipt' : 'cover';
  const variants = {
    update: { args: [id, body], write: { method: 'PATCH', body } },
    put: { args: [id, 'mortgage', body], write: { method: 'PUT', subresource: 'mortgage', body } },
    upload: {
      args: [id, subresource, file],
      write: { method: 'PUT', subresource, body: { file } },
    },
    clear: { args: [id, subresource], write: { method: 'DELETE', subresource } },
    remove: { args: [id], write: { method: 'DELETE' } },
  };
  return { recordPath: targetPath, action: name, ...variants[name] };
}

/** Performs `steps` on `phone`, and returns the expected writes of each record. */
async function performSteps(phone, steps) {
  const expectedHistories = {};
  let recordPaths = [];
  for (const [serial, step] of steps.entries()) {
    if (EVENT_NAMES.includes(step.name)) {
      await phone[step.name]();
    } else {
      const { recordPath, action, args, write } = buildEdit(step, serial, recordPaths);
      await phone.getActions(recordPath.slice(0, recordPath.lastIndexOf('/')))[action](...args);
      const history = (expectedHistories[recordPath] ??= []);
      // A clear has no serial, so the server cannot tell a second one from a retry.
      if (action !== 'clear' || history.at(-1).method !== 'DELETE') history.push(write);
      if (action === 'create') recordPaths.push(recordPath);
      if (action === 'remove') {
        recordPaths = recordPaths.filter((path) => !`${path}/`.startsWith(`${recordPath}/`));
      }
    }
    await phone.runUntilIdle();
  }
  return expectedHistories;
}

/** Reconnects and lets the queue drain. Only a request that never ends calls for a restart. */
async function drainQueue(phone, server) {
  phone.connectivity.setOnline(true);
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round += 1) {
    await phone.runUntilIdle();
    if (phone.getState().queue.waiting.length === 0) return;
    if (server.isLastWriteUnanswered()) await phone.restart();
    else phone.runTimers();
  }
}

test.each(SEEDS)('each edit is committed once and in order, with seed %i', async (seed) => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  const step = record({ name: constantFrom(...EDIT_NAMES, ...EVENT_NAMES), targetIndex: nat(9) });
  const stepLists = array(step, { minLength: 4, maxLength: 16, size: 'max' });
  const faultLists = array(constantFrom(...Object.keys(FAULTS), 'none', 'none', 'none'), {
    maxLength: 12,
  });

  const property = asyncProperty(stepLists, faultLists, async (steps, faultNames) => {
    const server = createModelServer(faultNames);
    const phone = await openPhone(server);

    const expectedHistories = await performSteps(phone, steps);
    await drainQueue(phone, server);
    const { queue } = phone.getState();
    phone.close();
    jest.clearAllTimers();

    expect(server.histories).toEqual(expectedHistories);
    expect(queue).toEqual(EMPTY_QUEUE);
  });

  await assert(property, { seed, numRuns: SEQUENCE_COUNT / SEEDS.length });
});
