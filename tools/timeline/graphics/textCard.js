import {
  FRAME_RATE,
  FRAME_WIDTH,
  FULL_FRAME,
  SAFE_AREA,
  SAFE_CENTERED_WIDTH,
} from '../../../constants/video';
import {createBox} from './elements';
import {createTextBlock} from './textBlock';

const MARGIN = 24;
// Just above captions at their default height, which keeps a card off the speaker's eyes.
const CHEST_POSITION = 0.7;
const PANEL = {
  paddingX: 56,
  paddingY: 84,
  cornerRadius: 56,
  scrimOpacity: 0.45,
};

// `verticalPosition` runs from 0, the top of the free area, to 1, its bottom. Slots name
// a font and palette colours of the brand kit.
const CARD_DESIGNS = {
  hook: {
    durationSeconds: 3,
    verticalPosition: CHEST_POSITION,
    gap: 0,
    slots: [
      {
        font: 'heading',
        maxSizePx: 72,
        maxLineCount: 2.6,
        color: 'dark',
        plate: 'light',
        hasPlatePerLine: true,
      },
    ],
  },
  title: {
    durationSeconds: 4,
    verticalPosition: CHEST_POSITION,
    gap: 10,
    slots: [
      {
        font: 'heading',
        maxSizePx: 84,
        maxLineCount: 1.8,
        color: 'onAccent',
        plate: 'accent',
      },
      {
        font: 'body',
        maxSizePx: 46,
        maxLineCount: 2,
        color: 'dark',
        plate: 'light',
      },
    ],
  },
  lowerThird: {
    durationSeconds: 5,
    verticalPosition: 1,
    gap: 8,
    isLeftAligned: true,
    slots: [
      {
        font: 'heading',
        maxSizePx: 58,
        maxLineCount: 2,
        color: 'dark',
        plate: 'light',
      },
      {
        font: 'body',
        maxSizePx: 40,
        maxLineCount: 2,
        color: 'onAccent',
        plate: 'accent',
      },
    ],
  },
  endCard: {
    durationSeconds: 3,
    isAtEnd: true,
    hasPanel: true,
    verticalPosition: 0.35,
    gap: 44,
    slots: [
      {
        font: 'heading',
        maxSizePx: 92,
        maxLineCount: 2.6,
        color: 'onBackground',
      },
      {
        font: 'heading',
        maxSizePx: 50,
        maxLineCount: 1.8,
        color: 'background',
        plate: 'onBackground',
      },
    ],
  },
};

/** A panel in the brand colour, over dimmed footage. */
const createPanel = (y, height, palette) => [
  createBox({
    rect: FULL_FRAME,
    color: palette.dark,
    opacity: PANEL.scrimOpacity,
  }),
  createBox({
    rect: {
      x: (FRAME_WIDTH - SAFE_CENTERED_WIDTH) / 2,
      y,
      width: SAFE_CENTERED_WIDTH,
      height,
    },
    color: palette.background,
    cornerRadius: PANEL.cornerRadius,
  }),
];

/** Returns the card's range, rows and elements, or null when its layout has no text to show. */
export const layOutTextCard = ({edit, kit, freeArea, videoFrameCount}) => {
  const design = CARD_DESIGNS[edit.layout];
  const blocks = (design?.slots ?? [])
    .map((slot, index) =>
      createTextBlock({
        ...slot,
        text: edit.textSlots[index],
        font: kit.fonts[slot.font],
        color: kit.palette[slot.color],
        plateColor: kit.palette[slot.plate],
        maxWidth:
          SAFE_CENTERED_WIDTH - (design.hasPanel ? 2 * PANEL.paddingX : 0),
        isCentered: !design.isLeftAligned,
      }),
    )
    .filter(Boolean);
  if (blocks.length === 0) {
    return null;
  }

  const inset = MARGIN + (design.hasPanel ? PANEL.paddingY : 0);
  const height = blocks.reduce(
    (sum, block) => sum + block.height + design.gap,
    2 * inset - design.gap,
  );
  const position = edit.textPositions[edit.layout] ?? design.verticalPosition;
  const top =
    freeArea.top + (freeArea.bottom - freeArea.top - height) * position;
  const elements = design.hasPanel
    ? createPanel(top + MARGIN, height - 2 * MARGIN, kit.palette)
    : [];
  let y = top + inset;
  for (const block of blocks) {
    const x = design.isLeftAligned
      ? SAFE_AREA.left
      : (FRAME_WIDTH - block.width) / 2;
    elements.push(...block.draw(x, y));
    y += block.height + design.gap;
  }
  const frameCount = Math.min(
    design.durationSeconds * FRAME_RATE,
    videoFrameCount,
  );
  return {
    startFrame: design.isAtEnd ? videoFrameCount - frameCount : 0,
    frameCount,
    position,
    top,
    bottom: top + height,
    elements,
  };
};
