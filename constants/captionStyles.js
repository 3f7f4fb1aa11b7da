/** Sizes are points on a frame 360 pt wide. */
export const CAPTION_SIZE_PT = {min: 16, max: 36, default: 24};
export const CAPTION_CENTER_Y = {min: 480, max: 1380, default: 1290};

/** Joined-up faces, which are never set in capitals. */
export const SCRIPT_FONT_FACES = ['Pacifico_400Regular'];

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
  // A pill in the brand colour behind the spoken word.
  hasPill: false,
  // Drawn behind the text: {color, opacity, isPerLine} or null.
  plate: null,
  // Palette keys for a word before, while and after it is spoken.
  colors: {upcoming: 'resting', active: 'bright', spoken: 'resting'},
};

export const CAPTION_STYLES = {
  pill: {
    ...OUTLINED,
    name: 'Highlight',
    wordGapEm: 0.37,
    outlineEm: 0.08,
    hasPill: true,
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
    wordGapEm: 0.33,
    outlineEm: 0,
    hasPill: true,
    plate: {color: 'light', opacity: 1, isPerLine: true},
    colors: {upcoming: 'dark', active: 'onAccent', spoken: 'dark'},
  },
};
