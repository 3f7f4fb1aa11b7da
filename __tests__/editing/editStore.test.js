import {ApiError, createOfflineError} from '../../tools/api/errors';
import {getSaveState} from '../../tools/editing/editRecord';
import {createEditStorage} from '../../tools/editing/editStorage';
import {
  createEditStore,
  MAX_SENT_RECORD_COUNT,
  RETRY_INTERVAL_MS,
  SEND_DEBOUNCE_MS,
} from '../../tools/editing/editStore';

jest.mock('expo-crypto', () => require('node:crypto'));

const SHOOT_ID = 'shoot-1';

/** Follows the version and idempotency rules of PUT /shoots/{id}/edit. */
const createFakeServer = () => {
  const server = {
    copy: {version: 0, content: null},
    lastIdempotencyKey: null,
    applyRequest: ({baseVersion, idempotencyKey, content}) => {
      if (idempotencyKey === server.lastIdempotencyKey) {
        return;
      }
      if (baseVersion !== server.copy.version) {
        throw new ApiError({status: 409});
      }
      server.copy = {version: baseVersion + 1, content};
      server.lastIdempotencyKey = idempotencyKey;
    },
    fetchEdit: async () => server.copy,
    sendEdit: jest.fn(async (_shootId, request) =>
      server.applyRequest(request),
    ),
  };
  return server;
};

let server;
let store;

const startStore = async (storage = createEditStorage('user-1')) => {
  store = createEditStore({storage, server});
  await store.start();
};
const restartApp = async storage => {
  store.stop();
  await startStore(storage);
};
const getRecord = () => store.getRecord(SHOOT_ID);
const changeContent = (content, groupKey) =>
  store.changeContent(SHOOT_ID, {
    content,
    undoStep: {content: getRecord().content ?? 'default'},
    groupKey,
  });
const waitForSend = () => jest.advanceTimersByTimeAsync(SEND_DEBOUNCE_MS);
const createConflict = async () => {
  server.copy = {version: 1, content: 'remote'};
  changeContent('local');
  await waitForSend();
};

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  await startStore();
  store.receiveRemoteCopy(SHOOT_ID, server.copy);
});

afterEach(() => {
  store.stop();
  jest.useRealTimers();
});

describe('saving', () => {
  test('changes in quick succession are sent as one version', async () => {
    changeContent('first');
    changeContent('second');

    await waitForSend();

    expect(server.copy).toEqual({version: 1, content: 'second'});
    expect(getSaveState(getRecord())).toBe('saved');
  });

  test('a change made during a save waits for its response', async () => {
    let sendResponse;
    server.sendEdit.mockImplementationOnce((_shootId, request) => {
      server.applyRequest(request);
      return new Promise(resolve => (sendResponse = resolve));
    });
    changeContent('first');
    await waitForSend();
    changeContent('second');
    await waitForSend();
    expect(server.sendEdit).toHaveBeenCalledTimes(1);

    sendResponse();
    await waitForSend();

    expect(server.copy).toEqual({version: 2, content: 'second'});
  });

  test('a change survives an app killed before the request', async () => {
    changeContent('first');

    await restartApp();
    await waitForSend();

    expect(server.copy).toEqual({version: 1, content: 'first'});
  });

  test('an app killed before the response replays the request without a conflict', async () => {
    server.sendEdit.mockImplementationOnce((_shootId, request) => {
      server.applyRequest(request);
      return new Promise(() => {});
    });
    changeContent('first');
    await waitForSend();
    changeContent('second');

    await restartApp();
    await waitForSend();

    expect(server.copy).toEqual({version: 2, content: 'second'});
  });

  test('a lost response does not create a second version', async () => {
    server.sendEdit.mockImplementationOnce(async (_shootId, request) => {
      server.applyRequest(request);
      throw createOfflineError();
    });
    changeContent('first');

    await jest.advanceTimersByTimeAsync(SEND_DEBOUNCE_MS + RETRY_INTERVAL_MS);

    expect(server.copy.version).toBe(1);
    expect(getSaveState(getRecord())).toBe('saved');
  });

  test('an offline change is saved locally and counted as unsent', async () => {
    server.sendEdit.mockRejectedValue(createOfflineError());
    changeContent('first');

    await waitForSend();

    expect(getSaveState(getRecord())).toBe('savedLocally');
    expect(store.countUnsentRecords()).toBe(1);
  });

  test('a change that neither the phone nor the server stored is reported as failed', async () => {
    await restartApp({
      ...createEditStorage('user-1'),
      saveRecord: () => Promise.reject(new Error('SQLITE_FULL')),
    });
    server.sendEdit.mockRejectedValue(createOfflineError());
    changeContent('first');

    await waitForSend();

    expect(getSaveState(getRecord())).toBe('failed');
  });

  test('refused content does not block the next change', async () => {
    server.sendEdit.mockRejectedValueOnce(new ApiError({status: 422}));
    changeContent('invalid');
    await waitForSend();

    changeContent('valid');
    await waitForSend();

    expect(server.copy).toEqual({version: 1, content: 'valid'});
  });

  test("a deleted shoot's change is discarded", async () => {
    server.sendEdit.mockRejectedValue(
      new ApiError({status: 404, code: 'not_found'}),
    );
    changeContent('first');

    await waitForSend();

    expect(store.countUnsentRecords()).toBe(0);
  });

  test('a second account on the phone has none of the records', async () => {
    changeContent('first');

    await restartApp(createEditStorage('user-2'));

    expect(getRecord()).toBeUndefined();
  });

  test('eviction removes the oldest sent record and keeps an older unsent one', async () => {
    server.sendEdit.mockRejectedValue(createOfflineError());
    changeContent('unsent');
    for (let index = 0; index <= MAX_SENT_RECORD_COUNT; index++) {
      await jest.advanceTimersByTimeAsync(1);
      store.receiveRemoteCopy(`sent-${index}`, {version: 1, content: 'sent'});
    }

    await restartApp();

    expect(getRecord().content).toBe('unsent');
    expect(store.getRecord('sent-0')).toBeUndefined();
    expect(store.getRecord('sent-1')).toBeDefined();
  });
});

describe('a remote copy', () => {
  test('replaces an older local one', () => {
    store.receiveRemoteCopy(SHOOT_ID, {version: 3, content: 'remote'});

    expect(getRecord()).toMatchObject({version: 3, content: 'remote'});
  });

  test('never replaces an unsent change', () => {
    changeContent('local');

    store.receiveRemoteCopy(SHOOT_ID, {version: 3, content: 'remote'});

    expect(getRecord().content).toBe('local');
  });

  test('never replaces a newer saved version', async () => {
    changeContent('local');
    await waitForSend();

    store.receiveRemoteCopy(SHOOT_ID, {version: 0, content: null});

    expect(getRecord().content).toBe('local');
  });
});

test('an equal edit from another phone is not a conflict', async () => {
  server.copy = {version: 1, content: {layout: 'hook', zooms: []}};

  changeContent({zooms: [], layout: 'hook'});
  await waitForSend();

  expect(getRecord()).toMatchObject({version: 1, conflictingCopy: null});
  expect(getSaveState(getRecord())).toBe('saved');
});

test('a server restored from a backup without the edit gets the local copy', async () => {
  store.receiveRemoteCopy(SHOOT_ID, {version: 3, content: 'remote'});

  changeContent('local');
  await waitForSend();

  expect(server.copy).toEqual({version: 1, content: 'local'});
});

describe('a conflict', () => {
  beforeEach(createConflict);

  test('leaves both copies unchanged until the owner chooses', () => {
    expect(getRecord().conflictingCopy.content).toBe('remote');
    expect(getRecord().content).toBe('local');
    expect(server.copy.content).toBe('remote');
  });

  test('resolved for the local copy saves it as the next version', async () => {
    store.keepLocalCopy(SHOOT_ID);
    await waitForSend();

    expect(server.copy).toEqual({version: 2, content: 'local'});
  });

  test('resolved for the remote copy adopts it', () => {
    store.keepRemoteCopy(SHOOT_ID);

    expect(getRecord()).toMatchObject({version: 1, content: 'remote'});
    expect(getSaveState(getRecord())).toBe('saved');
  });

  test('resolved for the remote copy can be undone', async () => {
    store.keepRemoteCopy(SHOOT_ID);

    store.undo(SHOOT_ID);
    await waitForSend();

    expect(server.copy).toEqual({version: 2, content: 'local'});
  });
});

describe('undo', () => {
  test('reverts a whole slider drag', () => {
    changeContent('size 10', 'size');
    changeContent('size 20', 'size');

    store.undo(SHOOT_ID);

    expect(getRecord().content).toBe('default');
  });

  test('treats a second drag of the same slider as its own step', () => {
    changeContent('size 10', 'size');
    store.closeUndoGroup(SHOOT_ID);
    changeContent('size 20', 'size');

    store.undo(SHOOT_ID);

    expect(getRecord().content).toBe('size 10');
  });

  test('with an empty history changes nothing', () => {
    store.receiveRemoteCopy(SHOOT_ID, {version: 1, content: 'saved'});

    store.undo(SHOOT_ID);

    expect(getRecord().content).toBe('saved');
  });

  test('is reverted by redo', () => {
    changeContent('first');
    store.undo(SHOOT_ID);

    store.redo(SHOOT_ID);

    expect(getRecord().content).toBe('first');
  });

  test('followed by a change leaves nothing to redo', () => {
    changeContent('first');
    store.undo(SHOOT_ID);

    changeContent('second');

    expect(getRecord().history.redoStack).toEqual([]);
  });
});
