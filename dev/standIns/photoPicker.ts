import type { FileContent, PhotoPicker } from '@/platform';

import { chooseFile, chooseFiles } from './fileDialog';

const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Set the `localStorage` key `cameraPermission` to `denied` to preview that state. */
export function isCameraDenied(): boolean {
  return localStorage.getItem('cameraPermission') === 'denied';
}

async function convertToJpeg(file: File): Promise<FileContent> {
  const bitmap = await createImageBitmap(file);
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const base64 = canvas.toDataURL('image/jpeg').slice(JPEG_DATA_URL_PREFIX.length);
  return { base64, mimeType: 'image/jpeg' };
}

/** The file dialog stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && isCameraDenied()) return { status: 'denied' };
    const file = await chooseFile('image/*');
    return file ? { status: 'picked', photo: await convertToJpeg(file) } : { status: 'cancelled' };
  },
  async pickPhotos(limit) {
    return Promise.all((await chooseFiles('image/*', limit)).map(convertToJpeg));
  },
};
