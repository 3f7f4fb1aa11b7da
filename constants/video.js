export const FRAME_RATE = 30;
export const FRAME_WIDTH = 1080;
export const FRAME_HEIGHT = 1920;
export const FULL_FRAME = {
  x: 0,
  y: 0,
  width: FRAME_WIDTH,
  height: FRAME_HEIGHT,
};
export const MAX_FRAME_COUNT = 10 * 60 * FRAME_RATE;
export const PHOTO_FRAME_COUNT = 3 * FRAME_RATE;

/** The part of the frame that the feeds leave uncovered. Their buttons narrow it below `buttonsTop`. */
export const SAFE_AREA = {
  left: 60,
  right: 1020,
  top: 240,
  bottom: 1440,
  buttonsTop: 840,
  buttonsLeft: 940,
};

/** The widest centred graphic that is inside the safe area at any height. */
export const SAFE_CENTERED_WIDTH = 2 * SAFE_AREA.buttonsLeft - FRAME_WIDTH;
