import {getImageSource} from '../api/assets';

export const getThumbnailSource = asset =>
  asset?.thumbnailUrl ? getImageSource(asset.thumbnailUrl) : null;

/** Maps the asset id of `logo`, which may be null, to its source. */
export const getLogoSources = logo =>
  logo ? {[logo.assetId]: getImageSource(logo.url)} : {};
