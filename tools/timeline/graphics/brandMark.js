import {LOGO_POSITIONS} from '../../../constants/brandMark';
import {FRAME_WIDTH, SAFE_AREA} from '../../../constants/video';
import {roundRect} from './elements';
import {createTextBlock} from './textBlock';

const MAX_WIDTH = 640;
const NAME_SIZE_RATIO = 0.28;
const OPAQUE_LOGO_RADIUS_RATIO = 0.2;

/** A wide logo gets the area of a square one, so that a wordmark stays legible. */
const createLogoBlock = (logo, sizePx) => {
  const factor = Math.min(
    sizePx / Math.sqrt(logo.width * logo.height),
    sizePx / logo.height,
    MAX_WIDTH / logo.width,
  );
  const width = Math.max(1, logo.width * factor);
  const height = Math.max(1, logo.height * factor);
  const cornerRadius = logo.hasAlpha
    ? 0
    : Math.round(Math.min(width, height) * OPAQUE_LOGO_RADIUS_RATIO);
  const draw = (x, y) => [
    {
      type: 'image',
      assetId: logo.assetId,
      rect: roundRect({x, y, width, height}),
      cornerRadius,
    },
  ];
  return {width, height, draw};
};

/** Returns the logo, or without one the name in the heading font and the first colour. */
const createBrandBlock = ({logo, name, fonts, palette}, sizePx) =>
  logo
    ? createLogoBlock(logo, sizePx)
    : createTextBlock({
        text: name,
        font: fonts.heading,
        color: palette.primary,
        plateColor: palette.onPrimary,
        plateShape: 'capsule',
        maxSizePx: Math.round(sizePx * NAME_SIZE_RATIO),
        maxWidth: MAX_WIDTH,
        maxLineCount: 1.6,
      });

/** Returns the mark's elements, and `freeArea`: the rows of the safe area that it leaves empty. */
export const layOutBrandMark = (kit, {position, sizePx}) => {
  const {top, bottom} = SAFE_AREA;
  const block = createBrandBlock(kit, sizePx);
  if (!block) {
    return {elements: [], freeArea: {top, bottom}};
  }
  const {edge, alignment} = LOGO_POSITIONS[position];
  const x = {
    left: SAFE_AREA.left,
    center: (FRAME_WIDTH - block.width) / 2,
    right:
      (edge === 'top' ? SAFE_AREA.right : SAFE_AREA.buttonsLeft) - block.width,
  }[alignment];
  return edge === 'top'
    ? {
        elements: block.draw(x, top),
        freeArea: {top: top + block.height, bottom},
      }
    : {
        elements: block.draw(x, bottom - block.height),
        freeArea: {top, bottom: bottom - block.height},
      };
};
