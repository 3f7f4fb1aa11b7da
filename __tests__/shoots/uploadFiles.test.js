import {File, Paths} from 'expo-file-system';

import {uploadFiles} from '../../tools/device/uploadFiles';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: async uri => ({uri: `${uri}.jpg`, width: 9, height: 16}),
}));

const createCacheFile = () => {
  const file = new File(Paths.cache, 'take.mov');
  file.write('0123456789');
  return file;
};

const sendMiddlePart = fields =>
  uploadFiles.sendPart({
    uri: createCacheFile().uri,
    url: 'https://storage.example/part',
    offsetBytes: 4,
    sizeBytes: 3,
    ...fields,
  });

const listPartFiles = () =>
  Paths.cache.list().filter(file => file.name.endsWith('.part'));

afterEach(() => jest.restoreAllMocks());

test('storeFile moves a file from the cache to the document directory', async () => {
  const {uri} = createCacheFile();

  const storedUri = await uploadFiles.storeFile(uri, 'moved.mov');

  expect(storedUri.startsWith(Paths.document.uri)).toBe(true);
  expect(await uploadFiles.getFileUri('moved.mov')).toBe(storedUri);
  expect(new File(uri).exists).toBe(false);
});

test('deleteFile is idempotent', async () => {
  await uploadFiles.storeFile(createCacheFile().uri, 'deleted.mov');

  await uploadFiles.deleteFile('deleted.mov');
  await uploadFiles.deleteFile('deleted.mov');

  expect(await uploadFiles.getFileUri('deleted.mov')).toBeNull();
});

test("createThumbnail resolves with the image's URI", async () => {
  expect(await uploadFiles.createThumbnail('file:///take.mov')).toBe(
    'file:///take.mov.jpg',
  );
});

test('sendPart PUTs only the requested range', async () => {
  const requests = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    url,
    {httpMethod},
  ) {
    requests.push({httpMethod, body: this.textSync()});
    return {status: 200};
  });

  expect(await sendMiddlePart()).toBe(200);

  expect(requests).toEqual([{httpMethod: 'PUT', body: '456'}]);
});

test('sendPart reports the bytes sent', async () => {
  const onProgress = jest.fn();
  jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(async (url, options) => {
      options.onProgress({bytesSent: 2, totalBytes: 3});
      return {status: 200};
    });

  await sendMiddlePart({onProgress});

  expect(onProgress).toHaveBeenCalledWith(2);
});

test('a failed sendPart leaves no temporary file', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Reset'));

  await expect(sendMiddlePart()).rejects.toThrow('Reset');

  expect(listPartFiles()).toEqual([]);
});
