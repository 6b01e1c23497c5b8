import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, pressButton, renderScreen } from '@test/index';

import { AddHomeScreen } from './AddHomeScreen';

function buildScan(width, length) {
  const floor = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: length },
    { x: 0, y: length },
  ];
  return { status: 'scanned', floors: [floor] };
}

/** Opens the sheet with rooms of 20 and 12.6 m², over a typed area of 80. */
async function measureTwoRooms() {
  const { services } = await renderScreen(<AddHomeScreen />);
  const { scanRoom } = services.roomScanner;
  scanRoom.mockResolvedValueOnce(buildScan(5, 4)).mockResolvedValueOnce(buildScan(4.2, 3));
  await userEvent.paste(screen.getByLabelText('Gross area'), '80');
  await pressButton('Measure with the camera');
  await pressButton('Scan the first room');
  await pressButton('Scan another room');
  return scanRoom;
}

test('an unsupported phone offers no measurement', async () => {
  const roomScanner = { isSupported: () => false };
  await renderScreen(<AddHomeScreen />, { services: { roomScanner } });

  expect(screen.getByLabelText('Gross area')).toBeOnTheScreen();
  expect(screen.queryByText('Measure with the camera')).not.toBeOnTheScreen();
});

test('the explained gross area fills the field', async () => {
  await measureTwoRooms();
  expect(screen.getByText(/32\.6\sm²\. We add 20% for walls/)).toBeOnTheScreen();

  await pressButton(/Use 39\sm² gross/);

  expect(screen.getByLabelText('Gross area')).toHaveDisplayValue('39');
});

test('closing the sheet keeps the rooms and the typed area', async () => {
  await measureTwoRooms();

  await pressButton('Close');
  await advanceTime(1000);

  expect(screen.getByLabelText('Gross area')).toHaveDisplayValue('80');
  expect(screen.getByRole('button', { name: '2 rooms measured' })).toBeOnTheScreen();
});

test('a rescan replaces the area and keeps the name', async () => {
  const scanRoom = await measureTwoRooms();
  await pressButton(/Rename Room 1/);
  await userEvent.paste(screen.getByLabelText('Room name'), 'Kitchen');
  scanRoom.mockResolvedValueOnce(buildScan(5, 5));

  await pressButton('Scan Kitchen again');

  expect(screen.getByRole('button', { name: /Rename Kitchen, 25\sm²/ })).toBeOnTheScreen();
  expect(screen.getByText(/2 rooms · 37\.6\sm²/)).toBeOnTheScreen();
});

test('a removed room leaves the total', async () => {
  await measureTwoRooms();

  await pressButton('Remove Room 1');

  expect(screen.getByText(/1 room · 12\.6\sm²/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', async () => ({ status: 'cancelled' }), /We add 20%/],
  ['denied', async () => ({ status: 'denied' }), /type the area instead/],
  ['floorless', async () => ({ status: 'scanned', floors: [] }), /couldn’t find the floor/],
  ['failed', () => Promise.reject(new Error('Tracking lost.')), /scan was interrupted/],
])('a %s rescan keeps the room', async (_, implementation, expectedText) => {
  const scanRoom = await measureTwoRooms();
  scanRoom.mockImplementationOnce(implementation);

  await pressButton('Scan Room 1 again');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Use 39\sm² gross/ })).toBeEnabled();
});
