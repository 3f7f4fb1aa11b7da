import {File} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';

import {videoSaver} from '../../tools/device/videoSaver';

jest.mock('expo-media-library', () => ({
  Asset: {create: jest.fn()},
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const VIDEO = {
  url: 'https://files.test/video?signature=1',
  fileName: 'Rye.mp4',
};
const DOWNLOADED_URI = expect.stringMatching(/^file:.*\/Rye\.mp4$/);

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => {
      // Like the native download, this throws if the file exists.
      file.create();
      return file;
    });
});

test('only write access to the photo library is requested', async () => {
  requestPermissionsAsync.mockResolvedValue({granted: true});

  await videoSaver.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('a denied permission resolves with false', async () => {
  requestPermissionsAsync.mockResolvedValue({granted: false});

  expect(await videoSaver.requestPermission()).toBe(false);
});

test('saving adds the downloaded file to the photo library', async () => {
  await videoSaver.saveVideo(VIDEO);

  expect(Asset.create).toHaveBeenCalledWith(DOWNLOADED_URI);
});

test('a video can be shared after it was saved', async () => {
  await videoSaver.saveVideo(VIDEO);

  await videoSaver.shareVideo(VIDEO);

  expect(shareAsync).toHaveBeenCalledWith(
    DOWNLOADED_URI,
    expect.objectContaining({mimeType: 'video/mp4'}),
  );
});

test('a failed download adds nothing to the photo library', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('UnableToDownload'));

  await expect(videoSaver.saveVideo(VIDEO)).rejects.toThrow();

  expect(Asset.create).not.toHaveBeenCalled();
});
