// An anchor names a frame so that it survives cuts: {assetId, sourceFrame} in the main
// footage, or {framesAfterEnd} past its end. `mainTrack` may be a whole composition.
import {clamp, findRangeAt} from './frames';

export const createAnchor = (mainTrack, frame) => {
  const clip = findRangeAt(mainTrack.clips, frame);
  return clip
    ? {
        assetId: clip.asset.id,
        sourceFrame: clip.sourceStartFrame + frame - clip.startFrame,
      }
    : {framesAfterEnd: frame - mainTrack.mainFrameCount};
};

/** Maps a frame of the span's asset to the output. A frame outside the span goes to its nearest edge. */
export const mapSourceFrame = (span, sourceFrame) =>
  span.startFrame +
  clamp(sourceFrame - span.sourceStartFrame, 0, span.frameCount);

/** Returns the last of `spans` that starts at or before `sourceFrame`, or else the first. */
const searchSpans = (spans, sourceFrame) => {
  let low = 0;
  let high = spans.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (spans[middle].sourceStartFrame <= sourceFrame) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return spans[low];
};

/**
 * Returns the output frame of `anchor`, or null when its footage has left the shoot. An anchor
 * in a cut range moves to the next kept frame. `offset=1` gives the end of the anchored frame.
 */
export const resolveAnchor = (mainTrack, anchor, offset = 0) => {
  if (!anchor.assetId) {
    return mainTrack.mainFrameCount + anchor.framesAfterEnd + offset;
  }
  const spans = mainTrack.spansByAssetId.get(anchor.assetId);
  return spans
    ? mapSourceFrame(
        searchSpans(spans, anchor.sourceFrame),
        anchor.sourceFrame + offset,
      )
    : null;
};

export const findSpokenWordId = (mainTrack, frame) =>
  findRangeAt(mainTrack.spans, frame)?.word?.id ?? null;

/** For a deleted word, returns the frame that follows the cut. */
export const getWordFrame = (mainTrack, wordId) =>
  mainTrack.spans.find(span => span.word?.id === wordId).startFrame;
