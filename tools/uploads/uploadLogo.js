import {randomUUID} from 'expo-crypto';

import {fetchAsset} from '../api/assets';
import {ApiError, createTimeoutError} from '../api/errors';
import {transferFile} from './transferFile';

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 120;

const waitUntilProcessed = async (api, assetId) => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    const asset = await fetchAsset(api, assetId);
    if (asset.state === 'failed') {
      throw new ApiError({code: 'asset_failed', message: asset.error});
    }
    if (asset.state === 'ready') {
      return asset;
    }
  }
  throw createTimeoutError();
};

/** Uploads `file` outside the queue, because the brand form waits for the converted logo. */
export const uploadLogo = async ({api, uploadFiles, file}) => {
  const {uri, mime, fileName, sizeBytes} = file;
  const assetId = randomUUID();
  await transferFile({
    api,
    uploadFiles,
    uri,
    signal: new AbortController().signal,
    request: {
      id: assetId,
      shootId: null,
      kind: 'photo',
      role: 'logo',
      isKept: true,
      mime,
      fileName,
      sizeBytes,
    },
  });
  const {proxyUrl, width, height, hasAlpha} = await waitUntilProcessed(
    api,
    assetId,
  );
  return {assetId, url: proxyUrl, width, height, hasAlpha, fileName};
};
