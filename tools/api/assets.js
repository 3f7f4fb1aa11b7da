const getAssetParams = assetId => ({path: {asset_id: assetId}});

/** Idempotent. Resolves with the asset and a fresh URL for each part that is still missing. */
export const createAsset = async (api, body) =>
  (await api.POST('/assets', {body})).data;

export const fetchAsset = async (api, assetId) =>
  (await api.GET('/assets/{asset_id}', {params: getAssetParams(assetId)})).data;

export const completeAsset = async (api, assetId) => {
  const params = getAssetParams(assetId);
  return (await api.POST('/assets/{asset_id}/complete', {params})).data;
};

export const reprocessAsset = async (api, assetId) => {
  const params = getAssetParams(assetId);
  return (await api.POST('/assets/{asset_id}/retry', {params})).data;
};

export const patchAsset = (api, assetId, body) =>
  api.PATCH('/assets/{asset_id}', {params: getAssetParams(assetId), body});

export const deleteAsset = (api, assetId) =>
  api.DELETE('/assets/{asset_id}', {params: getAssetParams(assetId)});

/** An expo-image source whose cache key ignores the URL's changing signature. */
export const getImageSource = uri => ({uri, cacheKey: uri.split('?')[0]});
