import fontMetrics from '../../constants/generated/fontMetrics.json';
import {getScriptLines} from '../shoots/script';
import {measureText, measureWords, wrapWords} from '../timeline/graphics/text';

/** Returns the text of each displayed line. Each line of `script` starts a new one. */
export const wrapScript = ({script, fontFace, maxWidthEm}) => {
  const font = fontMetrics[fontFace];
  const gapEm = measureText(' ', font).widthEm;
  return getScriptLines(script)
    .flatMap(text =>
      wrapWords(measureWords(text, font, maxWidthEm), {maxWidthEm, gapEm}),
    )
    .map(words => words.map(word => word.text).join(' '));
};

export const getLinesPerSecond = ({paceWpm, wordCount, lineCount}) => {
  if (wordCount === 0) {
    return 0;
  }
  const wordsPerLine = wordCount / lineCount;
  return paceWpm / 60 / wordsPerLine;
};

/** Moves `progress`, the scrolled fraction of the script, by `lineDelta` lines. */
export const advanceProgress = (progress, lineDelta, lineCount) => {
  'worklet';
  return Math.min(Math.max(progress + lineDelta / lineCount, 0), 1);
};
