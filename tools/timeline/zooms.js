// A stored zoom is {id, firstAnchor, lastAnchor, scale, isAuto}.
import {FRAME_HEIGHT, FRAME_RATE} from '../../constants/video';
import {
  clamp,
  compareStartFrames,
  createRange,
  findRangeAt,
  getEndFrame,
  hasFrames,
  hasOverlap,
} from './frames';
import {createAnchor, resolveAnchor} from './timeMapping';

export const ZOOM_SCALE = {min: 1, max: 3, default: 1.3};
export const MIN_ZOOM_FRAME_COUNT = 10;

const DEFAULT_FRAME_COUNT = 2 * FRAME_RATE;
const AUTO_ZOOM_SCALE = 1.15;
const MAX_UPSCALE_RATIO = 1.1;
const MIN_SOURCE_HEIGHT = FRAME_HEIGHT / MAX_UPSCALE_RATIO;
const TOO_SMALL_REASON = 'Footage too small to zoom';

const isZoomable = clip => clip.asset.height >= MIN_SOURCE_HEIGHT;

/** A stored Edit's anchors can lie one frame inside the clip, and that frame would flash unzoomed. */
const snapToCuts = (range, clips) => {
  const endFrame = getEndFrame(range);
  const firstClip = findRangeAt(clips, range.startFrame);
  const lastClip = findRangeAt(clips, endFrame - 1);
  return createRange(
    firstClip.startFrame === range.startFrame - 1
      ? firstClip.startFrame
      : range.startFrame,
    getEndFrame(lastClip) === endFrame + 1 ? getEndFrame(lastClip) : endFrame,
  );
};

const resolveZoom = (
  mainTrack,
  {id, firstAnchor, lastAnchor, scale, isAuto},
) => {
  const startFrame = resolveAnchor(mainTrack, firstAnchor);
  if (startFrame === null || startFrame >= mainTrack.mainFrameCount) {
    return [];
  }
  const anchoredEndFrame = resolveAnchor(mainTrack, lastAnchor, 1) ?? -1;
  // When its end has left the shoot or moved before its start, the zoom stops at the next cut.
  const endFrame =
    anchoredEndFrame < startFrame
      ? getEndFrame(findRangeAt(mainTrack.clips, startFrame))
      : anchoredEndFrame;
  const range = createRange(startFrame, endFrame);
  const shouldSnap = isAuto && hasFrames(range);
  return [
    {
      id,
      scale,
      isAuto,
      ...(shouldSnap ? snapToCuts(range, mainTrack.clips) : range),
    },
  ];
};

/** Returns the zooms that play, in order. Where two overlap, the later one starts late. */
export const placeZooms = (mainTrack, storedZooms) => {
  const zooms = [];
  let previousEndFrame = 0;
  for (const zoom of storedZooms
    .flatMap(stored => resolveZoom(mainTrack, stored))
    .sort(compareStartFrames)) {
    const startFrame = Math.max(zoom.startFrame, previousEndFrame);
    if (startFrame < getEndFrame(zoom)) {
      previousEndFrame = getEndFrame(zoom);
      zooms.push({...zoom, ...createRange(startFrame, previousEndFrame)});
    }
  }
  return zooms;
};

const anchorZoom = (composition, zoom) => ({
  id: zoom.id,
  firstAnchor: createAnchor(composition, zoom.startFrame),
  lastAnchor: createAnchor(composition, getEndFrame(zoom) - 1),
  scale: clamp(zoom.scale, ZOOM_SCALE.min, ZOOM_SCALE.max),
  isAuto: zoom.isAuto,
});

/** Returns the bounds that the zooms before and after `frame` leave free. */
const getFreeBounds = ({zooms, mainFrameCount}, frame) => {
  const previous = zooms.findLast(zoom => getEndFrame(zoom) <= frame);
  const next = zooms.find(zoom => zoom.startFrame > frame);
  return {
    minFrame: previous ? getEndFrame(previous) : 0,
    maxFrame: next ? next.startFrame : mainFrameCount,
  };
};

/** Returns why no zoom can start at `frame`, or null. */
export const getZoomDisabledReason = (composition, frame) => {
  const clip = findRangeAt(composition.clips, frame);
  if (!clip || findRangeAt(composition.broll, frame)) {
    return 'B-roll covers this moment';
  }
  if (!isZoomable(clip)) {
    return TOO_SMALL_REASON;
  }
  return findRangeAt(composition.zooms, frame)
    ? 'This moment already has a zoom'
    : null;
};

export const removeZoom = (edit, zoomId) => ({
  ...edit,
  zooms: edit.zooms.filter(zoom => zoom.id !== zoomId),
});

const storeZoom = (composition, zoom) => {
  const edit = removeZoom(composition.edit, zoom.id);
  return {...edit, zooms: [...edit.zooms, anchorZoom(composition, zoom)]};
};

export const addZoom = (composition, {id, startFrame}) => {
  if (getZoomDisabledReason(composition, startFrame)) {
    return composition.edit;
  }
  const {minFrame, maxFrame} = getFreeBounds(composition, startFrame);
  return storeZoom(composition, {
    id,
    scale: ZOOM_SCALE.default,
    isAuto: false,
    ...createRange(
      clamp(startFrame, minFrame, maxFrame - MIN_ZOOM_FRAME_COUNT),
      Math.min(startFrame + DEFAULT_FRAME_COUNT, maxFrame),
    ),
  });
};

/** `startFrame` alone moves the zoom, and `frameCount` trims it. It stops at its neighbours. */
export const updateZoom = (composition, zoomId, changes) => {
  const current = composition.zooms.find(zoom => zoom.id === zoomId);
  const requested = {...current, ...changes};
  const {minFrame, maxFrame} = getFreeBounds(composition, current.startFrame);
  const minFrameCount =
    requested.frameCount === current.frameCount
      ? current.frameCount
      : MIN_ZOOM_FRAME_COUNT;
  const startFrame = clamp(
    requested.startFrame,
    minFrame,
    maxFrame - minFrameCount,
  );
  const endFrame = Math.min(
    Math.max(getEndFrame(requested), startFrame + minFrameCount),
    maxFrame,
  );
  return storeZoom(composition, {
    ...requested,
    ...createRange(startFrame, endFrame),
  });
};

export const removeAutoZooms = edit => ({
  ...edit,
  zooms: edit.zooms.filter(zoom => !zoom.isAuto),
});

/** Picks every other clip, so that each jump cut looks like a change of camera. */
const listAutoZoomClips = ({clips, zooms}) => {
  const manualZooms = zooms.filter(zoom => !zoom.isAuto);
  return clips.filter(
    (clip, index) =>
      index % 2 === 1 &&
      isZoomable(clip) &&
      !manualZooms.some(zoom => hasOverlap(zoom, clip)),
  );
};

export const getAutoZoomDisabledReason = composition => {
  if (listAutoZoomClips(composition).length > 0) {
    return null;
  }
  return composition.clips.every(isZoomable)
    ? 'No jump cuts to hide'
    : TOO_SMALL_REASON;
};

/** Replaces earlier automatic zooms, and keeps the owner's own. */
export const addAutoZooms = composition => {
  const edit = removeAutoZooms(composition.edit);
  const autoZooms = listAutoZoomClips(composition).map((clip, index) =>
    anchorZoom(composition, {
      ...clip,
      id: `auto-${index}`,
      scale: AUTO_ZOOM_SCALE,
      isAuto: true,
    }),
  );
  return {...edit, zooms: [...edit.zooms, ...autoZooms]};
};
