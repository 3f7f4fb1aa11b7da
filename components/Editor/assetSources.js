// Signed URLs change, so pictures are cached by asset id.
export const getThumbnailSource = asset =>
  asset?.thumbnailUrl
    ? {uri: asset.thumbnailUrl, cacheKey: `thumbnail-${asset.id}`}
    : null;

export const getFilmstripSource = asset => ({
  uri: asset.filmstrip.url,
  cacheKey: `filmstrip-${asset.id}`,
});
