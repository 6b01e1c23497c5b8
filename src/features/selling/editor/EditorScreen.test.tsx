import { act, screen } from '@testing-library/react-native';

import { createJob } from '@test/coinFixtures';
import { buildHome } from '@test/homeFixtures';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
} from '@test/index';
import { buildSellerListing, createSellerServer } from '@test/sellerRoutes';
import { mockSystemBack } from '@test/systemBack';

import { EditorScreen } from './EditorScreen';

async function openEditor({ homeFields, listing } = {}) {
  const job = createJob({
    kind: 'listing',
    status: 'succeeded',
    result: { description: 'Drafted.' },
  });
  const server = createSellerServer(listing)
    .on('POST /ai/listing', job)
    .on('GET /ai/jobs/:id', job);
  const view = await renderScreen(<EditorScreen home={buildHome(homeFields)} />, { server });
  await advanceTime(100);
  await advanceTime(100);
  return view;
}

async function openWithText(text) {
  const view = await openEditor();
  await pressButton('Next');
  await fillFields({ Description: text });
  return view;
}

afterEach(() => jest.restoreAllMocks());

test("a new draft starts with the home's cover", async () => {
  await openEditor({ homeFields: { coverPhotoUrl: '/cover' } });

  expect(screen.getByText('1 of 20 photos')).toBeOnTheScreen();
});

test("Android's back button returns to the previous step", async () => {
  const pressBack = mockSystemBack();
  await openWithText('Bright flat.');

  pressBack();

  expect(screen.getByText('0 of 20 photos')).toBeOnTheScreen();
});

test('a failed upload succeeds on retry', async () => {
  const { services } = await openEditor();
  act(() => services.connectivity.setOnline(false));
  await pressButton('Add photos');
  act(() => services.connectivity.setOnline(true));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('a retried upload repeats its uploadId', async () => {
  const { server } = await openEditor();
  server.on('POST /listings/:id/photos', refuse(500, 'internal_server_error'));
  await pressButton('Add photos');
  const firstBodies = server.getBodies('POST /listings/:id/photos');

  await pressButton('Try again');

  expect(firstBodies[0].uploadId).toEqual(expect.any(String));
  expect(server.getBodies('POST /listings/:id/photos')).toEqual([...firstBodies, ...firstBodies]);
});

test('the photo chosen as cover moves to index 0', async () => {
  const { server } = await openEditor({ listing: buildSellerListing({ status: 'draft' }) });

  await pressButton('Photo 2');
  await pressButton('Make it the cover');

  expect(server.getBodies('PUT /listings/:id/photos/order')).toEqual([
    { photoIds: ['photo-2', 'photo-1'] },
  ]);
});

test('Next explains a missing description', async () => {
  await openWithText(' ');

  await pressButton('Next');

  expect(screen.getByText('Write a description, or let us draft one.')).toBeOnTheScreen();
});

test('an AI draft changes typed text only on request', async () => {
  await openWithText('Typed.');
  await pressButton('Write a draft (2 coins)');
  await pressButton('Use 2 coins');
  await advanceTime(1000);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed.');

  await pressButton('Add below my text');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed.\n\nDrafted.');
});

test('a failed save keeps the text on screen', async () => {
  const { server } = await openWithText('Typed.');
  server.on('PATCH /listings/:id', refuse(500, 'internal_server_error'));

  await pressButton('Next');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed.');
});

test('text typed offline is sent with the next step that is saved', async () => {
  const { server, services } = await openWithText('Typed.');
  act(() => services.connectivity.setOnline(false));
  await pressButton('Next');
  act(() => services.connectivity.setOnline(true));

  await fillFields({ 'Asking price': '310.000' });
  await pressButton('Next');

  expect(server.getBodies('PATCH /listings/:id')).toEqual([{ text: 'Typed.', priceEur: 310_000 }]);
});

test('declaring an exemption clears the energy errors', async () => {
  await openWithText('Typed.');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  expect(screen.getByText(/Choose the energy class/)).toBeOnTheScreen();

  await pressControl(/Exempt/, 'switch');

  expect(screen.queryByText(/Choose the energy class/)).not.toBeOnTheScreen();
});
