import {File} from 'expo-file-system';

import {createFileCache} from '../../tools/device/fileCache';

const PROXY_URL = 'https://storage.test/proxy.mp4';

let fileCache;

beforeEach(() => {
  fileCache = createFileCache(100);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await fileCache.clearAccount('ana');
  await fileCache.clearAccount('ben');
});

test("an account cannot read another account's file", async () => {
  await fileCache.writeText('ana', 'words.json', 'secret');

  expect(await fileCache.readText('ben', 'words.json')).toBeNull();
});

test('clearing an account deletes only its files', async () => {
  await fileCache.writeText('ana', 'words.json', 'first');
  await fileCache.writeText('ben', 'words.json', 'second');

  await fileCache.clearAccount('ana');

  expect(await fileCache.readText('ana', 'words.json')).toBeNull();
  expect(await fileCache.readText('ben', 'words.json')).toBe('second');
});

test('the least recently used file is evicted at the size limit', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1));
  const text = 'x'.repeat(50);
  await fileCache.writeText('ana', 'first', text);
  await fileCache.writeText('ana', 'second', text);
  await fileCache.readText('ana', 'first');

  await fileCache.writeText('ana', 'third', text);

  expect(await fileCache.readText('ana', 'second')).toBeNull();
  expect(await fileCache.readText('ana', 'first')).toBe(text);
});

test('a cached file needs no connection', async () => {
  const uri = await fileCache.downloadFile('ana', 'proxy.mp4', PROXY_URL);
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('offline'));

  expect(await fileCache.downloadFile('ana', 'proxy.mp4', PROXY_URL)).toBe(uri);
});

test('an interrupted download is not cached', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, destination) => {
      destination.write('truncated');
      throw new Error('connection lost');
    });

  await expect(
    fileCache.downloadFile('ana', 'proxy.mp4', PROXY_URL),
  ).rejects.toThrow('connection lost');

  expect(await fileCache.readText('ana', 'proxy.mp4')).toBeNull();
});
