import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

import {formatPercent} from '../editing/labels';
import {formatCount, formatDuration} from '../format';
import {countWords} from './script';
import {isSilentAsset, isUnreviewedTake} from './shootModel';

const RECENT_AGE_MS = 5 * 60_000;
const LABELS_BY_AGE_DAYS = ['today', 'yesterday'];

const SHOOT_BADGES = {
  empty: {text: 'Draft', color: 'textSecondary'},
  planned: {text: 'Ready to record', color: 'textSecondary'},
  recording: {text: 'Recording', color: 'warning'},
  processing: {text: 'Processing', color: 'warning'},
  editable: {text: 'Ready to edit', color: 'accentText'},
  ready: {text: 'Ready', color: 'success'},
  failed: {text: 'Needs attention', color: 'danger'},
};
const QUEUED_BADGE = {text: 'Queued', color: 'textSecondary'};

const createProgressBadge = (verb, progress) => ({
  text: `${verb} ${formatPercent(progress)}`,
  color: 'warning',
  progress,
});

const sumSizes = (assets, getFraction) =>
  assets.reduce((sum, asset) => sum + asset.sizeBytes * getFraction(asset), 0);

/** Returns the fraction of the bytes of `assets` that the server has. */
export const getUploadProgress = assets =>
  sumSizes(assets, asset => asset.progress) / sumSizes(assets, () => 1);

export const getShootTitle = ({title, isRecap}) =>
  title || (isRecap ? 'Photo recap' : 'Untitled shoot');

/** Returns {text, color, progress?}. This phone's uploads take precedence over the server's status. */
export const getShootBadge = ({status, renderProgress, assets = []}) => {
  const activeAssets = assets.filter(asset => !asset.isArchived);
  const hasStatus = value =>
    activeAssets.some(asset => asset.localUri && asset.status === value);
  if (hasStatus('uploading')) {
    return createProgressBadge('Uploading', getUploadProgress(activeAssets));
  }
  if (hasStatus('failed')) {
    return {text: 'Upload failed', color: 'danger'};
  }
  if (hasStatus('queued')) {
    return QUEUED_BADGE;
  }
  return status === 'rendering'
    ? createProgressBadge('Exporting', renderProgress)
    : SHOOT_BADGES[status];
};

export const formatAge = (date, now) => {
  if (now - date < RECENT_AGE_MS) {
    return 'just now';
  }
  const pattern =
    date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM y';
  return (
    LABELS_BY_AGE_DAYS[differenceInCalendarDays(now, date)] ??
    format(date, pattern)
  );
};

const describeContent = ({durationMs, script, isRecap, assetCount}) => {
  if (durationMs) {
    return formatDuration(durationMs);
  }
  if (assetCount > 0) {
    return formatCount(assetCount, isRecap ? 'photo' : 'clip');
  }
  return script && formatCount(countWords(script), 'word');
};

/** Returns a line such as "0:31 · yesterday". */
export const describeShoot = (shoot, now = new Date()) =>
  [
    describeContent(shoot) || 'No script',
    formatAge(new Date(shoot.updatedAt), now),
  ].join(' · ');

/** Returns {text, color, progress?}, or null for an asset that needs no remark. */
export const getAssetBadge = asset => {
  if (asset.status === 'failed') {
    return {text: 'Failed', color: 'danger'};
  }
  if (asset.role === 'main' && isSilentAsset(asset)) {
    return {text: 'No audio', color: 'danger'};
  }
  if (isUnreviewedTake(asset)) {
    return {text: 'Review', color: 'accentText'};
  }
  if (asset.status === 'uploading') {
    // Without a local file, the upload belongs to another phone.
    return asset.localUri
      ? {text: 'Uploading', color: 'warning', progress: asset.progress}
      : {text: 'Not sent', color: 'textSecondary'};
  }
  if (asset.status === 'processing') {
    return SHOOT_BADGES.processing;
  }
  if (asset.status === 'queued') {
    return QUEUED_BADGE;
  }
  return asset.role === 'main' && asset.speechState === 'no_speech'
    ? {text: 'No speech', color: 'textSecondary'}
    : null;
};

/** Takes are numbered in the order of recording, whatever their order in the shoot. */
export const getAssetName = (shoot, asset) => {
  if (asset.kind !== 'take') {
    return asset.fileName;
  }
  // A take that the server does not have yet is the newest.
  const getTime = take => Date.parse(take.createdAt) || Number.MAX_SAFE_INTEGER;
  const takeIndex = shoot.assets
    .filter(({kind}) => kind === 'take')
    .sort((first, second) => getTime(first) - getTime(second))
    .findIndex(take => take.id === asset.id);
  return `Take ${takeIndex + 1}`;
};
