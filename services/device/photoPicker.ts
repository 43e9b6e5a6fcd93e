import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/services/dependencies';

import { toPermissionState } from './permissions';

const MAX_PHOTO_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

// The system's photo picker hands over only what the user picks, so the gallery needs no permission.
export const devicePhotoPicker: PhotoPicker = {
  getPermission: async (source) =>
    source === 'camera' ? toPermissionState(await getCameraPermissionsAsync()) : 'granted',
  requestPermission: async (source) =>
    source === 'camera' ? toPermissionState(await requestCameraPermissionsAsync()) : 'granted',
  async pickPhotos(source, maxCount) {
    const result =
      source === 'camera'
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount });
    return compressPhotos(result);
  },
  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? compressPhotos(result) : [];
  },
};

async function compressPhotos({ assets }: ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  // One at a time, because a decoded photo can take 200 MB.
  for (const asset of assets ?? []) {
    uris.push(await compressPhoto(asset.uri));
  }
  return uris;
}

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size has the EXIF orientation applied; the picker's size may not.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_PIXELS) {
    context.resize(
      original.width >= original.height ? { width: MAX_PHOTO_PIXELS } : { height: MAX_PHOTO_PIXELS },
    );
  }
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [resized, original, context]) {
    nativeObject.release();
  }
  return saved.uri;
}
