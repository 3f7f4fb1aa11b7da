import {randomUUID} from 'expo-crypto';

import {reprocessAsset} from '../api/assets';
import {getShootKey, getShootQueryOptions, refetchShoot} from '../api/shoots';
import {mergeShoot} from '../shoots/mergeShoot';
import {createDraftShoot, isUnreviewedTake} from '../shoots/shootModel';
import {createUploadWorker} from './uploadWorker';

const MISSING_FILE_MESSAGE =
  'This file is no longer on your phone. Remove it and import it again.';

// iOS chooses a file's decoder by its extension.
const getExtension = uri => /\.\w{1,5}$/.exec(uri)?.[0] ?? '';

const getResumeChanges = ({state, localUri}) => {
  if (state === 'uploaded') {
    return {};
  }
  if (!localUri) {
    return {state: 'failed', error: MISSING_FILE_MESSAGE};
  }
  return {state: state === 'failed' ? 'failed' : 'queued'};
};

// The local file is shown until the server's copy is ready, and throughout take review.
const isFileRedundant = ({id, state, request}, shoot) => {
  if (state !== 'uploaded' || request.shootId !== shoot.id || shoot.isPartial) {
    return false;
  }
  const asset = shoot.assets.find(item => item.id === id);
  return !asset || (asset.state === 'ready' && !isUnreviewedTake(asset));
};

/**
 * Owns the files that wait for upload. `store` holds one record an asset, whose
 * `state` is queued, uploading, uploaded or failed, and whose `request` is the POST /assets body.
 */
export const createUploadQueue = dependencies => {
  const {api, queryClient, store, changeQueue, uploadFiles} = dependencies;
  const worker = createUploadWorker(dependencies);
  let unsubscribeFromCache = null;
  let loadPromise;

  const discardUploads = isDiscarded =>
    Promise.all(
      store
        .listRecords()
        .filter(isDiscarded)
        .map(({id, storedName}) => {
          worker.abortUpload(id);
          store.removeRecord(id);
          return uploadFiles.deleteFile(storedName);
        }),
    );

  // The files outlive a request to delete their shoot, because the server may refuse it.
  changeQueue.setDeletionListener(async shootId => {
    await loadPromise;
    await discardUploads(upload => upload.request.shootId === shootId);
  });

  const handleCacheEvent = ({type, action, query}) => {
    const isShootQuery = query.queryKey[0] === 'shoot';
    if (isShootQuery && type === 'updated' && action.type === 'success') {
      discardUploads(upload => isFileRedundant(upload, query.state.data));
    }
  };

  /** Moves the file at `uri` out of the cache, and resolves with the new asset's id. */
  const enqueueUpload = async ({uri, durationMs = null, ...fields}) => {
    const id = randomUUID();
    const storedName = id + getExtension(uri);
    const request = {
      id,
      fileName: storedName,
      isKept: true,
      sizeBytes: await uploadFiles.getFileSize(uri),
      ...fields,
    };
    // No step after the move rejects, so after a rejection the file is still at `uri`.
    const localUri = await uploadFiles.storeFile(uri, storedName);
    const sequenceNumbers = store
      .listRecords()
      .map(item => item.sequenceNumber);
    await store.saveRecord({
      id,
      request,
      storedName,
      localUri,
      durationMs,
      state: 'queued',
      progress: 0,
      attemptCount: 0,
      createdAt: new Date().toISOString(),
      sequenceNumber: Math.max(0, ...sequenceNumbers) + 1,
    });
    await changeQueue.addOperation(request.shootId, {
      type: 'createAsset',
      assetId: id,
      body: request,
    });
    worker.sendNextUpload();
    return id;
  };

  const updateAsset = (shootId, assetId, body) => {
    const upload = store.getRecord(assetId);
    if (upload) {
      // If the server rejects the asset, a later Retry creates it from `request`.
      const {isArchived = upload.isArchived, ...fields} = body;
      const request = {...upload.request, ...fields};
      store.saveRecord({...upload, request, isArchived});
    }
    changeQueue.addOperation(shootId, {type: 'updateAsset', assetId, body});
  };

  /** Repeats whichever failed: the upload, or the server's processing, which may reject. */
  const retryAsset = async (shootId, assetId) => {
    const upload = store.getRecord(assetId);
    if (upload?.state === 'failed') {
      const retry = {...upload, state: 'queued', attemptCount: 0, error: null};
      store.saveRecord({...retry, ...getResumeChanges(retry)});
      worker.sendNextUpload();
    } else {
      await reprocessAsset(api, assetId);
      await refetchShoot(queryClient, shootId);
    }
  };

  /** Returns the shoot's assets as last known, with those that are not sent yet. */
  const listAssets = shootId =>
    mergeShoot(
      queryClient.getQueryData(getShootKey(shootId)) ??
        createDraftShoot(shootId),
      changeQueue.store.getRecord(shootId)?.operations ?? [],
      store.listRecords().filter(upload => upload.request.shootId === shootId),
    ).assets;

  const loadUploads = async () => {
    await store.loadRecords();
    for (const record of store.listRecords()) {
      const localUri = await uploadFiles.getFileUri(record.storedName);
      const upload = {...record, localUri};
      store.setRecord({...upload, ...getResumeChanges(upload)});
    }
  };

  // Without this, the files of a shoot that is never opened again would stay.
  const fetchUploadedShoots = () =>
    Promise.allSettled(
      store
        .listRecords()
        .filter(upload => upload.state === 'uploaded')
        .map(({request}) =>
          queryClient.query(getShootQueryOptions(api, request.shootId)),
        ),
    );

  return {
    store,
    enqueueUpload,
    updateAsset,
    retryAsset,
    listAssets,
    /** Supplies the asset's audioPeakDb until the server has measured it. */
    setDevicePeak: (assetId, audioPeakDb) => {
      const upload = store.getRecord(assetId);
      if (upload) {
        store.saveRecord({...upload, audioPeakDb});
      }
    },
    removeAsset: (shootId, assetId) => {
      discardUploads(upload => upload.id === assetId);
      changeQueue.addOperation(shootId, {type: 'deleteAsset', assetId});
    },
    clearUploads: () => discardUploads(() => true),
    loadQueue: () => {
      loadPromise = loadUploads();
      return loadPromise;
    },
    resumeQueue: () => {
      unsubscribeFromCache ??= queryClient
        .getQueryCache()
        .subscribe(handleCacheEvent);
      fetchUploadedShoots();
      worker.resumeWorker();
    },
    stopQueue: () => {
      unsubscribeFromCache();
      unsubscribeFromCache = null;
      worker.stopWorker();
    },
  };
};
