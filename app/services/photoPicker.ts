import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from './types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/** Writes a JPEG copy whose long edge is at most 1600 px. Re-encoding also drops the location metadata. */
async function compressPhoto(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be 0, or ignore the orientation; the decoded image's are exact.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, image, context]) nativeObject.release();
  return saved.uri;
}

/** Compresses one photo at a time, because a decoded camera image takes about 50 MB. */
async function compressPhotos({ assets }: ImagePicker.ImagePickerResult, limit: number) {
  const uris: string[] = [];
  // Some Android galleries ignore selectionLimit.
  for (const asset of assets?.slice(0, limit) ?? []) uris.push(await compressPhoto(asset.uri));
  return uris;
}

export const nativePhotoPicker: PhotoPicker = {
  async getCameraPermission() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    return compressPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 1);
  },

  async choosePhotos(limit) {
    const options = {
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    } as const;
    return compressPhotos(await ImagePicker.launchImageLibraryAsync(options), limit);
  },

  async getPendingPhotos(limit) {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? compressPhotos(result, limit) : [];
  },
};
