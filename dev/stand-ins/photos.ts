import type { PhotoPicker, PhotoStorage } from '../../app/services/types';

let pickedCount = 0;

function createPhotoUri() {
  pickedCount += 1;
  return `data:image/jpeg;base64,${btoa(`photo ${pickedCount}`)}`;
}

/** Returns one placeholder per call, without a dialog. The browser preview uses the real picker instead. */
export const cannedPhotoPicker: PhotoPicker = {
  getCameraPermission: async () => 'granted',
  requestCameraPermission: async () => true,
  takePhoto: async () => [createPhotoUri()],
  choosePhotos: async () => [createPhotoUri()],
  getPendingPhotos: async () => [],
};

function decodeDataUri(uri: string) {
  const bytes = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) =>
    character.charCodeAt(0),
  );
  return new Blob([bytes], { type: 'image/jpeg' });
}

async function readAsDataUri(uri: string) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Replaces the file system: a photo's key is its data URI, which is stored with the draft or the queued report. */
export const dataUriPhotoStorage: PhotoStorage = {
  savePhoto: async (uri) => (uri.startsWith('data:') ? uri : readAsDataUri(uri)),
  getPhotoUri: (key) => key,
  appendPhoto: async (form, fieldName, key) => form.append(fieldName, decodeDataUri(key), 'photo.jpg'),
  deletePhoto: async () => undefined,
};
