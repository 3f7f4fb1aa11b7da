import {replaceEqualDeep} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {addUndoStep, closeGroup, popRedoStep, popUndoStep} from './editHistory';
import {
  createRecord,
  getPersistentFields,
  hasUnsentChanges,
} from './editRecord';

export const SEND_DEBOUNCE_MS = 500;
export const RETRY_INTERVAL_MS = 10_000;
// Android's AsyncStorage holds about 6 MB. Unsent records are never evicted.
export const MAX_SENT_RECORD_COUNT = 50;

/**
 * Holds one account's Edits. A change goes to `storage` first, then to
 * `server`, with one request in flight per shoot.
 */
export const createEditStore = ({storage, server}) => {
  const records = new Map();
  const timers = new Map();
  const activeSends = new Map();
  const listeners = new Set();
  let isRunning = false;

  const notifyListeners = () => listeners.forEach(listener => listener());

  const updateRecord = (shootId, changes) => {
    records.set(shootId, {...records.get(shootId), ...changes});
    notifyListeners();
  };

  const persistRecord = async (shootId, changes) => {
    updateRecord(shootId, {...changes, hasStorageError: false});
    try {
      await storage.saveRecord({
        ...getPersistentFields(records.get(shootId)),
        storedAtMs: Date.now(),
      });
    } catch {
      updateRecord(shootId, {hasStorageError: true});
    }
  };

  const removeRecord = shootId => {
    records.delete(shootId);
    notifyListeners();
    return storage.removeRecord(shootId);
  };

  /** The owner is asked only when the server holds a different edit. */
  const handleConflict = async shootId => {
    const remoteCopy = await server.fetchEdit(shootId);
    const {content} = records.get(shootId);
    const isEqual = replaceEqualDeep(content, remoteCopy.content) === content;
    if (isEqual || remoteCopy.content === null) {
      await persistRecord(shootId, {
        version: remoteCopy.version,
        isDirty: !isEqual,
        pendingRequest: null,
        sendError: null,
      });
    } else {
      updateRecord(shootId, {conflictingCopy: remoteCopy, sendError: null});
    }
  };

  const sendNextRequest = async shootId => {
    const {content, version, pendingRequest} = records.get(shootId);
    const request = pendingRequest ?? {
      baseVersion: version,
      idempotencyKey: randomUUID(),
      content,
    };
    if (!pendingRequest) {
      await persistRecord(shootId, {pendingRequest: request, isDirty: false});
    }
    try {
      await server.sendEdit(shootId, request);
    } catch (error) {
      if (error.status === 409) {
        return handleConflict(shootId);
      }
      throw error;
    }
    return persistRecord(shootId, {
      version: request.baseVersion + 1,
      pendingRequest: null,
      sendError: null,
    });
  };

  const handleSendError = async (shootId, sendError) => {
    if (sendError.code === 'not_found') {
      // The shoot was deleted.
      await removeRecord(shootId);
    } else if (sendError.status === 413 || sendError.status === 422) {
      // The server refused this content, so a later change must replace it.
      await persistRecord(shootId, {
        sendError,
        pendingRequest: null,
        isDirty: true,
      });
    } else {
      updateRecord(shootId, {sendError});
      scheduleSend(shootId, RETRY_INTERVAL_MS);
    }
  };

  const shouldSend = shootId => {
    const record = records.get(shootId);
    return (
      isRunning && record && hasUnsentChanges(record) && !record.conflictingCopy
    );
  };

  const sendAllRequests = async shootId => {
    try {
      while (shouldSend(shootId)) {
        await sendNextRequest(shootId);
      }
    } catch (error) {
      await handleSendError(shootId, error);
    }
  };

  /** Sends the shoot's changes now. Resolves with its record when the attempt ends. */
  const flushChanges = async shootId => {
    clearTimeout(timers.get(shootId));
    if (!activeSends.has(shootId)) {
      activeSends.set(
        shootId,
        sendAllRequests(shootId).finally(() => activeSends.delete(shootId)),
      );
    }
    await activeSends.get(shootId);
    return records.get(shootId);
  };

  const flushAllChanges = () =>
    Promise.all([...records.keys()].map(flushChanges));

  const scheduleSend = (shootId, delayMs) => {
    clearTimeout(timers.get(shootId));
    timers.set(
      shootId,
      setTimeout(() => flushChanges(shootId), delayMs),
    );
  };

  const commitChange = (shootId, changes) => {
    persistRecord(shootId, {...changes, isDirty: true});
    scheduleSend(shootId, SEND_DEBOUNCE_MS);
  };

  /** Returns the step whose content it restored, if any. */
  const applyHistoryStep = (shootId, popStep) => {
    const {step, history} = popStep(records.get(shootId));
    // A second press can arrive before an empty stack disables its button.
    if (step) {
      commitChange(shootId, {content: step.content, history});
    }
    return step;
  };

  const restoreRecords = async () => {
    const storedRecords = await storage.loadRecords();
    storedRecords.forEach(fields =>
      records.set(fields.shootId, createRecord(fields)),
    );
    const evictedRecords = storedRecords
      .filter(record => !hasUnsentChanges(record))
      .sort((first, second) => second.storedAtMs - first.storedAtMs)
      .slice(MAX_SENT_RECORD_COUNT);
    await Promise.all(evictedRecords.map(({shootId}) => removeRecord(shootId)));
  };

  return {
    start: async () => {
      isRunning = true;
      await restoreRecords();
      flushAllChanges();
    },
    stop: () => {
      isRunning = false;
      timers.forEach(timer => clearTimeout(timer));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRecord: shootId => records.get(shootId),
    countUnsentRecords: () =>
      [...records.values()].filter(hasUnsentChanges).length,
    flushChanges,
    flushAllChanges,

    /** Adopts the server's copy, unless the phone's is newer or has unsent changes. */
    receiveRemoteCopy: (shootId, {version, content, previousContent}) => {
      const record = records.get(shootId);
      if (
        !record?.content ||
        (version > record.version && !hasUnsentChanges(record))
      ) {
        persistRecord(
          shootId,
          createRecord({
            shootId,
            version,
            content,
            inheritedContent: previousContent,
          }),
        );
      }
    },
    changeContent: (shootId, {content, undoStep, groupKey}) => {
      const {history} = records.get(shootId);
      commitChange(shootId, {
        content,
        history: addUndoStep(history, undoStep, groupKey),
      });
    },
    /** Saves the default edit without an undo step, so that later defaults do not alter it. */
    initializeContent: (shootId, content) => {
      if (records.get(shootId).content === null) {
        commitChange(shootId, {content});
      }
    },
    closeUndoGroup: shootId =>
      updateRecord(shootId, {
        history: closeGroup(records.get(shootId).history),
      }),
    undo: shootId => applyHistoryStep(shootId, popUndoStep),
    redo: shootId => applyHistoryStep(shootId, popRedoStep),

    keepLocalCopy: shootId =>
      commitChange(shootId, {
        version: records.get(shootId).conflictingCopy.version,
        pendingRequest: null,
        conflictingCopy: null,
      }),
    /** Undo brings the replaced local content back. */
    keepRemoteCopy: shootId => {
      const {content, history, conflictingCopy} = records.get(shootId);
      persistRecord(
        shootId,
        createRecord({
          version: conflictingCopy.version,
          content: conflictingCopy.content,
          history: addUndoStep(history, {content}),
        }),
      );
    },
  };
};
