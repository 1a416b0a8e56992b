import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import type { ImagePickerResponse } from 'react-native-image-picker';
import {
  pickOriginalPhoto,
  pickPhotos,
  takePhoto,
} from '../../../native/photo-picker';
import {
  readStoredFile,
  removeAppContainer,
  writeSystemTempFile,
} from '../native-modules/blob-util';
import { imagePickerModule } from '../native-modules/mocks';

const { launchCamera, launchImageLibrary } = imagePickerModule;
const RESIZE_OPTIONS = { maxWidth: 2048, maxHeight: 2048, quality: 0.8 };

function mockResponse(response: ImagePickerResponse) {
  launchCamera.mockImplementation((_options, callback) => callback(response));
  launchImageLibrary.mockImplementation((_options, callback) =>
    callback(response),
  );
}

function createAsset(extension: string, content: string) {
  const fileName = `${randomUUID()}.${extension}`;
  const uri = pathToFileURL(writeSystemTempFile(fileName, content)).href;
  return { uri, fileName, type: `image/${extension}` };
}

beforeEach(() => mockResponse({ didCancel: true }));

describe('takePhoto', () => {
  test('requests a resized, re-encoded photo', async () => {
    await takePhoto();

    expect(launchCamera.mock.lastCall[0]).toMatchObject(RESIZE_OPTIONS);
  });

  test('returns the photo in the temp directory with a valid MIME type', async () => {
    mockResponse({ assets: [createAsset('jpg', 'photo')] });

    expect(await takePhoto()).toEqual({
      path: expect.stringMatching(/^temp\/[\w-]+\.jpg$/),
      name: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/),
      mime: 'image/jpeg',
      sizeBytes: 5,
    });
  });
});

describe('pickPhotos', () => {
  test('requests at most maxCount resized photos', async () => {
    await pickPhotos(3);

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      ...RESIZE_OPTIONS,
      selectionLimit: 3,
    });
  });

  test('keeps the order of the selection', async () => {
    mockResponse({
      assets: [createAsset('jpg', 'front'), createAsset('png', 'back')],
    });

    const photos = await pickPhotos(2);

    expect(photos.map(({ path }) => readStoredFile(path))).toEqual([
      'front',
      'back',
    ]);
  });

  test('rejects an asset whose file was not written', async () => {
    mockResponse({ assets: [createAsset('jpg', 'photo')] });
    removeAppContainer();

    await expect(pickPhotos(1)).rejects.toThrow('No file exists');
  });
});

describe('pickOriginalPhoto', () => {
  test('requests the unmodified file', async () => {
    await pickOriginalPhoto();

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      assetRepresentationMode: 'current',
    });
  });

  test('ignores the JPEG label that the library gives to HEIC', async () => {
    mockResponse({ assets: [createAsset('jpg', 'ftypheic')] });

    expect(await pickOriginalPhoto()).toMatchObject({
      mime: 'application/octet-stream',
    });
  });
});

describe.each([
  { name: 'takePhoto', openPicker: takePhoto, expectedOnCancel: null },
  { name: 'pickPhotos', openPicker: () => pickPhotos(1), expectedOnCancel: [] },
  {
    name: 'pickOriginalPhoto',
    openPicker: pickOriginalPhoto,
    expectedOnCancel: null,
  },
])('$name', ({ openPicker, expectedOnCancel }) => {
  test('resolves without a photo on cancel', async () => {
    expect(await openPicker()).toEqual(expectedOnCancel);
  });

  test.each(['camera_unavailable', 'permission', 'others'] as const)(
    'rejects on errorCode "%s"',
    async errorCode => {
      mockResponse({ errorCode });

      await expect(openPicker()).rejects.toThrow(errorCode);
    },
  );
});
