import {onlineManager} from '@tanstack/react-query';

import {ApiError, createOfflineError} from '../../tools/api/errors';
import {STALL_TIMEOUT_MS} from '../../tools/uploads/transferFile';
import {
  createFakeServices,
  listBodies,
  runQueues,
  SHOOT_ID,
  startQueues,
} from '../support/shootQueues';

jest.mock('expo-crypto', () => require('node:crypto'));

const TAKE = {
  uri: 'file:///cache/take.mov',
  shootId: SHOOT_ID,
  kind: 'take',
  role: 'main',
  mime: 'video/quicktime',
  isKept: false,
};

const getAsset = uploadQueue => uploadQueue.listAssets(SHOOT_ID)[0];

const listOffsets = uploadFiles =>
  uploadFiles.sendPart.mock.calls.map(([part]) => part.offsetBytes);

const waitUntilAborted = ({signal}) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => jest.clearAllTimers());

test('a file is sent part by part and then completed', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(listOffsets(uploadFiles)).toEqual([0, 10, 20]);
  expect(getAsset(uploadQueue).status).toBe('processing');
});

test('a restart resumes with the part that was interrupted', async () => {
  const services = createFakeServices();
  const {sendPart} = services.uploadFiles;
  sendPart
    .mockImplementationOnce(sendPart.getMockImplementation())
    .mockImplementationOnce(waitUntilAborted);
  const firstLaunch = await startQueues(services);
  await firstLaunch.uploadQueue.enqueueUpload(TAKE);
  await jest.advanceTimersByTimeAsync(0);
  firstLaunch.stopQueues();

  await startQueues(services);
  await runQueues();

  expect(listOffsets(services.uploadFiles)).toEqual([0, 10, 10, 20]);
});

test('a part fails after five attempts with doubling delays', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();
  const startTimeMs = Date.now();
  const attemptTimesMs = [];
  uploadFiles.sendPart.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startTimeMs);
    return 500;
  });

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000, 15_000]);
  expect(getAsset(uploadQueue)).toMatchObject({
    status: 'failed',
    isRetryable: true,
  });
});

test('each part has five attempts of its own', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();
  const storePart = uploadFiles.sendPart.getMockImplementation();
  uploadFiles.sendPart.mockImplementation(async part =>
    uploadFiles.sendPart.mock.calls.length % 5 === 0 ? storePart(part) : 500,
  );

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(getAsset(uploadQueue).status).toBe('processing');
});

test('an unreachable server uses no attempts', async () => {
  const {api, uploadQueue} = await startQueues();
  api.POST.mockRejectedValue(createOfflineError());

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(getAsset(uploadQueue).status).toBe('queued');
});

test('a stalled part is aborted and sent again', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();
  uploadFiles.sendPart.mockImplementationOnce(waitUntilAborted);

  await uploadQueue.enqueueUpload(TAKE);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 1000);

  expect(listOffsets(uploadFiles)).toEqual([0, 0, 10, 20]);
});

test("a file that the server rejects shows the server's reason", async () => {
  const {api, uploadQueue} = await startQueues();
  api.POST.mockRejectedValue(
    new ApiError({status: 422, message: 'Too large.'}),
  );

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(getAsset(uploadQueue)).toMatchObject({
    status: 'failed',
    error: 'Too large.',
  });
});

test('a take recreates a shoot that was deleted on another phone', async () => {
  const {api, uploadQueue} = await startQueues();
  const acceptPost = api.POST.getMockImplementation();
  api.POST.mockRejectedValue(new ApiError({status: 404}));
  api.PUT.mockImplementation(async () => {
    api.POST.mockImplementation(acceptPost);
  });

  await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  expect(getAsset(uploadQueue).status).toBe('processing');
});

test('a take that is kept offline is kept on the server', async () => {
  const {api, uploadQueue} = await startQueues();
  api.POST.mockRejectedValueOnce(createOfflineError());
  const assetId = await uploadQueue.enqueueUpload(TAKE);

  uploadQueue.updateAsset(SHOOT_ID, assetId, {isKept: true});
  await runQueues();

  expect(listBodies(api.PATCH)).toEqual([{isKept: true}]);
});

test('an archived take is sent after the take that replaced it', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();
  onlineManager.setOnline(false);
  const firstId = await uploadQueue.enqueueUpload(TAKE);
  uploadQueue.updateAsset(SHOOT_ID, firstId, {isArchived: true});
  const secondId = await uploadQueue.enqueueUpload(TAKE);

  onlineManager.setOnline(true);
  uploadQueue.resumeQueue();
  await runQueues();

  expect(uploadFiles.sendPart.mock.calls[0][0].url).toBe(`${secondId}/1`);
});

test('removing an asset stops its upload and deletes its file', async () => {
  const {uploadQueue, uploadFiles} = await startQueues();
  uploadFiles.sendPart.mockImplementationOnce(waitUntilAborted);
  const assetId = await uploadQueue.enqueueUpload(TAKE);
  await jest.advanceTimersByTimeAsync(0);

  uploadQueue.removeAsset(SHOOT_ID, assetId);
  await runQueues();

  expect(listOffsets(uploadFiles)).toEqual([0]);
  expect(uploadFiles.deleteFile).toHaveBeenCalledWith(`${assetId}.mov`);
  expect(uploadQueue.listAssets(SHOOT_ID)).toEqual([]);
});

describe('deleting a shoot with an unsent take', () => {
  let services;

  const relaunchOnline = async () => {
    onlineManager.setOnline(true);
    const queues = await startQueues(services);
    await runQueues();
    return queues;
  };

  beforeEach(async () => {
    onlineManager.setOnline(false);
    services = createFakeServices();
    const {changeQueue, uploadQueue, stopQueues} = await startQueues(services);
    await uploadQueue.enqueueUpload(TAKE);
    await changeQueue.removeShoot(SHOOT_ID);
    stopQueues();
  });

  test('deletes the file once the server has deleted the shoot', async () => {
    await relaunchOnline();

    expect(services.uploadFiles.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('does not send the take', async () => {
    await relaunchOnline();

    expect(services.api.POST).not.toHaveBeenCalled();
  });

  test('uploads the take if the server refuses the deletion', async () => {
    services.api.DELETE.mockRejectedValue(new ApiError({status: 409}));

    const {uploadQueue} = await relaunchOnline();

    expect(getAsset(uploadQueue).status).toBe('processing');
  });
});

test.each([
  [
    'stays while the server processes it',
    {state: 'processing', isKept: true},
    0,
  ],
  ['stays until the take is reviewed', {state: 'ready', isKept: false}, 0],
  ['is deleted once it is ready and kept', {state: 'ready', isKept: true}, 1],
])('an uploaded file %s', async (outcome, fields, expectedDeletionCount) => {
  const {uploadQueue, uploadFiles, cacheShoot} = await startQueues();
  const id = await uploadQueue.enqueueUpload(TAKE);
  await runQueues();

  cacheShoot({assets: [{id, ...fields}]});

  expect(uploadFiles.deleteFile).toHaveBeenCalledTimes(expectedDeletionCount);
});

describe('at the launch after an upload', () => {
  let services;
  let assetId;

  const mockServerAsset = state =>
    services.api.GET.mockResolvedValue({
      data: {id: SHOOT_ID, assets: [{id: assetId, state, isKept: true}]},
    });

  beforeEach(async () => {
    services = createFakeServices();
    const {uploadQueue, stopQueues} = await startQueues(services);
    assetId = await uploadQueue.enqueueUpload({...TAKE, isKept: true});
    await runQueues();
    stopQueues();
  });

  test('a ready take is deleted without its shoot being opened', async () => {
    mockServerAsset('ready');

    await startQueues(services);
    await runQueues();

    expect(services.uploadFiles.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('a take that the server failed to process stays', async () => {
    mockServerAsset('failed');

    await startQueues(services);
    await runQueues();

    expect(services.uploadFiles.deleteFile).not.toHaveBeenCalled();
  });
});

test('a queued file that is missing at launch fails without Retry', async () => {
  onlineManager.setOnline(false);
  const services = createFakeServices();
  const firstLaunch = await startQueues(services);
  await firstLaunch.uploadQueue.enqueueUpload(TAKE);
  firstLaunch.stopQueues();
  services.uploadFiles.getFileUri.mockResolvedValue(null);

  const {uploadQueue} = await startQueues(services);

  expect(getAsset(uploadQueue)).toMatchObject({
    status: 'failed',
    isRetryable: false,
  });
});

test("the server's audio peak replaces the phone's", async () => {
  const {uploadQueue, cacheShoot} = await startQueues();
  const id = await uploadQueue.enqueueUpload(TAKE);
  uploadQueue.setDevicePeak(id, -100);
  await runQueues();
  expect(getAsset(uploadQueue).audioPeakDb).toBe(-100);

  cacheShoot({assets: [{id, state: 'processing', audioPeakDb: -12}]});

  expect(getAsset(uploadQueue).audioPeakDb).toBe(-12);
});
