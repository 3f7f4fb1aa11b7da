// A segment is a clip or b-roll entry of the Timeline, with its `startFrame` and its `asset`.
import {containsFrame, findRangeAt} from '../timeline/frames';

const attachAssets = (entries, assets) => {
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  return entries.map(entry => ({
    ...entry,
    asset: assetsById.get(entry.assetId),
  }));
};

/** When b-roll outlasts the clips, a last segment with `isHeld` freezes their final frame. */
const listMainSegments = ({clips, frameCount}) => {
  let endFrame = 0;
  const segments = clips.map(clip => {
    endFrame += clip.frameCount;
    return {...clip, startFrame: endFrame - clip.frameCount};
  });
  const lastClip = clips[clips.length - 1];
  if (lastClip && endFrame < frameCount) {
    segments.push({
      ...lastClip,
      sourceStartFrame: lastClip.sourceStartFrame + lastClip.frameCount - 1,
      startFrame: endFrame,
      frameCount: frameCount - endFrame,
      isHeld: true,
    });
  }
  return segments;
};

export const listSegments = (timeline, assets) => ({
  main: attachAssets(listMainSegments(timeline), assets),
  broll: attachAssets(timeline.broll, assets),
});

export const getSourceFrame = (segment, frame) =>
  segment.sourceStartFrame + (segment.isHeld ? 0 : frame - segment.startFrame);

/** Returns where `timeline` shows the footage that `previousTimeline` shows at `frame`, or else `frame`. */
export const remapFrame = (frame, previousTimeline, timeline) => {
  const previous = findRangeAt(listMainSegments(previousTimeline), frame);
  if (!previous || previous.isHeld) {
    return frame;
  }
  const sourceFrame = getSourceFrame(previous, frame);
  const getFrame = segment =>
    segment.startFrame + sourceFrame - segment.sourceStartFrame;
  const match = listMainSegments(timeline).find(
    segment =>
      segment.assetId === previous.assetId &&
      !segment.isHeld &&
      containsFrame(segment, getFrame(segment)),
  );
  return match ? getFrame(match) : frame;
};
