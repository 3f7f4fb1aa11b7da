/** Sizes are points on a frame 360 pt wide. */
export const CAPTION_SIZE_PT = {min: 16, max: 36, default: 24};
export const CAPTION_CENTER_Y = {min: 480, max: 1380, default: 1290};

const OUTLINED = {
  font: 'heading',
  sizeRatio: 1,
  isUppercase: false,
  maxLineCount: 2,
  maxWordsPerLine: 4,
  wordGapEm: 0.28,
  linePaddingEm: 0.14,
  outlineEm: 0.09,
  shadowEm: 0,
  // Drawn behind the spoken word: 'pill', 'underline' or null.
  marker: null,
  // Drawn behind the text: {color, opacity, isPerLine} or null.
  plate: null,
  // Palette keys for a word before, while and after it is spoken.
  colors: {upcoming: 'resting', active: 'bright', spoken: 'resting'},
};

export const CAPTION_STYLES = {
  pill: {
    ...OUTLINED,
    name: 'Highlight',
    wordGapEm: 0.34,
    outlineEm: 0.08,
    marker: 'pill',
    colors: {upcoming: 'light', active: 'onAccent', spoken: 'light'},
  },
  karaoke: {
    ...OUTLINED,
    name: 'Karaoke',
    colors: {upcoming: 'resting', active: 'bright', spoken: 'bright'},
  },
  outline: {
    ...OUTLINED,
    name: 'Bold outline',
    sizeRatio: 1.08,
    isUppercase: true,
    maxWordsPerLine: 3,
    wordGapEm: 0.32,
    linePaddingEm: 0.09,
    outlineEm: 0.13,
    shadowEm: 0.08,
  },
  boxed: {
    ...OUTLINED,
    name: 'Boxed',
    font: 'body',
    sizeRatio: 0.84,
    maxWordsPerLine: 5,
    wordGapEm: 0.26,
    outlineEm: 0,
    plate: {color: 'dark', opacity: 0.86, isPerLine: false},
  },
  oneWord: {
    ...OUTLINED,
    name: 'One word',
    sizeRatio: 1.6,
    isUppercase: true,
    maxLineCount: 1,
    maxWordsPerLine: 1,
    outlineEm: 0.1,
    shadowEm: 0.07,
  },
  label: {
    ...OUTLINED,
    name: 'Label',
    sizeRatio: 0.86,
    wordGapEm: 0.26,
    linePaddingEm: 0.18,
    outlineEm: 0,
    marker: 'underline',
    plate: {color: 'light', opacity: 1, isPerLine: true},
    colors: {upcoming: 'dark', active: 'deep', spoken: 'dark'},
  },
};
