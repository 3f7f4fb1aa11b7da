import {applyOperation} from './operations';

const isUnsent = upload => upload.state !== 'uploaded';

const mergeAsset = (asset, upload) => {
  const isSending = asset.state === 'uploading' && upload && isUnsent(upload);
  return {
    ...asset,
    status: isSending ? upload.state : asset.state,
    progress: isSending ? upload.progress : Number(asset.state !== 'uploading'),
    error: (isSending ? upload.error : asset.error) ?? null,
    isRetryable: isSending ? upload.localUri !== null : asset.isRetryable,
    localUri: upload?.localUri ?? null,
    durationMs: asset.durationMs ?? upload?.durationMs ?? null,
    audioPeakDb: asset.audioPeakDb ?? upload?.audioPeakDb ?? null,
  };
};

// The server derives the status. Only its first step is needed before a change is sent.
const getStatus = ({status, script, assets}) => {
  if (status !== 'empty' && status !== 'planned') {
    return status;
  }
  if (assets.some(asset => asset.role === 'main')) {
    return 'recording';
  }
  return script || assets.length > 0 ? 'planned' : status;
};

/** Returns `shoot` with this phone's unsent `operations` and `uploads` applied. */
export const mergeShoot = (shoot, operations, uploads) => {
  // A file that the server rejected has no operation left, but keeps its tile.
  const creations = uploads
    .filter(isUnsent)
    .map(upload => ({type: 'createAsset', body: upload.request}));
  const merged = [...operations, ...creations].reduce(applyOperation, shoot);
  const uploadsById = new Map(uploads.map(upload => [upload.id, upload]));
  return {
    ...merged,
    status: getStatus(merged),
    assetCount: shoot.isPartial
      ? shoot.assetCount
      : merged.assets.filter(asset => !asset.isArchived).length,
    assets: merged.assets.map(asset =>
      mergeAsset(asset, uploadsById.get(asset.id)),
    ),
  };
};
