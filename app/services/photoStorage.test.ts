import { nativePhotoStorage } from './photoStorage';

const mockFileUris = new Set<string>();
const mockPaths = { document: '' };

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | { uri: string })[]) {
      this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    async move(destination: { uri: string }) {
      mockFileUris.delete(this.uri);
      mockFileUris.add(destination.uri);
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

beforeEach(() => {
  mockFileUris.clear();
  mockPaths.document = 'file:///documents';
});

async function listAppendedParts(key: string) {
  const append = jest.fn();
  await nativePhotoStorage.appendPhoto({ append } as unknown as FormData, 'photos', key);
  return append.mock.calls;
}

test('a saved photo is uploaded from the document directory', async () => {
  const key = await nativePhotoStorage.savePhoto('file:///cache/small.jpg');

  expect(await listAppendedParts(key)).toEqual([
    ['photos', { uri: `file:///documents/report-photos/${key}`, name: key, type: 'image/jpeg' }],
  ]);
});

test('saving a photo leaves no copy in the cache', async () => {
  mockFileUris.add('file:///cache/small.jpg');

  const key = await nativePhotoStorage.savePhoto('file:///cache/small.jpg');

  expect([...mockFileUris]).toEqual([nativePhotoStorage.getPhotoUri(key)]);
});

test('a key stays valid when the document directory moves', async () => {
  const key = await nativePhotoStorage.savePhoto('file:///cache/small.jpg');

  mockPaths.document = 'file:///moved';

  expect(nativePhotoStorage.getPhotoUri(key)).toBe(`file:///moved/report-photos/${key}`);
});

test('a missing file is left out of the upload', async () => {
  expect(await listAppendedParts('missing.jpg')).toEqual([]);
});

test('deleting a photo removes its file', async () => {
  await nativePhotoStorage.deletePhoto(await nativePhotoStorage.savePhoto('file:///cache/small.jpg'));

  expect(mockFileUris.size).toBe(0);
});
