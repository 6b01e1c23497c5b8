import { screen } from '@testing-library/react-native';

import { createFakeServer, failNetwork, pressButton, renderScreen } from '@test/index';

import { PassportScreen } from './PassportScreen';

const SUBMISSION = {
  documentType: 'passport',
  submittedAt: '2026-04-02T10:00:00Z',
  requestedListingId: 'listing-1',
};

function renderPassport(passport = { status: 'none', submission: null }) {
  return renderScreen(<PassportScreen />, {
    server: createFakeServer().on('GET /passport', passport),
  });
}

async function startCapture() {
  const view = await renderPassport();
  await pressButton('Verify my identity');
  await pressButton(/Passport/);
  return view;
}

async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Use this photo');
}

test('only the selfie uses the front camera', async () => {
  const { services } = await startCapture();

  await takePhoto();
  await takePhoto();

  expect(services.photoPicker.pickPhoto.mock.calls).toEqual([['camera'], ['frontCamera']]);
});

test('a denied camera leaves the gallery', async () => {
  const { services } = await startCapture();
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Take photo');

  expect(screen.getByText(/can’t use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});

test('a failed upload keeps the photos for a retry', async () => {
  const { server } = await startCapture();
  server.on('POST /passport', failNetwork());
  await takePhoto();
  await takePhoto();

  await pressButton('Send for review');
  await pressButton('Send for review');

  expect(screen.getByText('Your photos weren’t sent')).toBeOnTheScreen();
  expect(server.getBodies('POST /passport')[1]).toMatchObject({
    documentType: 'passport',
    front: expect.anything(),
    selfie: expect.anything(),
  });
});

test('a rejection shows its reason and offers a resubmission', async () => {
  await renderPassport({
    status: 'rejected',
    submission: { ...SUBMISSION, rejectionReason: 'document_expired' },
  });

  expect(screen.getByText('The document has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send new photos' })).toBeEnabled();
});

test('a buyer who returns after approval can open the requested chat', async () => {
  const view = await renderPassport({ status: 'verified', submission: SUBMISSION });

  await pressButton('Open the chat you asked for');

  expect(view.getPathnameWithParams()).toBe('/chats/new?listingId=listing-1');
});
