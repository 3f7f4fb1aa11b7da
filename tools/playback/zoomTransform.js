import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {findRangeAt} from '../timeline/frames';

/** Returns the scale about the frame's centre, and the offset in frame pixels, that `zooms` give at `frame`. */
export const getZoomTransform = (zooms, frame) => {
  const zoom = findRangeAt(zooms, frame);
  if (!zoom) {
    return {scale: 1, x: 0, y: 0};
  }
  const index = frame - zoom.startFrame;
  const edgeDistance = Math.min(index, zoom.frameCount - index);
  const progress =
    edgeDistance < zoom.easeFrameCount ? edgeDistance / zoom.easeFrameCount : 1;
  const growth = (zoom.scale - 1) * progress * progress * (3 - 2 * progress);
  return {
    scale: 1 + growth,
    x: growth * (FRAME_WIDTH / 2 - zoom.originX),
    y: growth * (FRAME_HEIGHT / 2 - zoom.originY),
  };
};
