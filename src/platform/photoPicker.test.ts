import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from './photoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `content of ${uri}`, delete: jest.fn() })),
}));

test('a HEIC photo is converted to JPEG', async () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `converted.${format}` }) };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image });

  const photo = await convertToJpeg({ uri: 'photo.heic', mimeType: 'image/heic', width: 400 });

  expect(photo).toEqual({ base64: 'content of converted.jpeg', mimeType: 'image/jpeg' });
});
