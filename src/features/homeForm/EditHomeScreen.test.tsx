import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  pressControl,
  refuse,
  renderApp,
  renderScreen,
} from '@test/index';
import { buildSellerListing, createSellerServer } from '@test/sellerRoutes';

import { EditHomeScreen } from './EditHomeScreen';

const EDIT_PATH = '/homes/home-1/edit';

async function openForm(fields = {}) {
  const home = buildHome({ rooms: 3, floor: 0, ...fields });
  const server = createFakeServer()
    .on('GET /homes', { items: [home], nextCursor: null })
    .on('PATCH /homes/:id', ({ body }) => ({ ...home, ...body }))
    .on('DELETE /homes/:id/cover', { ...home, coverPhotoUrl: null })
    .on('DELETE /homes/:id', null);
  const view = await renderApp('/', { server });
  act(() => router.push(EDIT_PATH));
  await advanceTime();
  return view;
}

function getPatches(server) {
  return server.getBodies('PATCH /homes/:id');
}

test('only the changed fields are sent, and a cleared detail is null', async () => {
  const { server } = await openForm({ condition: 'good', energyPerformanceIndex: 175.25 });

  await pressControl('Increase Rooms');
  await pressControl('Good', 'radio');
  await pressControl('Save changes');

  expect(getPatches(server)).toEqual([{ rooms: 4, condition: null }]);
  expect(screen).toHavePathname('/');
});

test('an amenity toggled twice sends nothing', async () => {
  const { server } = await openForm();

  await pressControl('Cellar', 'checkbox');
  await pressControl('Cellar', 'checkbox');
  await pressControl('Save changes');

  expect(getPatches(server)).toEqual([]);
});

test('an edit that arrives from another device is not reverted', async () => {
  const { server, services } = await openForm();
  server.on('GET /homes', {
    items: [buildHome({ rooms: 3, floor: 0, areaM2: 95 })],
    nextCursor: null,
  });
  await act(async () => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));
  await advanceTime();
  expect(screen.getAllByText(/95\sm²/, { includeHiddenElements: true })).not.toEqual([]);

  await pressControl('Increase Rooms');
  await pressControl('Save changes');

  expect(getPatches(server)).toEqual([{ rooms: 4 }]);
});

test('a house is not asked for its floor', async () => {
  await openForm();

  await pressControl('House', 'radio');

  expect(screen.queryByRole('button', { name: 'Increase Floor' })).toBeNull();
});

test('a removed cover photo is deleted on saving', async () => {
  const { server } = await openForm({ coverThumbnailUrl: '/homes/home-1/photos/photo-1' });

  await pressControl('Change photo');
  await pressControl('Remove photo');
  await advanceTime(1000);
  await pressControl('Save changes');

  expect(server.getRequests('DELETE /homes/:id/cover')).toHaveLength(1);
});

test('a rejected edit reopens with its input', async () => {
  const { server } = await openForm();
  server.on('PATCH /homes/:id', refuse(422, 'validation_failed'));
  await userEvent.paste(screen.getByLabelText('Gross area'), '95');
  await pressControl('Save changes');

  await pressControl('Fix it');

  expect(screen.getByLabelText('Gross area')).toHaveDisplayValue('95');
});

test('leaving with unsaved changes asks first', async () => {
  await openForm();
  await pressControl('Increase Rooms');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen).toHavePathname(EDIT_PATH);
});

test('deleting asks first and says what is removed', async () => {
  const { server } = await openForm();

  await pressControl('Delete home');

  expect(screen.getByText(/Via del Pigneto 83 will be removed.*value history/)).toBeOnTheScreen();
  expect(server.getRequests('DELETE /homes/:id')).toEqual([]);
});

test('a confirmed deletion returns to the homes, even with unsaved changes', async () => {
  const { server } = await openForm();
  await pressControl('Increase Rooms');

  await pressControl('Delete home');
  await pressControl('Delete');

  expect(server.getRequests('DELETE /homes/:id')).toHaveLength(1);
  expect(screen).toHavePathname('/');
});

test('a home under offer explains why it cannot be deleted', async () => {
  const listing = buildSellerListing({ status: 'under_offer', saleThreadId: 'thread-1' });
  const server = createSellerServer(listing);
  await renderScreen(<EditHomeScreen home={buildHome()} />, { server });
  await advanceTime(100);

  expect(screen.getByText(/Complete or cancel the sale first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
});
