// A block is {width, height, draw(x, y)}. It is measured first and positioned afterwards.
import {createBox, createTextElements} from './elements';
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
const LINE_PADDING_EM = 0.13;
const PLATE_PADDING_EM = {x: 0.42, y: 0.16};
const PLATE_RADIUS_EM = 0.28;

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
    hasPlatePerLine = false,
  } = options;
  const paddingEm = plateColor ? PLATE_PADDING_EM : {x: 0, y: 0};
  const {lines, sizePx} = fitText(options, paddingEm.x);
  if (lines.length === 0) {
    return null;
  }
  const {heightEm, baselineEm} = getLineMetrics(font);
  const lineHeight = (heightEm + 2 * LINE_PADDING_EM) * sizePx;
  const getPaddedWidth = line => (line.widthEm + 2 * paddingEm.x) * sizePx;
  const getPaddedHeight = lineCount =>
    lineCount * lineHeight + 2 * paddingEm.y * sizePx;
  const width = Math.max(...lines.map(getPaddedWidth));
  const height = getPaddedHeight(lines.length);

  const draw = (x, y) => {
    const lineRects = lines.map((line, index) => ({
      x: isCentered ? x + (width - getPaddedWidth(line)) / 2 : x,
      y: y + index * lineHeight,
      width: getPaddedWidth(line),
      height: getPaddedHeight(1),
    }));
    const plateRects = hasPlatePerLine ? lineRects : [{x, y, width, height}];
    const cornerRadius = PLATE_RADIUS_EM * sizePx;
    return [
      ...(plateColor
        ? plateRects.map(rect =>
            createBox({rect, color: plateColor, cornerRadius}),
          )
        : []),
      ...lines.flatMap((line, index) => {
        const left = lineRects[index].x + paddingEm.x * sizePx;
        const baselineY =
          lineRects[index].y +
          (paddingEm.y + LINE_PADDING_EM + baselineEm) * sizePx;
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
