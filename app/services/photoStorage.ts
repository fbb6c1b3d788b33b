import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from './types';

// A key is a file name, not a URI: on iOS the document directory's path changes with each app update.
function getFile(key: string) {
  return new File(getDirectory(), key);
}

function getDirectory() {
  return new Directory(Paths.document, 'report-photos');
}

export const nativePhotoStorage: PhotoStorage = {
  async savePhoto(uri) {
    const key = `${randomUUID()}.jpg`;
    getDirectory().create({ idempotent: true });
    await new File(uri).move(getFile(key));
    return key;
  },

  getPhotoUri: (key) => getFile(key).uri,

  async appendPhoto(form, fieldName, key) {
    const file = getFile(key);
    // A missing file would fail every attempt as a network error, and the report would never be sent.
    if (!file.exists) return;
    // React Native's FormData streams the file from this descriptor; its DOM typing only knows Blob.
    form.append(fieldName, { uri: file.uri, name: key, type: 'image/jpeg' } as unknown as Blob);
  },

  async deletePhoto(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
