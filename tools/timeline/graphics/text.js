// Measures and wraps text. Lengths are in ems, so they hold for any font size.

const METRIC_UNITS_PER_EM = 100;
// A character that the font lacks is drawn in a system font, which is rarely wider than this.
const FALLBACK_ADVANCE = METRIC_UNITS_PER_EM;
const EMOJI_WIDTH_EM = 1.2;
const WRAP_STEP_EM = 0.5;
const ASCII_PATTERN = /^[ -~]*$/;
// Soft hyphens, zero-width spaces and direction marks, which come with pasted text.
const INVISIBLE_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;
const EMOJI_PATTERN =
  /(\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3|(?![©®™](?!\uFE0F))\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*)/u;

/** Composes accents, and turns line breaks, control characters and lone surrogates into single spaces. */
export const normalizeText = text =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();

export const truncateText = (text, maxLength) =>
  Array.from(text).slice(0, maxLength).join('');

const getAdvance = (font, codePoint) => {
  for (const {firstCodePoint, advances} of font.ranges) {
    if (codePoint < firstCodePoint + advances.length) {
      return advances[codePoint - firstCodePoint] || FALLBACK_ADVANCE;
    }
  }
  return FALLBACK_ADVANCE;
};

const createTextRun = (text, font) => {
  let advance = 0;
  for (const character of text) {
    advance += getAdvance(font, character.codePointAt(0));
  }
  return {text, isEmoji: false, widthEm: advance / METRIC_UNITS_PER_EM};
};

// Splitting on a capturing pattern puts the matches at the odd indexes.
const splitRuns = (text, font) =>
  text
    .split(EMOJI_PATTERN)
    .map((part, index) =>
      index % 2 === 1
        ? {text: part, isEmoji: true, widthEm: EMOJI_WIDTH_EM}
        : createTextRun(part, font),
    )
    .filter(run => run.text);

export const getLineWidthEm = (items, gapEm) =>
  items.reduce((sum, item) => sum + item.widthEm + gapEm, -gapEm);

/** Returns `text` with its width and its runs, each of which is plain text or one emoji. */
export const measureText = (text, font) => {
  const runs = ASCII_PATTERN.test(text)
    ? [createTextRun(text, font)]
    : splitRuns(text, font);
  return {text, runs, widthEm: getLineWidthEm(runs, 0)};
};

/** Returns the height of a line's letters, and the baseline that makes them look centred in it. */
export const getLineMetrics = font => {
  const heightEm = (font.ascent + font.descent) / METRIC_UNITS_PER_EM;
  const capCenteredBaselineEm =
    (heightEm + font.capHeight / METRIC_UNITS_PER_EM) / 2;
  return {
    heightEm,
    baselineEm: (capCenteredBaselineEm + font.ascent / METRIC_UNITS_PER_EM) / 2,
  };
};

const breakWord = (word, font, maxWidthEm) => {
  const targetWidthEm = word.widthEm / Math.ceil(word.widthEm / maxWidthEm);
  const pieces = [''];
  for (const character of word.runs.flatMap(run =>
    run.isEmoji ? [run.text] : Array.from(run.text),
  )) {
    if (measureText(pieces[pieces.length - 1], font).widthEm >= targetWidthEm) {
      pieces.push('');
    }
    pieces[pieces.length - 1] += character;
  }
  return pieces.map(piece => measureText(piece, font));
};

/** Splits `text` into measured words. A word wider than `maxWidthEm` is broken into even pieces. */
export const measureWords = (text, font, maxWidthEm) => {
  const words = [];
  for (const wordText of text.split(' ')) {
    const word = measureText(wordText, font);
    if (word.widthEm > maxWidthEm) {
      words.push(...breakWord(word, font, maxWidthEm));
    } else if (wordText) {
      words.push(word);
    }
  }
  return words;
};

export const wrapGreedily = (
  words,
  maxWidthEm,
  {gapEm, maxWordsPerLine = Infinity},
) => {
  const lines = [];
  let line = null;
  let widthEm = 0;
  for (const word of words) {
    widthEm += gapEm + word.widthEm;
    if (line && widthEm <= maxWidthEm && line.length < maxWordsPerLine) {
      line.push(word);
    } else {
      line = [word];
      lines.push(line);
      widthEm = word.widthEm;
    }
  }
  return lines;
};

/** Wraps `words` into the fewest lines, and makes those lines as even as it can. */
export const wrapWords = (words, options) => {
  const lines = wrapGreedily(words, options.maxWidthEm, options);
  const lineCount = lines.length;
  const meanWidthEm = getLineWidthEm(words, options.gapEm) / lineCount;
  for (
    let widthEm = meanWidthEm;
    lineCount > 1 && widthEm < options.maxWidthEm;
    widthEm += WRAP_STEP_EM
  ) {
    const evenLines = wrapGreedily(words, widthEm, options);
    if (evenLines.length === lineCount) {
      return evenLines;
    }
  }
  return lines;
};
