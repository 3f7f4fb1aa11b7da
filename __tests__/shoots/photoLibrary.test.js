import fs from 'node:fs';

import {File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {photoLibrary} from '../../tools/device/photoLibrary';
import {getFileError} from '../../tools/uploads/limits';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: {manipulate: jest.fn()},
}));

const OPAQUE_HEIC_PATH = 'e2e/support/media/opaque.heic';
const REQUEST = {mediaTypes: ['images', 'videos'], selectionLimit: 100};

const writeCacheFile = (name, content) => {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
};

// Android's picker gives HEIC bytes a JPEG name.
const createPickedPhoto = sourcePath => ({
  uri: writeCacheFile(
    'picked.jpeg',
    new Uint8Array(fs.readFileSync(sourcePath)),
  ),
  kind: 'photo',
  mime: 'image/heic',
  width: 540,
  height: 960,
});

const mockRendering = renderAsync =>
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync,
    release: jest.fn(),
  });

beforeEach(() =>
  mockRendering(async () => ({
    saveAsync: async ({format}) => ({
      uri: writeCacheFile(`converted.${format}`, 'pixels'),
    }),
    release: jest.fn(),
  })),
);

test.each([
  [{granted: true, accessPrivileges: 'all'}, 'all'],
  [{granted: true}, 'all'],
  [{granted: true, accessPrivileges: 'limited'}, 'limited'],
  [{granted: false, accessPrivileges: 'none'}, 'none'],
])(
  'the permission %j means access to %s',
  async (permission, expectedAccess) => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(
      permission,
    );

    expect(await photoLibrary.requestAccess()).toBe(expectedAccess);
  },
);

test('the picker is asked for original bytes in the order picked', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({assets: []});

  await photoLibrary.pickFiles(REQUEST);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    }),
  );
});

test('a cancelled picker gives no files', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await photoLibrary.pickFiles(REQUEST)).toEqual([]);
});

test('a video without a name or size takes them from its file', async () => {
  const uri = writeCacheFile('clip.mp4', 'frames');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{uri, type: 'video', fileName: null, duration: 1500.4}],
  });

  expect(await photoLibrary.pickFiles(REQUEST)).toMatchObject([
    {kind: 'video', fileName: 'clip.mp4', sizeBytes: 6, durationMs: 1500},
  ]);
});

test('an item without a type is rejected', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{uri: writeCacheFile('notes', 'text'), type: null}],
  });

  const [file] = await photoLibrary.pickFiles(REQUEST);

  expect(getFileError(file)).toBe("This file isn't a video or a photo.");
});

test('an opaque HEIC photo becomes a JPEG', async () => {
  const file = await photoLibrary.convertFile(
    createPickedPhoto(OPAQUE_HEIC_PATH),
  );

  expect(file).toMatchObject({
    uri: expect.stringMatching(/converted\.jpeg$/),
    mime: 'image/jpeg',
    sizeBytes: 6,
  });
});

test.each([
  'e2e/support/media/transparent.heic',
  'server/dev/demo/media/logo.png',
])('%s is not converted, which would lose its alpha', async sourcePath => {
  const photo = createPickedPhoto(sourcePath);

  expect(await photoLibrary.convertFile(photo)).toBe(photo);
});

test('an HEIC photo that the phone cannot decode is left to the server', async () => {
  mockRendering(() => Promise.reject(new Error('No decoder')));
  const photo = createPickedPhoto(OPAQUE_HEIC_PATH);

  expect(await photoLibrary.convertFile(photo)).toBe(photo);
});
