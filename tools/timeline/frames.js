// A range is {startFrame, frameCount}, and excludes its end.
import {FRAME_RATE, PHOTO_FRAME_COUNT} from '../../constants/video';

export const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

export const convertMsToFrames = (durationMs, round = Math.round) =>
  round((durationMs * FRAME_RATE) / 1000);

export const convertFramesToMs = frameCount => (frameCount * 1000) / FRAME_RATE;

export const getEndFrame = range => range.startFrame + range.frameCount;

export const createRange = (startFrame, endFrame) => ({
  startFrame,
  frameCount: endFrame - startFrame,
});

export const hasFrames = range => range.frameCount > 0;

export const containsFrame = (range, frame) =>
  range.startFrame <= frame && frame < getEndFrame(range);

export const hasOverlap = (first, second) =>
  first.startFrame < getEndFrame(second) &&
  second.startFrame < getEndFrame(first);

export const compareStartFrames = (first, second) =>
  first.startFrame - second.startFrame;

/** Returns the last, and so the topmost, of `ranges` that contains `frame`. */
export const findRangeAt = (ranges, frame) =>
  ranges.findLast(range => containsFrame(range, frame));

/** Returns the latest frame, up to `frame`, on which one of `ranges` starts or ends. */
export const getLastBoundary = (ranges, frame) =>
  ranges.reduce((latest, range) => {
    const boundary =
      getEndFrame(range) <= frame ? getEndFrame(range) : range.startFrame;
    return boundary <= frame ? Math.max(latest, boundary) : latest;
  }, 0);

export const isPhoto = asset => asset.kind === 'photo';

export const getAssetFrameCount = asset =>
  isPhoto(asset)
    ? PHOTO_FRAME_COUNT
    : Math.max(1, convertMsToFrames(asset.durationMs, Math.floor));
