// A block is {width, height, draw(x, y)}. It is measured first and positioned afterwards.
import {createBox, createTextElements, mergeSimilarRects} from './elements';
import {
  getLineMetrics,
  measureText,
  measureWords,
  normalizeText,
  wrapWords,
} from './text';

const MIN_SIZE_PX = 20;
const SHRINK_RATIO = 0.94;
const MAX_WORD_WIDTH_EM = 20;
const LINE_PADDING_EM = 0.11;
// Padding and corner radius, in ems.
const PLATE_SHAPES = {
  none: {x: 0, y: 0, radius: 0},
  label: {x: 0.4, y: 0.18, radius: 0.28},
  capsule: {x: 0.7, y: 0.28, radius: 0.9},
};

/** Shrinks from `maxSizePx` until the text, with `paddingEm` on each side, fits the limits. */
const fitText = (
  {text, font, maxSizePx, maxWidth, maxLineCount},
  paddingEm,
) => {
  const words = measureWords(normalizeText(text), font, MAX_WORD_WIDTH_EM);
  const gapEm = measureText(' ', font).widthEm;
  const wrapAtSize = sizePx => {
    const maxWidthEm = maxWidth / sizePx - 2 * paddingEm;
    const lines = wrapWords(words, {
      maxWidthEm: Math.min(maxWidthEm, MAX_WORD_WIDTH_EM),
      gapEm,
    }).map(line => measureText(line.map(word => word.text).join(' '), font));
    // Smaller text may take more lines within the same height.
    const isFitting =
      lines.length * sizePx <= maxLineCount * maxSizePx &&
      lines.every(line => line.widthEm <= maxWidthEm);
    return isFitting || sizePx <= MIN_SIZE_PX
      ? {lines, sizePx}
      : wrapAtSize(Math.floor(sizePx * SHRINK_RATIO));
  };
  return wrapAtSize(maxSizePx);
};

/** Returns wrapped text on an optional plate of `plateColor`, or null when the text is blank. */
export const createTextBlock = options => {
  const {
    font,
    color,
    plateColor,
    isCentered = true,
    plateShape = 'none',
  } = options;
  const shapeEm = PLATE_SHAPES[plateShape];
  const {lines, sizePx} = fitText(options, shapeEm.x);
  if (lines.length === 0) {
    return null;
  }
  const {heightEm, baselineEm} = getLineMetrics(font);
  const lineHeight = (heightEm + 2 * LINE_PADDING_EM) * sizePx;
  const getPaddedWidth = line => (line.widthEm + 2 * shapeEm.x) * sizePx;
  const getPaddedHeight = lineCount =>
    lineCount * lineHeight + 2 * shapeEm.y * sizePx;
  const width = Math.max(...lines.map(getPaddedWidth));
  const height = getPaddedHeight(lines.length);

  const draw = (x, y) => {
    const lineRects = lines.map((line, index) => ({
      x: isCentered ? x + (width - getPaddedWidth(line)) / 2 : x,
      y: y + index * lineHeight,
      width: getPaddedWidth(line),
      height: getPaddedHeight(1),
    }));
    const cornerRadius = shapeEm.radius * sizePx;
    const plateRects = {
      none: [],
      label: mergeSimilarRects(lineRects, cornerRadius),
      capsule: [{x, y, width, height}],
    }[plateShape];
    return [
      ...plateRects.map(rect =>
        createBox({rect, color: plateColor, cornerRadius}),
      ),
      ...lines.flatMap((line, index) => {
        const left = lineRects[index].x + shapeEm.x * sizePx;
        const baselineY =
          lineRects[index].y +
          (shapeEm.y + LINE_PADDING_EM + baselineEm) * sizePx;
        return createTextElements(
          line,
          {font, sizePx, left, baselineY},
          {color},
        );
      }),
    ];
  };
  return {width, height, draw};
};
