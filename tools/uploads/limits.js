import {getMainDurationMs} from '../shoots/shootModel';

// The server enforces the same limits. Checking here avoids an upload that it would reject.
const MAX_ASSET_COUNT = 200;
const MAX_MAIN_FOOTAGE_MS = 60 * 60_000;
const MAX_VIDEO_DURATION_MS = 20 * 60_000;
const MAX_VIDEO_SIZE_BYTES = 4 * 1024 ** 3;
const MAX_VIDEO_SIDE_PIXELS = 8192;
const MAX_PHOTO_SIZE_BYTES = 100 * 1024 ** 2;
const MAX_PHOTO_PIXEL_COUNT = 210_000_000;

const getVideoError = ({durationMs, sizeBytes, width, height}) => {
  if (durationMs > MAX_VIDEO_DURATION_MS) {
    return 'This video is longer than 20 minutes. Trim it and try again.';
  }
  if (sizeBytes > MAX_VIDEO_SIZE_BYTES) {
    return 'This video is larger than 4 GB. Trim it and try again.';
  }
  if (Math.max(width, height) > MAX_VIDEO_SIDE_PIXELS) {
    return 'This video is larger than 8K. Choose a smaller copy.';
  }
  return null;
};

const getPhotoError = ({sizeBytes, width, height}) => {
  if (sizeBytes > MAX_PHOTO_SIZE_BYTES) {
    return 'This photo is larger than 100 MB. Choose a smaller copy.';
  }
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    return 'This photo has more than 210 megapixels. Choose a smaller copy.';
  }
  return null;
};

/** Returns why the picked `file` cannot be imported, in the owner's words, or null. */
export const getFileError = file => {
  if (!file.kind) {
    return "This file isn't a video or a photo.";
  }
  if (file.sizeBytes === 0) {
    return 'This file is empty.';
  }
  return file.kind === 'video' ? getVideoError(file) : getPhotoError(file);
};

/** Returns why a shoot cannot hold all of `assets`, in the owner's words, or null. */
export const getCapacityError = assets => {
  if (assets.length > MAX_ASSET_COUNT) {
    return 'A shoot holds up to 200 clips and photos. Remove some first.';
  }
  if (getMainDurationMs(assets) > MAX_MAIN_FOOTAGE_MS) {
    return 'A shoot holds up to 60 minutes of main footage. Remove some first.';
  }
  return null;
};
