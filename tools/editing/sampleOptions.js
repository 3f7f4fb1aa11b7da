// An option is {id, name, graphics, viewport}: what a setting draws, and where in the frame.
import {LOGO_POSITIONS, LOGO_SIZE_PX} from '../../constants/brandMark';
import {CAPTION_CENTER_Y, CAPTION_STYLES} from '../../constants/captionStyles';
import {TEXT_LAYOUTS} from '../../constants/textLayouts';
import {FULL_FRAME, SAFE_AREA} from '../../constants/video';
import {createDefaultEdit, updateCaptions, updateLogo} from '../timeline/edit';
import {buildCardSample, buildSampleGraphics} from '../timeline/sample';

const CAPTION_VIEWPORT = {
  x: 175,
  y: CAPTION_CENTER_Y.default - 160,
  width: 730,
  height: 320,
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

/** Returns the square around a rectangle and its margin. */
const getEnclosingSquare = ({x, y, width, height}) => {
  const side = Math.max(width, height) + 2 * CARD_MARGIN;
  return {
    x: x + (width - side) / 2,
    y: y + (height - side) / 2,
    width: side,
    height: side,
  };
};

const createCardSample = (brand, layout, slots) => {
  const textSlots = slots.map(slot => slot.label);
  const {graphics, rect} = buildCardSample({
    brand,
    edit: {...UNCAPTIONED_EDIT, layout, textSlots},
  });
  return {graphics, viewport: getEnclosingSquare(rect)};
};

export const listTextLayoutOptions = brand =>
  Object.entries(TEXT_LAYOUTS).map(([id, {name, slots}]) => ({
    id,
    name,
    ...(slots.length > 0
      ? createCardSample(brand, id, slots)
      : {graphics: [], viewport: getEnclosingSquare(FULL_FRAME)}),
  }));
