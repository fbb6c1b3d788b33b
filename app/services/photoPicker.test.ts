import { ImageManipulator } from 'expo-image-manipulator';
import { getCameraPermissionsAsync, getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function arrangeGallery({ width = 4000, height = 3000, photoCount = 1 } = {}) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })),
    release() {},
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  const assets = Array.from({ length: photoCount }, () => ({
    uri: 'file:///cache/original.heic',
    width: 0,
    height: 0,
  }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return { image, context, assets };
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
  [640, 480, []],
])(
  'a %i x %i photo is reduced to a 1600 px long edge and never enlarged',
  async (width, height, expectedCalls) => {
    const { context } = arrangeGallery({ width, height });

    await nativePhotoPicker.choosePhotos(4);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

test('a photo is saved as JPEG at quality 0.7', async () => {
  const { image } = arrangeGallery();

  expect(await nativePhotoPicker.choosePhotos(4)).toEqual(['file:///cache/small.jpg']);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('photos beyond the limit are dropped', async () => {
  arrangeGallery({ photoCount: 5 });

  expect(await nativePhotoPicker.choosePhotos(2)).toHaveLength(2);
});

test('a cancelled picker returns no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.choosePhotos(4)).toEqual([]);
});

test('a pending photo is compressed like any other', async () => {
  const { assets } = arrangeGallery();
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativePhotoPicker.getPendingPhotos(4)).toEqual(['file:///cache/small.jpg']);
});

test.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }])(
  'the pending result %j has no photos',
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await nativePhotoPicker.getPendingPhotos(4)).toEqual([]);
  },
);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('camera permission %j is %s', async (response, expected) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await nativePhotoPicker.getCameraPermission()).toBe(expected);
});
