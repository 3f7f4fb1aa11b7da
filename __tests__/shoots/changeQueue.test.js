import AsyncStorage from '@react-native-async-storage/async-storage';

import {ApiError, createOfflineError} from '../../tools/api/errors';
import {getShootKey, getShootListKey} from '../../tools/api/shoots';
import {
  createFakeServices,
  listBodies,
  runQueues,
  SHOOT_ID,
  startQueues,
} from '../support/shootQueues';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('consecutive changes are sent as one request', async () => {
  const {api, changeQueue} = await startQueues();

  changeQueue.updateShoot(SHOOT_ID, {title: 'R'});
  changeQueue.updateShoot(SHOOT_ID, {title: 'Rye', paceWpm: 160});
  await runQueues();

  expect(listBodies(api.PUT)).toEqual([{title: 'Rye', paceWpm: 160}]);
});

test("a rename does not overwrite another phone's pace", async () => {
  const {api, queryClient, changeQueue} = await startQueues();
  queryClient.setQueryData(getShootKey(SHOOT_ID), {
    id: SHOOT_ID,
    paceWpm: 100,
    assets: [],
  });

  changeQueue.updateShoot(SHOOT_ID, {title: 'Rye'});
  await runQueues();

  expect(listBodies(api.PUT)).toEqual([{title: 'Rye'}]);
});

test('a sent change leaves nothing in storage', async () => {
  const {changeQueue} = await startQueues();

  changeQueue.updateShoot(SHOOT_ID, {title: 'Rye'});
  await runQueues();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a change made during a request is sent after it', async () => {
  const {api, changeQueue} = await startQueues();
  api.PUT.mockImplementationOnce(() =>
    changeQueue.updateShoot(SHOOT_ID, {title: 'Second'}),
  );

  changeQueue.updateShoot(SHOOT_ID, {title: 'First'});
  await runQueues();

  expect(listBodies(api.PUT)).toEqual([{title: 'First'}, {title: 'Second'}]);
});

test('flushing an untouched draft creates it', async () => {
  const {api, changeQueue} = await startQueues(createFakeServices(), {
    isDraft: true,
  });

  await changeQueue.flushShoot(SHOOT_ID);

  expect(listBodies(api.PUT)).toEqual([{paceWpm: 140, isRecap: false}]);
});

test('a listed shoot that was never opened is not treated as new', async () => {
  const {queryClient, changeQueue} = await startQueues();
  queryClient.setQueryData(getShootListKey('all'), {
    pages: [{items: [{id: 'listed'}]}],
  });

  changeQueue.updateShoot('listed', {title: 'Renamed'});

  expect(changeQueue.store.getRecord('listed').isNew).toBe(false);
});

test.each([
  ['no connection', createOfflineError()],
  ['a server error', new ApiError({status: 503})],
  ['an expired session', new ApiError({status: 401})],
])('a change survives %s and a restart', async (cause, error) => {
  const firstLaunch = await startQueues();
  firstLaunch.api.PUT.mockRejectedValue(error);
  firstLaunch.changeQueue.updateShoot(SHOOT_ID, {script: 'Hello.'});
  await runQueues();
  firstLaunch.stopQueues();

  const {api} = await startQueues();
  await runQueues();

  expect(listBodies(api.PUT)).toEqual([{script: 'Hello.'}]);
});

test("another account does not send the first account's changes", async () => {
  const firstLaunch = await startQueues();
  await firstLaunch.changeQueue.updateShoot(SHOOT_ID, {title: 'Private'});
  firstLaunch.stopQueues();

  const {api} = await startQueues(createFakeServices(), {userId: 'other'});
  await runQueues();

  expect(api.PUT).not.toHaveBeenCalled();
});

test('a rejected deletion is reported once', async () => {
  const {api, changeQueue, onRejection} = await startQueues();
  const error = new ApiError({status: 409});
  api.DELETE.mockRejectedValue(error);

  changeQueue.removeShoot(SHOOT_ID);
  await runQueues();

  expect(onRejection.mock.calls).toEqual([[error]]);
});

test('deleting a shoot that is already gone succeeds', async () => {
  const {api, changeQueue, onRejection} = await startQueues();
  api.DELETE.mockRejectedValue(new ApiError({status: 404}));

  changeQueue.removeShoot(SHOOT_ID);
  await runQueues();

  expect(onRejection).not.toHaveBeenCalled();
  expect(changeQueue.store.listRecords()).toEqual([]);
});

test('a deletion discards the unsent changes', async () => {
  const {api, changeQueue} = await startQueues();
  changeQueue.updateShoot(SHOOT_ID, {script: 'Hello.'});

  changeQueue.removeShoot(SHOOT_ID);
  await runQueues();

  expect(api.PUT).not.toHaveBeenCalled();
});

test('a rejected deletion keeps the unsent changes', async () => {
  const {api, changeQueue} = await startQueues();
  api.DELETE.mockRejectedValue(new ApiError({status: 409}));
  changeQueue.updateShoot(SHOOT_ID, {script: 'Hello.'});

  changeQueue.removeShoot(SHOOT_ID);
  await runQueues();

  expect(listBodies(api.PUT)).toEqual([{script: 'Hello.'}]);
});
