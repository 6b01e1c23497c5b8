import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/ui';
import { createHomesServer, HOME, homeCollection } from '@test/dataLayer';
import { advanceTime, refuse, renderScreen } from '@test/index';

import { SyncNotice } from './SyncNotice';

const REJECTION_TITLE = 'We couldn’t save your change';
const DELAY_TITLE = '1 change waiting to be sent';

function EditScreen({ onCorrect }) {
  const { update } = homeCollection.useActions();
  return (
    <>
      <Button label="Save" onPress={() => update(HOME.id, { areaM2: 5 })} />
      <SyncNotice onCorrect={onCorrect} />
    </>
  );
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function saveWithResponse(response, onCorrect) {
  const server = createHomesServer().on('PATCH /homes/:id', response);
  await renderScreen(<EditScreen onCorrect={onCorrect} />, { server });
  await pressButton('Save');
  return server;
}

test('a rejected edit offers its input for correction', async () => {
  const onCorrect = jest.fn();
  await saveWithResponse(refuse(422, 'validation_failed'), onCorrect);

  await pressButton('Fix it');

  expect(onCorrect).toHaveBeenCalledWith(expect.objectContaining({ input: { areaM2: 5 } }));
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
