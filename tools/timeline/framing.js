// A scale of 1 fits the whole picture inside the frame.
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {isPhoto} from './frames';

const MAX_RECT_LENGTH = 32768;
const MIN_VISIBLE_SCALE = 1.01;

const getFitFactor = ({width, height}) =>
  Math.min(FRAME_WIDTH / width, FRAME_HEIGHT / height);

// The renderer's chroma planes have half the resolution, so footage is placed on even pixels.
const roundToEven = length => 2 * Math.round(length / 2);

/** Returns the scale at which `asset` covers the frame. */
export const getFillScale = ({width, height}) =>
  Math.min(
    Math.max(FRAME_WIDTH / width, FRAME_HEIGHT / height),
    MAX_RECT_LENGTH / Math.max(width, height),
  ) / getFitFactor({width, height});

/** Whether fit and fill look different for `asset`. */
export const isReframeable = asset => getFillScale(asset) >= MIN_VISIBLE_SCALE;

export const getFootageRect = (asset, scale, position = 0.5) => {
  const factor = getFitFactor(asset) * scale;
  const width = Math.max(2, roundToEven(asset.width * factor));
  const height = Math.max(2, roundToEven(asset.height * factor));
  return {
    x: roundToEven((FRAME_WIDTH - width) * position),
    y: roundToEven((FRAME_HEIGHT - height) / 2),
    width,
    height,
  };
};

/** Main footage fills the frame by default, except a horizontal photo, which would lose most of itself. */
export const getFraming = (edit, asset) => ({
  mode: isPhoto(asset) && asset.width >= asset.height ? 'fit' : 'fill',
  position: 0.5,
  ...edit.framing[asset.id],
});

export const getClipRect = ({asset, framing}) =>
  framing.mode === 'fill'
    ? getFootageRect(asset, getFillScale(asset), framing.position)
    : getFootageRect(asset, 1);
