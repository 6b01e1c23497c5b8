import { Directory, File } from 'expo-file-system';

import { TEST_PHOTO } from '@test/fakeServices';

import { createDeviceUploadEncoder } from './uploadEncoder';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(),
  File: jest.fn(() => ({ write: jest.fn() })),
}));

test('the next launch deletes the temporary file of an interrupted upload', () => {
  const directory = { exists: false, create: () => (directory.exists = true), delete: jest.fn() };
  Directory.mockReturnValue(directory);
  createDeviceUploadEncoder().appendFile({ append: jest.fn() }, 'file', TEST_PHOTO);

  createDeviceUploadEncoder();

  expect(File).toHaveBeenCalledWith(directory, expect.any(String));
  expect(directory.delete).toHaveBeenCalledTimes(1);
});
