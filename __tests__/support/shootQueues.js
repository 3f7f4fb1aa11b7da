import {QueryClient} from '@tanstack/react-query';

import {createOfflineError} from '../../tools/api/errors';
import {getShootKey} from '../../tools/api/shoots';
import {createChangeQueue} from '../../tools/shoots/changeQueue';
import {createRecordStore} from '../../tools/shoots/recordStore';
import {createDraftShoot} from '../../tools/shoots/shootModel';
import {createUploadQueue} from '../../tools/uploads/uploadQueue';

export const SHOOT_ID = 'shoot';
const PART_SIZE_BYTES = 10;
const PART_NUMBERS = [1, 2, 3];

/** An API and a file service that share a record of the stored parts. Every file has three. */
export const createFakeServices = () => {
  const storedPartUrls = new Set();
  const listMissingParts = assetId =>
    PART_NUMBERS.map(partNumber => ({
      partNumber,
      sizeBytes: PART_SIZE_BYTES,
      url: `${assetId}/${partNumber}`,
    })).filter(part => !storedPartUrls.has(part.url));
  const api = {
    GET: jest.fn().mockRejectedValue(createOfflineError()),
    PUT: jest.fn(async () => ({})),
    PATCH: jest.fn(async () => ({})),
    DELETE: jest.fn(async () => ({})),
    POST: jest.fn(async (path, {body}) => ({
      data:
        path === '/assets'
          ? {partSizeBytes: PART_SIZE_BYTES, parts: listMissingParts(body.id)}
          : {state: 'processing'},
    })),
  };
  const uploadFiles = {
    getFileSize: async () => PART_NUMBERS.length * PART_SIZE_BYTES,
    storeFile: async (uri, name) => `file:///documents/${name}`,
    getFileUri: jest.fn(async name => `file:///documents/${name}`),
    deleteFile: jest.fn(),
    sendPart: jest.fn(async ({url}) => {
      storedPartUrls.add(url);
      return 200;
    }),
  };
  return {api, uploadFiles};
};

/** Starts both queues as a launch of the app does, with the shoot SHOOT_ID in the cache. */
export const startQueues = async (
  services = createFakeServices(),
  {userId = 'owner', isDraft = false} = {},
) => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const cacheShoot = fields =>
    queryClient.setQueryData(
      getShootKey(SHOOT_ID),
      createDraftShoot(SHOOT_ID, {isDraft, ...fields}),
    );
  const getDependencies = name => ({
    ...services,
    queryClient,
    store: createRecordStore({userId, name}),
  });
  const onRejection = jest.fn();
  const changeQueue = createChangeQueue({
    ...getDependencies('shootChanges'),
    onRejection,
  });
  const uploadQueue = createUploadQueue({
    ...getDependencies('uploads'),
    changeQueue,
  });
  cacheShoot();
  for (const queue of [changeQueue, uploadQueue]) {
    await queue.loadQueue();
    queue.resumeQueue();
  }
  const stopQueues = () =>
    [changeQueue, uploadQueue].forEach(queue => queue.stopQueue());
  return {
    ...services,
    queryClient,
    changeQueue,
    uploadQueue,
    onRejection,
    cacheShoot,
    stopQueues,
  };
};

/** Advances the fake clock past every debounce and backoff. */
export const runQueues = () => jest.advanceTimersByTimeAsync(10 * 60_000);

export const listBodies = method =>
  method.mock.calls.map(([, options]) => options.body);
