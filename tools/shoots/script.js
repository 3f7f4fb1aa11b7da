// A pasted line above this length is split into sentences.
const MAX_LINE_LENGTH = 100;
// A longer sentence, as in dictated text without punctuation, is split evenly.
const MAX_SENTENCE_WORD_COUNT = 40;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Control characters, lone surrogates, soft hyphens, zero-width spaces and byte order marks.
const INVISIBLE_CHARACTER = /(?!\t)[\p{Cc}\p{Cs}\u00AD\u200B\u2060\uFEFF]/gu;
const BULLET = /^(?:[•◦▪▫‣⁃●○■□·\uF0B7\uF0A7]\s*|(?:[-–—*+>]|#{1,6})\s+)+/;
const LIST_NUMBER = /^\(?\d{1,3}[.)]\s+/;
const DIVIDER = /^[-–—*_=\s]*$/;
const MARKDOWN_BOLD = /\*\*(\S(?:[^*]*\S)?)\*\*/g;
const SENTENCE_END = /[.!?…]["'”’»)]*$/;
const SENTENCE_START = /^["'“‘«(¿¡$£€]*[\p{Lu}\p{N}]/u;
const ABBREVIATION =
  /^["'“‘(]*(?:(?:Mr|Mrs|Ms|Dr|Prof|St|Mt|No|vs|approx|[A-HJ-Z])\.|(?:[A-Za-z]\.){2,})$/;
const SPOKEN_CHARACTER = /[\p{L}\p{N}&]/u;

const wrapWords = words => {
  const lineCount = Math.ceil(words.length / MAX_SENTENCE_WORD_COUNT);
  const wordsPerLine = Math.ceil(words.length / lineCount);
  return Array.from({length: lineCount}, (_, index) =>
    words.slice(index * wordsPerLine, (index + 1) * wordsPerLine).join(' '),
  );
};

const splitSentences = paragraph => {
  const sentences = [];
  paragraph.split(' ').forEach((word, index, words) => {
    const previousWord = words[index - 1];
    const isSentenceStart =
      index === 0 ||
      (SENTENCE_END.test(previousWord) &&
        !ABBREVIATION.test(previousWord) &&
        SENTENCE_START.test(word));
    if (isSentenceStart) {
      sentences.push([]);
    }
    sentences.at(-1).push(word);
  });
  return sentences.flatMap(wrapWords);
};

/** Returns `text` on one line, without invisible characters or repeated spaces. */
export const normalizeLine = text =>
  text
    .split(LINE_BREAK)
    .join(' ')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** Splits text from another app into script lines, without its list markers. */
export const splitPastedScript = text =>
  text
    .split(LINE_BREAK)
    .map(line =>
      normalizeLine(line)
        .replace(MARKDOWN_BOLD, '$1')
        .replace(BULLET, '')
        .replace(LIST_NUMBER, ''),
    )
    .filter(line => !DIVIDER.test(line))
    .flatMap(line =>
      line.length > MAX_LINE_LENGTH ? splitSentences(line) : line,
    );

export const getScriptLines = script => (script ? script.split('\n') : []);

/** Counts spoken words. A dash or an emoji on its own is not one. */
export const countWords = text =>
  text.split(/\s+/).filter(word => SPOKEN_CHARACTER.test(word)).length;

export const getSpokenDurationMs = (wordCount, paceWpm) =>
  (wordCount / paceWpm) * 60_000;
