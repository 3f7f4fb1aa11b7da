import {CARD_DESIGNS} from '../../../constants/cardDesigns';
import {
  FRAME_RATE,
  FRAME_WIDTH,
  FULL_FRAME,
  SAFE_AREA,
  SAFE_CENTERED_WIDTH,
} from '../../../constants/video';
import {createRange, getEndFrame} from '../frames';
import {createBox, scaleElement} from './elements';
import {createTextBlock} from './textBlock';

const MARGIN = 20;
const SCRIM_OPACITY = 0.72;
const NO_PADDING = {left: 0, right: 0, y: 0};
const NAMEPLATE = {
  padding: {left: 56, right: 32, y: 22},
  cornerRadius: 28,
  barWidth: 14,
};
// How much of a card shows on each frame as it leaves. An end card arrives in reverse.
const EXIT_PROGRESS = [0.97, 0.9, 0.78, 0.58, 0.3];

const createNameplate = (rect, palette) => {
  const {padding, cornerRadius, barWidth} = NAMEPLATE;
  const barRect = {
    x: rect.x + padding.y,
    y: rect.y + padding.y,
    width: barWidth,
    height: rect.height - 2 * padding.y,
  };
  return [
    createBox({rect, color: palette.light, cornerRadius}),
    createBox({rect: barRect, color: palette.darkAccent, cornerRadius}),
  ];
};

const createScrim = (progress, palette) =>
  createBox({
    rect: FULL_FRAME,
    color: palette.dark,
    opacity: SCRIM_OPACITY * progress,
  });

/** Returns the card's rect and elements, or null when every slot is blank. */
const drawCard = (design, texts, position, {fonts, palette}, freeArea) => {
  const hasNameplate = design.backdrop === 'nameplate';
  const padding = hasNameplate ? NAMEPLATE.padding : NO_PADDING;
  const blocks = design.slots
    .map((slot, index) =>
      createTextBlock({
        ...slot,
        text: texts[index],
        font: fonts[slot.font],
        color: palette[slot.color],
        plateColor: palette[slot.plateColor],
        maxWidth: SAFE_CENTERED_WIDTH - padding.left - padding.right,
        isCentered: !design.isLeftAligned,
      }),
    )
    .filter(Boolean);
  if (blocks.length === 0) {
    return null;
  }

  const width =
    Math.max(...blocks.map(block => block.width)) +
    padding.left +
    padding.right;
  const height = blocks.reduce(
    (sum, block) => sum + block.height + design.gap,
    2 * padding.y - design.gap,
  );
  const spareHeight = freeArea.bottom - freeArea.top - height - 2 * MARGIN;
  const rect = {
    x: design.isLeftAligned ? SAFE_AREA.left : (FRAME_WIDTH - width) / 2,
    y: freeArea.top + MARGIN + spareHeight * position,
    width,
    height,
  };
  const elements = hasNameplate ? createNameplate(rect, palette) : [];
  let y = rect.y + padding.y;
  for (const block of blocks) {
    const x = design.isLeftAligned
      ? rect.x + padding.left
      : (FRAME_WIDTH - block.width) / 2;
    elements.push(...block.draw(x, y));
    y += block.height + design.gap;
  }
  return {rect, elements};
};

/** Returns `range` and, as far as the video has room, one step for each frame of its transition. */
const listSteps = (range, isAtEnd, videoFrameCount) => {
  const transitionSteps = EXIT_PROGRESS.slice(
    0,
    videoFrameCount - range.frameCount,
  ).map((progress, index) => ({
    startFrame: isAtEnd
      ? range.startFrame - 1 - index
      : getEndFrame(range) + index,
    frameCount: 1,
    progress,
  }));
  const steps = [{...range, progress: 1}, ...transitionSteps];
  return isAtEnd ? steps.reverse() : steps;
};

/**
 * Returns null when the layout has no text to show. Otherwise `range` is when the card shows in
 * full, and `reserved` is the frames and rows that captions must leave to its `graphics`.
 */
export const layOutTextCard = ({edit, kit, freeArea, videoFrameCount}) => {
  const design = CARD_DESIGNS[edit.layout];
  const position = edit.textPositions[edit.layout] ?? design?.verticalPosition;
  const card =
    design && drawCard(design, edit.textSlots, position, kit, freeArea);
  if (!card) {
    return null;
  }

  const {x, y, width, height} = card.rect;
  const origin = {x: x + width / 2, y: y + height / 2};
  const frameCount = Math.min(
    design.durationSeconds * FRAME_RATE,
    videoFrameCount,
  );
  const range = {
    startFrame: design.isAtEnd ? videoFrameCount - frameCount : 0,
    frameCount,
  };
  const steps = listSteps(range, design.isAtEnd, videoFrameCount);
  return {
    range,
    position,
    rect: card.rect,
    reserved: {
      ...createRange(steps[0].startFrame, getEndFrame(steps[steps.length - 1])),
      top: y - MARGIN,
      bottom: y + height + MARGIN,
    },
    graphics: steps.map(({progress, ...stepRange}) => ({
      ...stepRange,
      elements: [
        ...(design.backdrop === 'scrim'
          ? [createScrim(progress, kit.palette)]
          : []),
        ...card.elements.map(element =>
          scaleElement(element, progress, origin),
        ),
      ],
    })),
  };
};
