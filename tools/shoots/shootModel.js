export const DEFAULT_PACE_WPM = 140;
const SILENCE_THRESHOLD_DB = -50;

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

/** The asset that the server will create for the POST /assets body `request`. */
export const createPendingAsset = request => ({
  state: 'uploading',
  error: null,
  speechState: null,
  isUsable: false,
  isArchived: false,
  shotIndex: null,
  look: null,
  durationMs: null,
  hasAudio: null,
  audioPeakDb: null,
  sourceUrl: null,
  proxyUrl: null,
  thumbnailUrl: null,
  ...request,
});

export const isUnreviewedTake = asset => !asset.isKept && !asset.isArchived;

export const isSilentAsset = ({hasAudio, audioPeakDb}) =>
  hasAudio === false ||
  (audioPeakDb !== null && audioPeakDb < SILENCE_THRESHOLD_DB);

/** Whether the server is working on `shoot`. A list item has no `assets`. */
export const isShootBusy = ({status, assets = []}) =>
  ['processing', 'rendering'].includes(status) ||
  assets.some(asset => asset.state === 'processing');
