import { screen } from '@testing-library/react-native';

import { Button } from '@/ui';
import { billCollection, createHomesServer, HOME, homeCollection, NEW_HOME } from '@test/dataLayer';
import {
  advanceTime,
  createFakeServices,
  pressButton,
  refuse,
  renderScreen,
  TEST_PHOTO,
  TEST_USER,
} from '@test/index';

import { CollectionsContext } from './collectionsContext';
import { SyncNotice } from './SyncNotice';

const REJECTION_TITLE = 'We couldn’t save your change';
const DELAY_TITLE = '1 change waiting to be sent';
const UNREADABLE_TITLE = 'Some changes may be missing';

function EditScreen() {
  const homes = homeCollection.useActions();
  const bills = billCollection.useActions(NEW_HOME.id);
  homeCollection.useRecords();
  return (
    <CollectionsContext value={[homeCollection, billCollection]}>
      <Button label="Save" onPress={() => homes.update(HOME.id, { areaM2: 5 })} />
      <Button label="Add home" onPress={() => homes.create(NEW_HOME)} />
      <Button label="Add bill" onPress={() => bills.create({ id: 'bill-1' })} />
      <SyncNotice />
    </CollectionsContext>
  );
}

async function renderWithResponse(route, response) {
  const server = createHomesServer().on(route, response);
  await renderScreen(<EditScreen />, { server });
  return server;
}

async function saveWithResponse(response) {
  const server = await renderWithResponse('PATCH /homes/:id', response);
  await pressButton('Save');
  return server;
}

test('a rejected edit opens the form of its own collection', async () => {
  await renderWithResponse('POST /homes/:id/bills', refuse(422, 'validation_failed'));
  await pressButton('Add bill');

  await pressButton('Fix it');

  expect(screen).toHavePathname('/homes/home-2/bills/bill-1');
  expect(screen).toHaveSearchParams(
    expect.objectContaining({ rejectedEditId: expect.any(String) }),
  );
});

test('a rejected create with no form is sent again with its file', async () => {
  function UploadScreen() {
    const { createWithFile } = homeCollection.useActions();
    return (
      <>
        <Button label="Add home" onPress={() => createWithFile(NEW_HOME, 'cover', TEST_PHOTO)} />
        <SyncNotice />
      </>
    );
  }
  const server = createHomesServer().on('POST /homes', refuse(413, 'vault_quota_exceeded'));
  await renderScreen(<UploadScreen />, { server });
  await pressButton('Add home');

  server.on('POST /homes', NEW_HOME);
  await pressButton('Try again');

  expect(server.getBodies('PUT /homes/:id/cover')).toEqual([{ file: TEST_PHOTO }]);
});

test('a rejected edit names its record although another phone deleted it', async () => {
  const server = await renderWithResponse('PATCH /homes/:id', refuse(410, 'gone'));
  server.homes.clear();

  await pressButton('Save');

  expect(screen.getByText('Name of home-1')).toBeOnTheScreen();
});

describe('discarding a create that always gets a 5xx', () => {
  let server;

  beforeEach(async () => {
    server = await renderWithResponse('POST /homes', refuse(500, 'internal_error'));
    await pressButton('Add home');
    await pressButton('Add bill');
    await advanceTime(10_000);
    await pressButton('Discard');
  });

  test('warns of its dependent edits', () => {
    expect(screen.getByText(/1 later change depends on it/)).toBeOnTheScreen();
  });

  test('stops it and its dependent edits', async () => {
    await pressButton('Discard change');
    const requestCount = server.getRequests('POST .*').length;

    await advanceTime(600_000);

    expect(server.getRequests('POST /homes')).toHaveLength(requestCount);
    expect(server.getRequests('POST /homes/:id/bills')).toEqual([]);
  });
});

describe('a stored queue that is not JSON', () => {
  let server;

  beforeEach(async () => {
    server = createHomesServer();
    const services = createFakeServices({ server });
    const storage = await services.storageProvider.openStorage('queue');
    await storage.setItem(`${TEST_USER.id}/queue`, '{"version":0,"que');
    await renderScreen(<EditScreen />, { services });
    await pressButton('Save');
  });

  test('does not prevent new edits', () => {
    expect(server.homes.get(HOME.id).areaM2).toBe(5);
  });

  test('is reported until the user dismisses the notice', async () => {
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
  });
});

test('typed input is discarded only after a confirmation', async () => {
  await saveWithResponse(refuse(422, 'validation_failed'));

  await pressButton('Discard');
  expect(screen.getByText('Discard this change?')).toBeOnTheScreen();
  await pressButton('Discard change');

  expect(screen.queryByText(REJECTION_TITLE)).toBeNull();
});

test('an edit of a deleted record gives the reason and offers no correction', async () => {
  await saveWithResponse(refuse(410, 'gone'));

  expect(screen.getByRole('alert')).toHaveTextContent(/has been deleted/);
  expect(screen.queryByRole('button', { name: 'Fix it' })).toBeNull();
});

test('a delayed edit is reported until the server accepts it', async () => {
  const server = await saveWithResponse(refuse(503, 'service_unavailable'));
  expect(screen.getByText(DELAY_TITLE)).toBeOnTheScreen();

  server.on('PATCH /homes/:id', HOME);
  await advanceTime(1_000);

  expect(screen.queryByText(DELAY_TITLE)).toBeNull();
});
