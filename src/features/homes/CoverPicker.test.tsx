import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderScreen, TEST_PHOTO } from '@test/index';

import { CoverPicker } from './CoverPicker';

async function openSheet({ hasPhoto = false } = {}) {
  const handlers = { onPick: jest.fn(), onRemove: jest.fn() };
  const { services } = await renderScreen(
    <CoverPicker seed="home-1" uri={undefined} hasPhoto={hasPhoto} {...handlers} />,
  );
  await pressButton(hasPhoto ? 'Change photo' : 'Add a photo');
  return { ...handlers, pickPhoto: services.photoPicker.pickPhoto };
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from gallery', 'gallery'],
])('"%s" passes on a photo from the %s', async (label, source) => {
  const { onPick, pickPhoto } = await openSheet();

  await pressButton(label);

  expect(pickPhoto).toHaveBeenCalledWith(source);
  expect(onPick).toHaveBeenCalledWith(TEST_PHOTO);
});

test('a denied camera leaves the gallery available', async () => {
  const { onPick, pickPhoto } = await openSheet();
  pickPhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Take a photo');
  await pressButton('Choose from gallery');

  expect(onPick.mock.calls).toEqual([[TEST_PHOTO]]);
});

test('a denied camera links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { pickPhoto } = await openSheet();
  pickPhoto.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('an unreadable photo is reported', async () => {
  const { pickPhoto } = await openSheet();
  pickPhoto.mockRejectedValueOnce(new Error('Decoding failed.'));

  await pressButton('Choose from gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
});

test('a failed save is reported', async () => {
  const { onPick } = await openSheet();
  onPick.mockRejectedValueOnce(new Error('Storage is full.'));

  await pressButton('Choose from gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
});

test('an existing photo can be removed', async () => {
  const { onRemove } = await openSheet({ hasPhoto: true });

  await pressButton('Remove photo');

  expect(onRemove).toHaveBeenCalledTimes(1);
});

test('removal is not offered without a photo', async () => {
  await openSheet();

  expect(screen.queryByText('Remove photo')).toBeNull();
});
