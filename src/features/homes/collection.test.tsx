import { act, screen } from '@testing-library/react-native';

import { SyncNotice } from '@/offline';
import { Button, Text } from '@/ui';
import { buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressButton, refuse, renderScreen } from '@test/index';

import { useHomeActions, useHomes } from './collection';

function HomeCountScreen() {
  const { records } = useHomes();
  const { deleteHome } = useHomeActions();
  return (
    <>
      <Text>{`Homes: ${records?.length}`}</Text>
      <Button label="Delete" onPress={() => deleteHome('home-1')} />
      <SyncNotice />
    </>
  );
}

test('a queued deletion of a home that is now under offer is rolled back', async () => {
  const server = createFakeServer()
    .on('GET /homes', { items: [buildHome()], nextCursor: null })
    .on('DELETE /homes/:id', refuse(409, 'listing_under_offer'));
  const { services } = await renderScreen(<HomeCountScreen />, { server });
  await advanceTime(100);
  act(() => services.connectivity.setOnline(false));
  await pressButton('Delete');
  expect(screen.getByText('Homes: 0')).toBeOnTheScreen();

  act(() => services.connectivity.setOnline(true));
  await advanceTime(1_000);

  expect(screen.getByText('Homes: 1')).toBeOnTheScreen();
  expect(screen.getByText(/That sale must be cancelled first/)).toBeOnTheScreen();
});
