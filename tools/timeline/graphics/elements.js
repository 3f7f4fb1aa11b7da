// Builds the Timeline's graphic elements, which have whole-pixel geometry.
import {containsFrame, getLastBoundary} from '../frames';
import {measureText} from './text';

const EMOJI_SIZE_EM = 1.08;
const EMOJI_ASCENT_EM = 0.88;
const MIN_STEP_RADII = 1.5;

export const roundRect = ({x, y, width, height}) => ({
  x: Math.round(x),
  y: Math.round(y),
  width: Math.max(1, Math.round(x + width) - Math.round(x)),
  height: Math.max(1, Math.round(y + height) - Math.round(y)),
});

export const padRect = ({x, y, width, height}, paddingX, paddingY) => ({
  x: x - paddingX,
  y: y - paddingY,
  width: width + 2 * paddingX,
  height: height + 2 * paddingY,
});

/** Joins neighbours of nearly one width among centred `rects`, because a slight step looks like a flaw. */
export const mergeSimilarRects = (rects, cornerRadius) => {
  const merged = [];
  for (const rect of rects) {
    const previous = merged[merged.length - 1];
    if (
      previous &&
      Math.abs(previous.x - rect.x) < MIN_STEP_RADII * cornerRadius
    ) {
      previous.x = Math.min(previous.x, rect.x);
      previous.width = Math.max(previous.width, rect.width);
      previous.height = rect.y + rect.height - previous.y;
    } else {
      merged.push({...rect});
    }
  }
  return merged;
};

/** `range` is relative to the graphic. Without it, an element lasts as long as its graphic. */
export const createBox = ({
  rect,
  color,
  opacity = 1,
  cornerRadius = 0,
  range,
}) => ({
  type: 'box',
  startFrame: range?.startFrame,
  frameCount: range?.frameCount,
  rect: roundRect(rect),
  color,
  opacity,
  cornerRadius: Math.floor(
    Math.min(cornerRadius, rect.width / 2, rect.height / 2),
  ),
});

// Neither renderer draws a space at the end of a run, so those next to an emoji become an offset.
const getTrimOffsetEm = (text, font) => {
  const spaceCount = Number(text.startsWith(' ')) - Number(text.endsWith(' '));
  return spaceCount === 0
    ? 0
    : (spaceCount * measureText(' ', font).widthEm) / 2;
};

/** Draws measured text from `left`, in `color`, with an optional outline. */
export const createTextElements = (
  {runs},
  {font, sizePx, left, baselineY},
  {color, outlineColor, outlineWidth, range},
) => {
  const elements = [];
  let runLeft = left;
  for (const {text, isEmoji, widthEm} of runs) {
    const centerX = runLeft + (widthEm * sizePx) / 2;
    runLeft += widthEm * sizePx;
    if (isEmoji) {
      const size = EMOJI_SIZE_EM * sizePx;
      const rect = {
        x: centerX - size / 2,
        y: baselineY - EMOJI_ASCENT_EM * sizePx,
        width: size,
        height: size,
      };
      elements.push({type: 'emoji', ...range, text, rect: roundRect(rect)});
    } else if (text.trim()) {
      elements.push({
        type: 'text',
        startFrame: range?.startFrame,
        frameCount: range?.frameCount,
        text: text.trim(),
        fontFace: font.face,
        sizePx,
        centerX: Math.round(centerX + getTrimOffsetEm(text, font) * sizePx),
        baselineY: Math.round(baselineY),
        color,
        outlineColor,
        outlineWidth,
      });
    }
  }
  return elements;
};

/** Returns a copy of `element`, scaled about the point `origin`. */
export const scaleElement = (element, scale, origin) => {
  const scaleX = x => origin.x + (x - origin.x) * scale;
  const scaleY = y => origin.y + (y - origin.y) * scale;
  const scaleLength = length => length && Math.round(length * scale);
  if (element.type === 'text') {
    return {
      ...element,
      sizePx: scaleLength(element.sizePx),
      centerX: Math.round(scaleX(element.centerX)),
      baselineY: Math.round(scaleY(element.baselineY)),
      outlineWidth: scaleLength(element.outlineWidth),
    };
  }
  const {x, y, width, height} = element.rect;
  return {
    ...element,
    rect: roundRect({
      x: scaleX(x),
      y: scaleY(y),
      width: width * scale,
      height: height * scale,
    }),
    cornerRadius: scaleLength(element.cornerRadius),
  };
};

const isTimed = element => element.frameCount !== undefined;

/** Returns the graphics at `frame`, each with only the elements that show then. */
export const getVisibleGraphics = (graphics, frame) =>
  graphics
    .filter(graphic => containsFrame(graphic, frame))
    .map(graphic => ({
      elements: graphic.elements.filter(
        element =>
          !isTimed(element) ||
          containsFrame(element, frame - graphic.startFrame),
      ),
    }));

/** Returns the latest frame, up to `frame`, on which a graphic or an element appeared or disappeared. */
export const getLastChangeFrame = (graphics, frame) =>
  Math.max(
    getLastBoundary(graphics, frame),
    ...graphics
      .filter(graphic => containsFrame(graphic, frame))
      .map(
        ({startFrame, elements}) =>
          startFrame +
          getLastBoundary(elements.filter(isTimed), frame - startFrame),
      ),
  );
