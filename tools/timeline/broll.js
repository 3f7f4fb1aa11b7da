// A stored entry is {id, assetId, anchor, frameCount, sourceStartFrame, scale}. A planned
// shot lies over its script line without an entry, until the owner changes or removes it.
import {FRAME_RATE, MAX_FRAME_COUNT} from '../../constants/video';
import {
  clamp,
  compareStartFrames,
  createRange,
  getAssetFrameCount,
  getEndFrame,
  hasFrames,
  isPhoto,
} from './frames';
import {getFillScale} from './framing';
import {createAnchor, resolveAnchor} from './timeMapping';

const MIN_BROLL_FRAME_COUNT = 10;
const MAX_DEFAULT_FRAME_COUNT = 5 * FRAME_RATE;

const getSourceFrameCount = asset =>
  isPhoto(asset) ? MAX_FRAME_COUNT : getAssetFrameCount(asset);

/** Fills in defaults, and keeps the range and scale within what the asset allows. */
const createPlacement = ({
  id,
  asset,
  startFrame,
  frameCount,
  sourceStartFrame = 0,
  scale,
}) => {
  const fillScale = getFillScale(asset);
  const sourceFrameCount = getSourceFrameCount(asset);
  const placedFrameCount = Math.min(
    frameCount,
    sourceFrameCount - sourceStartFrame,
  );
  return {
    id,
    asset,
    startFrame,
    frameCount: placedFrameCount,
    sourceStartFrame,
    maxSourceStartFrame: isPhoto(asset)
      ? 0
      : sourceFrameCount - placedFrameCount,
    scale: clamp(scale ?? (asset.hasAlpha ? 1 : fillScale), 1, fillScale),
    fillScale,
  };
};

/** Maps each script line index to the first unbroken range in which that line is spoken. */
const findLineRanges = spans => {
  const ranges = new Map();
  let openRange = null;
  for (const span of spans) {
    const lineIndex = span.word?.scriptLineIndex ?? null;
    if (lineIndex === null || !hasFrames(span)) {
      continue;
    }
    if (!ranges.has(lineIndex)) {
      openRange = createRange(span.startFrame, getEndFrame(span));
      ranges.set(lineIndex, openRange);
    } else if (ranges.get(lineIndex) === openRange) {
      openRange.frameCount = getEndFrame(span) - openRange.startFrame;
    }
  }
  return ranges;
};

/** The latest asset of each shot covers the shot's line. Shots on one line share it equally. */
const placePlannedShots = (mainTrack, brollAssets, shotList) => {
  const lineRanges = findLineRanges(mainTrack.spans);
  const shots = shotList
    .map((shot, shotIndex) => ({
      asset: brollAssets.findLast(asset => asset.shotIndex === shotIndex),
      lineRange: lineRanges.get(shot.scriptLineIndex),
    }))
    .filter(shot => shot.asset && shot.lineRange);
  return shots.map(shot => {
    const lineShots = shots.filter(other => other.lineRange === shot.lineRange);
    const getBoundary = index =>
      shot.lineRange.startFrame +
      Math.round((shot.lineRange.frameCount * index) / lineShots.length);
    const index = lineShots.indexOf(shot);
    return createPlacement({
      id: `shot-${shot.asset.id}`,
      asset: shot.asset,
      ...createRange(getBoundary(index), getBoundary(index + 1)),
    });
  });
};

/** Past the main footage, moves each placement back to where the previous one ends. */
const closeGaps = (placements, mainFrameCount) => {
  let coveredFrameCount = mainFrameCount;
  return placements.map(placement => {
    const startFrame = Math.min(placement.startFrame, coveredFrameCount);
    coveredFrameCount = Math.max(
      coveredFrameCount,
      startFrame + placement.frameCount,
    );
    return {...placement, startFrame};
  });
};

/** Returns the b-roll that plays, in order of start. */
export const placeBroll = (mainTrack, edit, brollAssets, shotList) => {
  const stored = edit.broll
    .map(entry => ({
      ...entry,
      asset: brollAssets.find(asset => asset.id === entry.assetId),
      startFrame: resolveAnchor(mainTrack, entry.anchor),
    }))
    .filter(entry => entry.asset && entry.startFrame !== null)
    .map(createPlacement);
  const overriddenIds = new Set([
    ...edit.removedBrollIds,
    ...stored.map(entry => entry.id),
  ]);
  const planned = placePlannedShots(mainTrack, brollAssets, shotList).filter(
    shot => !overriddenIds.has(shot.id),
  );
  return closeGaps(
    [...planned, ...stored].filter(hasFrames).sort(compareStartFrames),
    mainTrack.mainFrameCount,
  );
};

const omitEntry = (entries, brollId) =>
  entries.filter(entry => entry.id !== brollId);

const storePlacement = (composition, requested) => {
  const {edit} = composition;
  const {id, asset, startFrame, frameCount, sourceStartFrame, scale} =
    createPlacement(requested);
  const anchor = createAnchor(
    composition,
    clamp(startFrame, 0, composition.frameCount),
  );
  return {
    ...edit,
    broll: [
      ...omitEntry(edit.broll, id),
      {id, assetId: asset.id, anchor, frameCount, sourceStartFrame, scale},
    ],
  };
};

const getPlacement = (composition, brollId) =>
  composition.broll.find(placement => placement.id === brollId);

export const addBroll = (composition, {id, assetId, startFrame}) => {
  const asset = composition.brollAssets.find(
    candidate => candidate.id === assetId,
  );
  const frameCount = Math.min(
    getAssetFrameCount(asset),
    MAX_DEFAULT_FRAME_COUNT,
  );
  return storePlacement(composition, {id, asset, startFrame, frameCount});
};

/** `changes` may hold startFrame (move), frameCount (trim the end), sourceStartFrame and scale. */
export const updateBroll = (composition, brollId, changes) => {
  const current = getPlacement(composition, brollId);
  const requested = {...current, ...changes};
  return storePlacement(composition, {
    ...requested,
    frameCount: Math.max(requested.frameCount, MIN_BROLL_FRAME_COUNT),
    sourceStartFrame: clamp(
      requested.sourceStartFrame,
      0,
      current.maxSourceStartFrame,
    ),
  });
};

/** Moves the start and leaves every remaining frame where it is. */
export const trimBrollStart = (composition, brollId, startFrame) => {
  const current = getPlacement(composition, brollId);
  const spareFrameCount = isPhoto(current.asset)
    ? Infinity
    : current.sourceStartFrame;
  const offset = clamp(
    startFrame - current.startFrame,
    -Math.min(current.startFrame, spareFrameCount),
    current.frameCount - MIN_BROLL_FRAME_COUNT,
  );
  return storePlacement(composition, {
    ...current,
    startFrame: current.startFrame + offset,
    frameCount: current.frameCount - offset,
    sourceStartFrame: isPhoto(current.asset)
      ? 0
      : current.sourceStartFrame + offset,
  });
};

export const removeBroll = (edit, brollId) => ({
  ...edit,
  broll: omitEntry(edit.broll, brollId),
  removedBrollIds: [...edit.removedBrollIds, brollId],
});
