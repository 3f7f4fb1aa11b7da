const getAssetParams = assetId => ({path: {assetId}});

/** Idempotent. Resolves with the asset and a fresh URL for each part that is still missing. */
export const createAsset = async (api, body) =>
  (await api.POST('/assets', {body})).data;

export const fetchAsset = async (api, assetId) =>
  (await api.GET('/assets/{assetId}', {params: getAssetParams(assetId)})).data;

export const completeAsset = async (api, assetId) => {
  const params = getAssetParams(assetId);
  return (await api.POST('/assets/{assetId}/complete', {params})).data;
};

export const reprocessAsset = async (api, assetId) => {
  const params = getAssetParams(assetId);
  return (await api.POST('/assets/{assetId}/retry', {params})).data;
};

export const patchAsset = (api, assetId, body) =>
  api.PATCH('/assets/{assetId}', {params: getAssetParams(assetId), body});

export const deleteAsset = (api, assetId) =>
  api.DELETE('/assets/{assetId}', {params: getAssetParams(assetId)});
