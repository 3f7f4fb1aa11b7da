// An option is {id, name, graphics, viewport}: what a setting draws, and where in the frame.
import {LOGO_POSITIONS, LOGO_SIZE_PX} from '../../constants/brandMark';
import {CAPTION_CENTER_Y, CAPTION_STYLES} from '../../constants/captionStyles';
import {TEXT_LAYOUTS} from '../../constants/textLayouts';
import {FRAME_WIDTH, FULL_FRAME, SAFE_AREA} from '../../constants/video';
import {createDefaultEdit, updateCaptions, updateLogo} from '../timeline/edit';
import {clamp} from '../timeline/frames';
import {buildSampleGraphics} from '../timeline/sample';

const CAPTION_VIEWPORT = {
  x: 220,
  y: CAPTION_CENTER_Y.default - 140,
  width: 640,
  height: 280,
};
const LOGO_VIEWPORT_HEIGHT = 470;
const LOGO_VIEWPORT_TOPS = {
  top: SAFE_AREA.top - SAFE_AREA.left,
  bottom: SAFE_AREA.bottom + SAFE_AREA.left - LOGO_VIEWPORT_HEIGHT,
};
const CARD_MARGIN = 60;
const UNCAPTIONED_EDIT = updateCaptions(createDefaultEdit(), {isOn: false});

export const listCaptionStyleOptions = brand =>
  Object.entries(CAPTION_STYLES).map(([id, {name}]) => ({
    id,
    name,
    graphics: buildSampleGraphics({
      brand,
      edit: updateCaptions(createDefaultEdit(), {style: id}),
      text: 'My big idea',
    }),
    viewport: CAPTION_VIEWPORT,
  }));

export const listLogoPositionOptions = brand =>
  Object.entries(LOGO_POSITIONS).map(([id, {name, edge}]) => ({
    id,
    name,
    graphics: buildSampleGraphics({
      brand,
      edit: updateLogo(UNCAPTIONED_EDIT, {
        position: id,
        sizePx: LOGO_SIZE_PX.max,
      }),
    }),
    viewport: {
      ...FULL_FRAME,
      y: LOGO_VIEWPORT_TOPS[edge],
      height: LOGO_VIEWPORT_HEIGHT,
    },
  }));

/** Returns the square that holds `rects` and a margin, within the frame's width. */
const getEnclosingSquare = rects => {
  const left = Math.min(...rects.map(rect => rect.x));
  const right = Math.max(...rects.map(rect => rect.x + rect.width));
  const top = Math.min(...rects.map(rect => rect.y));
  const bottom = Math.max(...rects.map(rect => rect.y + rect.height));
  const side = Math.min(
    Math.max(right - left, bottom - top) + 2 * CARD_MARGIN,
    FRAME_WIDTH,
  );
  return {
    x: clamp((left + right - side) / 2, 0, FRAME_WIDTH - side),
    y: (top + bottom - side) / 2,
    width: side,
    height: side,
  };
};

const createCardSample = (brand, layout, slots) => {
  const textSlots = slots.map(slot => slot.label);
  const [card] = buildSampleGraphics({
    brand,
    edit: {...UNCAPTIONED_EDIT, layout, textSlots},
  });
  // The end card also has a scrim over the whole frame.
  const plateRects = card.elements
    .map(element => element.rect)
    .filter(rect => rect && rect.width < FRAME_WIDTH);
  return {graphics: [card], viewport: getEnclosingSquare(plateRects)};
};

export const listTextLayoutOptions = brand =>
  Object.entries(TEXT_LAYOUTS).map(([id, {name, slots}]) => ({
    id,
    name,
    ...(slots.length > 0
      ? createCardSample(brand, id, slots)
      : {graphics: [], viewport: getEnclosingSquare([FULL_FRAME])}),
  }));
