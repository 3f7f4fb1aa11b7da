import {onlineManager} from '@tanstack/react-query';

import {refetchShoot, updateCachedShoot} from '../api/shoots';
import {applyOperation} from '../shoots/operations';
import {getBackoffMs, isPermanentError} from '../shoots/retry';
import {transferFile} from './transferFile';

const MAX_ATTEMPT_COUNT = 5;
const UNREACHABLE_RETRY_DELAY_MS = 5000;
const FAILURE_MESSAGE =
  'The upload kept stopping. Check your connection and try again.';

/** Returns the changes to `upload` after an attempt that ended in `error`. */
const getFailureChanges = (upload, error) => {
  if (error.code === 'offline' || !onlineManager.isOnline()) {
    return {state: 'queued'};
  }
  const isRecoverable =
    error.code === 'upload_incomplete' || error.status === 404;
  if (isPermanentError(error) && !isRecoverable) {
    return {state: 'failed', error: error.message};
  }
  const attemptCount = upload.attemptCount + 1;
  return attemptCount < MAX_ATTEMPT_COUNT
    ? {state: 'queued', attemptCount}
    : {state: 'failed', error: FAILURE_MESSAGE};
};

// Archived takes go last, so that they never delay the take that replaced them.
const compareUploads = (first, second) =>
  Number(Boolean(first.isArchived)) - Number(Boolean(second.isArchived)) ||
  first.sequenceNumber - second.sequenceNumber;

/** Sends the queued uploads of `store`, one part at a time. */
export const createUploadWorker = ({
  api,
  queryClient,
  store,
  changeQueue,
  uploadFiles,
}) => {
  let isRunning = false;
  let activeAttempt = null;
  let retryTimer;

  const sendUpload = async ({id, request, localUri}, signal) => {
    const changeUpload = (writeRecord, changes) => {
      if (!signal.aborted) {
        writeRecord({...store.getRecord(id), ...changes});
      }
    };
    await changeQueue.flushShoot(request.shootId);
    if (signal.aborted) {
      return;
    }
    const {state} = await transferFile({
      api,
      uploadFiles,
      request,
      uri: localUri,
      signal,
      onProgress: progress =>
        changeUpload(store.setRecord, {
          state: 'uploading',
          progress: Math.floor(progress * 100) / 100,
        }),
      onPartSent: progress =>
        changeUpload(store.saveRecord, {
          state: 'uploading',
          progress,
          attemptCount: 0,
        }),
    });
    await updateCachedShoot(queryClient, request.shootId, shoot =>
      [
        {type: 'createAsset', body: request},
        {type: 'updateAsset', assetId: id, body: {state}},
      ].reduce(applyOperation, shoot),
    );
    changeUpload(store.saveRecord, {state: 'uploaded'});
    refetchShoot(queryClient, request.shootId);
  };

  /** Resolves with the delay before the next attempt. */
  const attemptUpload = async (upload, signal) => {
    try {
      await sendUpload(upload, signal);
      return 0;
    } catch (error) {
      if (signal.aborted) {
        return 0;
      }
      if (error.status === 404) {
        // The shoot was deleted on another phone. Recreating it keeps this footage.
        changeQueue.updateShoot(upload.request.shootId, {});
      }
      const record = store.getRecord(upload.id);
      const changes = getFailureChanges(record, error);
      store.saveRecord({...record, ...changes});
      if (changes.state === 'failed') {
        return 0;
      }
      return changes.attemptCount
        ? getBackoffMs(changes.attemptCount)
        : UNREACHABLE_RETRY_DELAY_MS;
    }
  };

  const sendNextUpload = async () => {
    clearTimeout(retryTimer);
    const [upload] = store
      .listRecords()
      .filter(record => record.state === 'queued')
      .sort(compareUploads);
    if (!upload || !isRunning || activeAttempt || !onlineManager.isOnline()) {
      return;
    }
    const controller = new AbortController();
    activeAttempt = {assetId: upload.id, controller};
    const delayMs = await attemptUpload(upload, controller.signal);
    activeAttempt = null;
    retryTimer = setTimeout(sendNextUpload, delayMs);
  };

  return {
    sendNextUpload,
    abortUpload: assetId => {
      if (activeAttempt?.assetId === assetId) {
        activeAttempt.controller.abort();
      }
    },
    resumeWorker: () => {
      isRunning = true;
      sendNextUpload();
    },
    stopWorker: () => {
      isRunning = false;
      clearTimeout(retryTimer);
      activeAttempt?.controller.abort();
    },
  };
};
