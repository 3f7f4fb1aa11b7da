import {
  findListedShoot,
  getShootKey,
  refetchShoot,
  updateCachedShoot,
} from '../api/shoots';
import {
  applyOperation,
  insertOperation,
  isShootDeletion,
  sendOperation,
} from './operations';
import {getBackoffMs, isPermanentError} from './retry';

const SEND_DEBOUNCE_MS = 500;

/**
 * Stores changes to shoots and their assets, then sends them in order.
 * `store` holds one record a shoot: {id, operations, isNew, isDeleted, updatedAt}.
 */
export const createChangeQueue = ({api, queryClient, store, onRejection}) => {
  const flushesByShootId = new Map();
  let isRunning = false;
  let failureCount = 0;
  let timer;
  let deletionListener;

  const getNextOperation = shootId => store.getRecord(shootId)?.operations[0];

  /** Resolves with whether `operation` took effect. Rejects if it should be repeated. */
  const attemptOperation = async (shootId, operation) => {
    try {
      await sendOperation(api, shootId, operation);
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      if (error.status === 404) {
        return isShootDeletion(operation);
      }
      // A rejected asset explains itself on its tile.
      if (operation.type !== 'createAsset') {
        onRejection(error);
      }
      return false;
    }
    await updateCachedShoot(queryClient, shootId, shoot =>
      applyOperation({...shoot, isDraft: false}, operation),
    );
    return true;
  };

  const sendNextOperation = async shootId => {
    const operation = getNextOperation(shootId);
    const hasTakenEffect = await attemptOperation(shootId, operation);
    const isDeleted = isShootDeletion(operation) && hasTakenEffect;
    if (isDeleted) {
      await deletionListener?.(shootId);
    }
    if (isRunning) {
      // An operation that was extended meanwhile is a new object, and stays.
      const record = store.getRecord(shootId);
      const operations = record.operations.filter(item => item !== operation);
      store.saveRecord({
        ...record,
        operations: isDeleted ? [] : operations,
        isDeleted: isDeleted || operations.some(isShootDeletion),
      });
    }
  };

  // The record keeps its shoot current in the lists until they have been refetched.
  const removeSentRecord = async shootId => {
    await refetchShoot(queryClient, shootId);
    if (isRunning && !getNextOperation(shootId)) {
      if (store.getRecord(shootId)?.isDeleted) {
        queryClient.removeQueries({queryKey: getShootKey(shootId)});
      }
      store.removeRecord(shootId);
    }
  };

  const sendOperations = async shootId => {
    if (store.getRecord(shootId)) {
      while (isRunning && getNextOperation(shootId)) {
        await sendNextOperation(shootId);
      }
      removeSentRecord(shootId);
    }
  };

  /** Runs after the previous flush of `shootId`, so that its requests never overlap. */
  const flushOperations = shootId => {
    const startFlush = () => sendOperations(shootId);
    const previousFlush = flushesByShootId.get(shootId) ?? Promise.resolve();
    const flush = previousFlush.then(startFlush, startFlush);
    flushesByShootId.set(shootId, flush);
    return flush;
  };

  const flushAllShoots = async () => {
    const results = await Promise.allSettled(
      store.listRecords().map(record => flushOperations(record.id)),
    );
    if (results.some(result => result.status === 'rejected')) {
      failureCount += 1;
      scheduleFlush(getBackoffMs(failureCount));
    } else {
      failureCount = 0;
    }
  };

  const scheduleFlush = delayMs => {
    clearTimeout(timer);
    if (isRunning) {
      timer = setTimeout(flushAllShoots, delayMs);
    }
  };

  const getCachedShoot = shootId =>
    queryClient.getQueryData(getShootKey(shootId)) ??
    findListedShoot(queryClient, shootId);

  /** A draft's first operation creates it on the server. */
  const createRecord = shootId => {
    const {
      isDraft = false,
      paceWpm,
      isRecap,
    } = getCachedShoot(shootId) ?? {isDraft: true};
    const creation = {type: 'updateShoot', body: {paceWpm, isRecap}};
    return {id: shootId, isNew: isDraft, operations: isDraft ? [creation] : []};
  };

  const addOperation = (shootId, operation) => {
    const record = store.getRecord(shootId) ?? createRecord(shootId);
    const operations = insertOperation(record.operations, operation);
    scheduleFlush(SEND_DEBOUNCE_MS);
    return store.saveRecord({
      ...record,
      operations,
      isDeleted: operations.some(isShootDeletion),
      updatedAt: new Date().toISOString(),
    });
  };

  const updateShoot = (shootId, body) =>
    addOperation(shootId, {type: 'updateShoot', body});

  return {
    store,
    addOperation,
    updateShoot,
    removeShoot: shootId => addOperation(shootId, {type: 'deleteShoot'}),
    /** Resolves once the server has the shoot and all its changes. Rejects with an ApiError. */
    flushShoot: shootId => {
      if (getCachedShoot(shootId)?.isDraft) {
        updateShoot(shootId, {});
      }
      return flushOperations(shootId);
    },
    /** `listener(shootId)` is awaited once the server has deleted a shoot. */
    setDeletionListener: listener => {
      deletionListener = listener;
    },
    loadQueue: store.loadRecords,
    resumeQueue: () => {
      isRunning = true;
      scheduleFlush(0);
    },
    stopQueue: () => {
      isRunning = false;
      clearTimeout(timer);
    },
  };
};
