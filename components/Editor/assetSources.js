import {getImageSource} from '../../tools/api/assets';

export const getThumbnailSource = asset =>
  asset?.thumbnailUrl ? getImageSource(asset.thumbnailUrl) : null;
