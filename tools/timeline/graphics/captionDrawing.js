import {
  CAPTION_STYLES,
  FONT_SIZE_RATIOS,
  SCRIPT_FONT_FACES,
} from '../../../constants/captionStyles';
import {FRAME_WIDTH, SAFE_CENTERED_WIDTH} from '../../../constants/video';
import {clamp, createRange} from '../frames';
import {drawWord} from './captionWord';
import {createBox, padRect, mergeSimilarRects} from './elements';
import {getLineMetrics, getLineWidthEm, wrapWords} from './text';

const PX_PER_PT = 3;
const MAX_LINE_WIDTH_EM = 13;
// Room around the text for its plate, pill, outline or pop.
const PADDING_EM = {x: 0.38, y: 0.14};
// Covers the plate's padding, and the thickest outline with its shadow or pop.
const VERTICAL_CLEARANCE_EM = 0.29;
const PLATE_RADIUS_EM = 0.34;

/** Resolves the Edit's caption settings to what pages are measured and drawn with. */
export const createFormat = ({style: styleId, sizePt}, {fonts, palette}) => {
  const style = CAPTION_STYLES[styleId];
  const font = fonts[style.font];
  const maxSizePx = Math.round(
    sizePt * PX_PER_PT * style.sizeRatio * (FONT_SIZE_RATIOS[font.face] ?? 1),
  );
  const {heightEm, baselineEm} = getLineMetrics(font);
  return {
    style,
    font,
    palette,
    maxSizePx,
    isUppercase: style.isUppercase && !SCRIPT_FONT_FACES.includes(font.face),
    lineHeightEm: heightEm + 2 * style.linePaddingEm,
    baselineEm: baselineEm + style.linePaddingEm,
    wrapping: {
      maxWidthEm: Math.min(
        SAFE_CENTERED_WIDTH / maxSizePx - 2 * PADDING_EM.x,
        MAX_LINE_WIDTH_EM,
      ),
      gapEm: style.wordGapEm,
      maxWordsPerLine: style.maxWordsPerLine,
    },
  };
};

const createCenteredRect = (y, width, height) => ({
  x: (FRAME_WIDTH - width) / 2,
  y,
  width,
  height,
});

const createPlates = (lineRects, sizePx, {style: {plate}, palette}) => {
  const pageRect = createCenteredRect(
    lineRects[0].y,
    Math.max(...lineRects.map(rect => rect.width)),
    lineRects.length * lineRects[0].height,
  );
  const cornerRadius = PLATE_RADIUS_EM * sizePx;
  const rects = plate.isPerLine
    ? mergeSimilarRects(lineRects, cornerRadius)
    : [pageRect];
  return rects.map(rect =>
    createBox({
      rect: padRect(rect, PADDING_EM.x * sizePx, PADDING_EM.y * sizePx),
      color: palette[plate.color],
      opacity: plate.opacity,
      cornerRadius,
    }),
  );
};

/** A word that is shorter than a frame takes one from the next, so the highlight skips no word. */
const getActiveStart = (tokens, index, range) => {
  if (index === 0) {
    return 0;
  }
  const spokenStart = tokens[index].spokenFrame - range.startFrame;
  const earliestStart = getActiveStart(tokens, index - 1, range) + 1;
  return Math.min(Math.max(spokenStart, earliestStart), range.frameCount);
};

/** A word stays active until the next one is spoken, so the highlight never blinks off. */
const getPhases = (tokens, index, range) => {
  const {frameCount} = range;
  const activeStart = getActiveStart(tokens, index, range);
  const activeEnd =
    index === tokens.length - 1
      ? frameCount
      : getActiveStart(tokens, index + 1, range);
  return {
    upcoming: createRange(0, activeStart),
    active: createRange(activeStart, activeEnd),
    spoken: createRange(activeEnd, frameCount),
  };
};

/** Centres the lines on `centerY`, then moves and shrinks them as needed to stay inside `area`. */
const layOutLines = (lines, centerY, area, format) => {
  const widthsEm = lines.map(line =>
    getLineWidthEm(line, format.wrapping.gapEm),
  );
  const heightEm =
    lines.length * format.lineHeightEm + 2 * VERTICAL_CLEARANCE_EM;
  const sizePx = Math.floor(
    Math.min(
      format.maxSizePx,
      SAFE_CENTERED_WIDTH / (Math.max(...widthsEm) + 2 * PADDING_EM.x),
      (area.bottom - area.top) / heightEm,
    ),
  );
  const height = heightEm * sizePx;
  const top =
    clamp(centerY - height / 2, area.top, area.bottom - height) +
    VERTICAL_CLEARANCE_EM * sizePx;
  const lineHeight = format.lineHeightEm * sizePx;
  return {
    sizePx,
    lineRects: widthsEm.map((widthEm, index) =>
      createCenteredRect(
        top + index * lineHeight,
        widthEm * sizePx,
        lineHeight,
      ),
    ),
  };
};

/** Returns the elements of one caption page. */
export const drawPage = ({tokens, range, centerY, area}, format) => {
  const lines = wrapWords(tokens, format.wrapping);
  const {sizePx, lineRects} = layOutLines(lines, centerY, area, format);
  const elements = format.style.plate
    ? createPlates(lineRects, sizePx, format)
    : [];
  lines.forEach((line, lineIndex) => {
    const {y, height} = lineRects[lineIndex];
    let {x} = lineRects[lineIndex];
    for (const token of line) {
      const rect = {x, y, width: token.widthEm * sizePx, height};
      const phases = getPhases(tokens, tokens.indexOf(token), range);
      elements.push(...drawWord({token, rect, sizePx, phases}, format));
      x += rect.width + format.wrapping.gapEm * sizePx;
    }
  });
  return elements;
};
