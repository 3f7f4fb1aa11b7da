import {sizes} from '../../../constants/theme';

export const POINTS_PER_FRAME = 1.6;
export const TRACK_HEIGHT = sizes.touchTarget;

const SNAP_FRAME_COUNT = 4;
const MIN_DRAGGED_FRAME_COUNT = 10;

export const convertPointsToFrames = points => {
  'worklet';
  return Math.round(points / POINTS_PER_FRAME);
};

/** Positions a {startFrame, frameCount} range on a track. */
export const getRangeStyle = ({startFrame, frameCount}) => {
  'worklet';
  return {
    left: startFrame * POINTS_PER_FRAME,
    width: frameCount * POINTS_PER_FRAME,
  };
};

export const snapToPlayhead = (frame, playheadFrame) => {
  'worklet';
  const isNear = Math.abs(frame - playheadFrame) <= SNAP_FRAME_COUNT;
  return isNear ? Math.round(playheadFrame) : Math.max(frame, 0);
};

/** Returns `range` after its `part`, 'body', 'start' or 'end', was dragged by `offsetFrames`. */
export const getDraggedRange = ({range, part, offsetFrames, playheadFrame}) => {
  'worklet';
  const endFrame = range.startFrame + range.frameCount;
  if (part === 'end') {
    const draggedEnd = snapToPlayhead(endFrame + offsetFrames, playheadFrame);
    return {
      startFrame: range.startFrame,
      frameCount: Math.max(
        draggedEnd - range.startFrame,
        MIN_DRAGGED_FRAME_COUNT,
      ),
    };
  }
  const draggedStart = snapToPlayhead(
    range.startFrame + offsetFrames,
    playheadFrame,
  );
  if (part === 'body') {
    return {startFrame: draggedStart, frameCount: range.frameCount};
  }
  const startFrame = Math.min(draggedStart, endFrame - MIN_DRAGGED_FRAME_COUNT);
  return {startFrame, frameCount: endFrame - startFrame};
};

/** Lists the offsets from `range`'s start, `intervalFrames` apart, whose interval is in `visibleRange`. */
export const listVisibleOffsets = (range, intervalFrames, visibleRange) => {
  const visibleStart = visibleRange.startFrame - range.startFrame;
  const visibleEnd = Math.min(
    visibleStart + visibleRange.frameCount,
    range.frameCount,
  );
  const firstIndex = Math.max(Math.floor(visibleStart / intervalFrames), 0);
  return Array.from(
    {length: Math.ceil(visibleEnd / intervalFrames) - firstIndex},
    (_, index) => (firstIndex + index) * intervalFrames,
  );
};
