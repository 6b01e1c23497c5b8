import { requireOptionalNativeModule } from 'expo';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { createDeviceDocumentScanner } from './documentScanner';

const mockDeleteDirectory = jest.fn();

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    exists = true;
    delete = mockDeleteDirectory;
  },
}));
jest.mock('./photoPicker', () => ({
  convertToJpeg: async ({ uri }) => ({ base64: uri, mimeType: 'image/jpeg' }),
}));

function createScanner(nativeModule, granted = true) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const scanner = createDeviceDocumentScanner();
  mockDeleteDirectory.mockClear();
  return scanner;
}

test('a denied permission opens no camera', async () => {
  const scanPages = jest.fn();

  expect(await createScanner({ scanPages }, false).scanPages(3)).toEqual({ status: 'denied' });
  expect(scanPages).not.toHaveBeenCalled();
});

test.each([
  [{ jpegs: [], pageCount: 0 }, { status: 'cancelled' }],
  [
    { jpegs: ['a'], pageCount: 3 },
    { status: 'scanned', pages: [{ base64: 'a', mimeType: 'image/jpeg' }], omittedPageCount: 2 },
  ],
])('converts the native result %j', async (nativeResult, expectedResult) => {
  const scanner = createScanner({ scanPages: async () => nativeResult });

  expect(await scanner.scanPages(1)).toEqual(expectedResult);
});

test('without the native module, one page is cropped and the cache is cleared', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'page' }] });

  const result = await createScanner(null).scanPages(3);

  expect(result).toMatchObject({ status: 'scanned', pages: [{ base64: 'page' }] });
  expect(launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsEditing: true }));
  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});

test('a failed capture also clears the cache', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Crop failed.'));

  await expect(createScanner(null).scanPages(3)).rejects.toThrow('Crop failed.');
  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});
