/** Sizes are points on a frame 360 pt wide. */
export const CAPTION_SIZE_PT = {min: 16, max: 36, default: 24};
export const CAPTION_CENTER_Y = {min: 480, max: 1380, default: 1320};

/** Joined-up faces, which are never set in capitals. */
export const SCRIPT_FONT_FACES = ['Pacifico_400Regular'];

/** Narrow and joined-up faces look smaller than others of the same size. */
export const FONT_SIZE_RATIOS = {
  Oswald_500Medium: 1.12,
  Oswald_700Bold: 1.12,
  Pacifico_400Regular: 1.12,
};

const OUTLINED = {
  font: 'heading',
  sizeRatio: 1.12,
  isUppercase: false,
  maxLineCount: 2,
  maxWordsPerLine: 4,
  wordGapEm: 0.28,
  linePaddingEm: 0.11,
  outlineEm: 0.09,
  shadowEm: 0.05,
  // How far a word swells on each side as it is spoken.
  popEm: 0,
  // The palette key of a pill behind the spoken word, or null.
  pill: null,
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
    linePaddingEm: 0.14,
    outlineEm: 0.075,
    popEm: 0.1,
    pill: 'lightAccent',
    colors: {upcoming: 'light', active: 'onLightAccent', spoken: 'light'},
  },
  karaoke: {
    ...OUTLINED,
    name: 'Karaoke',
    colors: {upcoming: 'resting', active: 'bright', spoken: 'bright'},
  },
  outline: {
    ...OUTLINED,
    name: 'Bold outline',
    sizeRatio: 1.2,
    isUppercase: true,
    maxWordsPerLine: 3,
    wordGapEm: 0.32,
    linePaddingEm: 0.08,
    outlineEm: 0.12,
    shadowEm: 0.08,
    popEm: 0.16,
  },
  boxed: {
    ...OUTLINED,
    name: 'Boxed',
    font: 'body',
    sizeRatio: 0.88,
    maxWordsPerLine: 5,
    wordGapEm: 0.26,
    linePaddingEm: 0.14,
    outlineEm: 0,
    shadowEm: 0,
    plate: {color: 'dark', opacity: 0.92, isPerLine: false},
  },
  oneWord: {
    ...OUTLINED,
    name: 'One word',
    sizeRatio: 1.8,
    isUppercase: true,
    maxLineCount: 1,
    maxWordsPerLine: 1,
    shadowEm: 0.07,
    popEm: 0.24,
  },
  label: {
    ...OUTLINED,
    name: 'Label',
    sizeRatio: 0.92,
    wordGapEm: 0.34,
    linePaddingEm: 0.14,
    outlineEm: 0,
    shadowEm: 0,
    pill: 'darkAccent',
    plate: {color: 'light', opacity: 1, isPerLine: true},
    colors: {upcoming: 'dark', active: 'onDarkAccent', spoken: 'dark'},
  },
};
