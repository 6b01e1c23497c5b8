import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { FileContent } from './uploadEncoder';

export type PhotoSource = 'camera' | 'gallery';

type PhotoResult = { status: 'picked'; photo: FileContent } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Returns an upright JPEG, whatever the source format, and leaves no copy on disk. */
  pickPhoto(source: PhotoSource | 'frontCamera'): Promise<PhotoResult>;
  /** As `pickPhoto`, for up to `limit` gallery photos in selection order. Empty if cancelled. */
  pickPhotos(limit: number): Promise<FileContent[]>;
}

export const MAX_WIDTH_PIXELS = 1600;
export const JPEG_QUALITY = 0.7;

export async function convertToJpeg(asset: ImagePickerAsset): Promise<FileContent> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const jpegFile = new File(uri);
  const base64 = await jpegFile.base64();
  jpegFile.delete();
  return { base64, mimeType: 'image/jpeg' };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const usesCamera = source !== 'gallery';
    if (usesCamera && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = usesCamera ? launchCameraAsync : launchImageLibraryAsync;
    const cameraType = source === 'frontCamera' ? CameraType.front : CameraType.back;
    const asset = (await launchPicker({ mediaTypes: 'images', cameraType })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    try {
      return { status: 'picked', photo: await convertToJpeg(asset) };
    } finally {
      new File(asset.uri).delete();
    }
  },

  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    if (!assets) return [];
    try {
      const photos: FileContent[] = [];
      // Sequential, because each conversion holds a full-size bitmap in memory.
      for (const asset of assets.slice(0, limit)) photos.push(await convertToJpeg(asset));
      return photos;
    } finally {
      assets.forEach((asset) => new File(asset.uri).delete());
    }
  },
};
