import {isSilentPeak} from '../recording/audioLevel';
import {SHOOT_LIMITS} from './limits';

export const DEFAULT_PACE_WPM = SHOOT_LIMITS.paceWpm.default;

/** A shoot that exists only on this phone, in the shape of the server's. */
export const createDraftShoot = (id, fields) => ({
  id,
  isDraft: true,
  title: '',
  script: '',
  shotList: [],
  paceWpm: DEFAULT_PACE_WPM,
  isRecap: false,
  status: 'empty',
  idea: null,
  assets: [],
  thumbnailUrl: null,
  durationMs: null,
  latestRender: null,
  ...fields,
});

/** Completes the list item `item`, which has no assets. `isPartial` means that the shoot has some. */
export const createListedShoot = item =>
  createDraftShoot(item.id, {
    ...item,
    isDraft: false,
    isPartial: item.assetCount > 0,
  });

/** The asset that the server will create for the POST /assets body `request`. */
export const createPendingAsset = request => ({
  state: 'uploading',
  error: null,
  isRetryable: false,
  speechState: null,
  isUsable: false,
  isArchived: false,
  durationMs: null,
  hasAudio: null,
  audioPeakDb: null,
  sourceUrl: null,
  proxyUrl: null,
  thumbnailUrl: null,
  ...request,
  shotIndex: request.shotIndex ?? null,
  look: request.look ?? null,
});

/** Returns null for a photo, and for a video that neither the phone nor the server can play yet. */
export const getVideoUri = ({kind, localUri, proxyUrl, sourceUrl}) =>
  kind === 'photo' ? null : (localUri ?? proxyUrl ?? sourceUrl);

export const isUnreviewedTake = asset => !asset.isKept && !asset.isArchived;

export const isSilentAsset = ({hasAudio, audioPeakDb}) =>
  hasAudio === false || isSilentPeak(audioPeakDb);

/** Whether the server is working on `shoot`. A list item has no `assets`. */
export const isShootBusy = ({status, assets = []}) =>
  ['processing', 'rendering'].includes(status) ||
  assets.some(asset => asset.state === 'processing');

/** Whether the shoot has footage that the editor can show. */
export const hasCut = ({assets, isRecap}) =>
  assets.some(
    asset =>
      asset.isUsable && !asset.isArchived && (isRecap || asset.role === 'main'),
  );

export const getMainDurationMs = assets =>
  assets
    .filter(asset => asset.role === 'main' && !asset.isArchived)
    .reduce((total, asset) => total + (asset.durationMs ?? 0), 0);
