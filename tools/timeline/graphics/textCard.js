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
const BACKDROP_OPACITY = 0.94;

// `verticalPosition` runs from 0, the top of the free area, to 1, its bottom. Slots name
// a font and palette colours of the brand kit.
const CARD_DESIGNS = {
  hook: {
    durationSeconds: 3,
    verticalPosition: 0,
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
    verticalPosition: 0,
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
    hasBackdrop: true,
    verticalPosition: 0.4,
    gap: 44,
    slots: [
      {
        font: 'heading',
        maxSizePx: 104,
        maxLineCount: 2.6,
        color: 'onBackground',
      },
      {
        font: 'heading',
        maxSizePx: 54,
        maxLineCount: 1.8,
        color: 'background',
        plate: 'onBackground',
      },
    ],
  },
};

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
        maxWidth: SAFE_CENTERED_WIDTH,
        isCentered: !design.isLeftAligned,
      }),
    )
    .filter(Boolean);
  if (blocks.length === 0) {
    return null;
  }

  const height = blocks.reduce(
    (sum, block) => sum + block.height + design.gap,
    2 * MARGIN - design.gap,
  );
  const top =
    freeArea.top +
    (freeArea.bottom - freeArea.top - height) * design.verticalPosition;
  const elements = design.hasBackdrop
    ? [
        createBox({
          rect: FULL_FRAME,
          color: kit.palette.background,
          opacity: BACKDROP_OPACITY,
        }),
      ]
    : [];
  let y = top + MARGIN;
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
    top,
    bottom: top + height,
    elements,
  };
};
