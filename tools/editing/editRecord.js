import {EMPTY_HISTORY} from './editHistory';

/** The phone's copy of one shoot's Edit. */
export const createRecord = fields => ({
  // Null until the owner changes the default edit.
  content: null,
  // The account's last saved Edit, from which the default edit inherits.
  inheritedContent: null,
  // The server version on which `content` is based.
  version: 0,
  // Whether `content` has changes that no request carries yet.
  isDirty: false,
  // The save without a response so far. It is replayed unchanged.
  pendingRequest: null,
  history: EMPTY_HISTORY,
  // The server's {version, content} after a conflict.
  conflictingCopy: null,
  sendError: null,
  hasStorageError: false,
  ...fields,
});

export const getPersistentFields = record => ({
  shootId: record.shootId,
  content: record.content,
  inheritedContent: record.inheritedContent,
  version: record.version,
  isDirty: record.isDirty,
  pendingRequest: record.pendingRequest,
});

export const hasUnsentChanges = record =>
  record.isDirty || record.pendingRequest !== null;

/** @returns {'saved' | 'saving' | 'savedLocally' | 'failed'} */
export const getSaveState = record => {
  if (!hasUnsentChanges(record)) {
    return 'saved';
  }
  if (!record.sendError) {
    return 'saving';
  }
  return record.sendError.isTransient && !record.hasStorageError
    ? 'savedLocally'
    : 'failed';
};
