import type { PhotoPicker } from '@/platform';

import { chooseFile } from './fileDialog';

const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** The file dialog stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    const bitmap = await createImageBitmap(file);
    const canvas = document.createElement('canvas');
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    const base64 = canvas.toDataURL('image/jpeg').slice(JPEG_DATA_URL_PREFIX.length);
    return { status: 'picked', photo: { base64, mimeType: 'image/jpeg' } };
  },
};
