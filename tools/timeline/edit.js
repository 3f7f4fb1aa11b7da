// The Edit holds only the owner's decisions. Every operation returns a new Edit.
import {LOGO_SIZE_PX} from '../../constants/brandMark';
import {CAPTION_CENTER_Y, CAPTION_SIZE_PT} from '../../constants/captionStyles';
import {MAX_SLOT_LENGTH} from '../../constants/textLayouts';
import {truncateText} from './graphics/text';
import {createAnchor} from './timeMapping';

const FORMAT_VERSION = 1;

/** False for an Edit that a newer release of the app saved. */
export const isEditSupported = edit => edit?.formatVersion === FORMAT_VERSION;

/** Takes the caption style and logo placement from `previousEdit`, so that an account's videos match. */
export const createDefaultEdit = previousEdit => {
  const inherited = isEditSupported(previousEdit) ? previousEdit : {};
  return {
    formatVersion: FORMAT_VERSION,
    // Word id to {isDeleted?, autoKeptWordId?, text?, isPauseDeleted?}.
    words: {},
    // The first word id of each sentence in play order. Empty until a sentence is moved.
    sentenceOrder: [],
    captions: {
      style: 'pill',
      sizePt: CAPTION_SIZE_PT.default,
      centerY: CAPTION_CENTER_Y.default,
      ...inherited.captions,
      isOn: true,
    },
    // Asset id to {mode?, position?}.
    framing: {},
    zooms: [],
    broll: [],
    removedBrollIds: [],
    layout: 'none',
    textSlots: ['', ''],
    // Layout id to its card's vertical position.
    textPositions: {},
    logo: {
      position: 'topLeft',
      sizePx: LOGO_SIZE_PX.default,
      ...inherited.logo,
    },
    coverAnchor: null,
  };
};

export const updateCaptions = (edit, changes) => ({
  ...edit,
  captions: {...edit.captions, ...changes},
});

export const updateLogo = (edit, changes) => ({
  ...edit,
  logo: {...edit.logo, ...changes},
});

export const setTextLayout = (edit, layout) => ({...edit, layout});

export const setTextSlot = (edit, slotIndex, text) => ({
  ...edit,
  textSlots: edit.textSlots.map((slotText, index) =>
    index === slotIndex ? truncateText(text, MAX_SLOT_LENGTH) : slotText,
  ),
});

/** Moves the current layout's card. `position` runs from 0 (top) to 1 (bottom). */
export const setTextPosition = (edit, position) => ({
  ...edit,
  textPositions: {...edit.textPositions, [edit.layout]: position},
});

/** `changes.mode` is 'fit' or 'fill'. `changes.position` runs from 0 (left edge) to 1 (right edge). */
export const updateFraming = (edit, assetId, changes) => ({
  ...edit,
  framing: {...edit.framing, [assetId]: {...edit.framing[assetId], ...changes}},
});

export const setCoverFrame = (composition, frame) => ({
  ...composition.edit,
  coverAnchor: createAnchor(composition, frame),
});
