// A token is one measured caption word. It shows from `startFrame` to `endFrame`, and is
// spoken from `spokenFrame`.
import {convertMsToFrames, getEndFrame} from '../frames';
import {mapSourceFrame} from '../timeMapping';
import {getLineWidthEm, measureWords, wrapGreedily} from './text';

const PHRASE_PAUSE_MS = 350;
const SHORT_PAUSE_MS = 150;
const PHRASE_END_PATTERN = /[.,!?;:…—]["'”’)]*$/;
// These lead into the next word, so a page that ends on one reads as cut off.
const LINKING_WORD_PATTERN =
  /^(an?|the|to|of|and|or|but|for|with|at|from|in|my|our|your|i|we)$/i;
// A longer word is broken, because shrinking its page further would make it hard to read.
const MAX_WORD_OVERFLOW = 1.8;
// Relative to the cost of a page, which runs from 1 when empty to 2 when full.
const BREAK_COSTS = {
  afterLinkingWord: 0.8,
  beforeLinkingWord: -0.2,
  atShortPause: -0.2,
};
const LONE_WORD_COST = 0.3;

const getBreakCost = (word, nextWord) => {
  if (LINKING_WORD_PATTERN.test(word.text)) {
    return BREAK_COSTS.afterLinkingWord;
  }
  if (nextWord && LINKING_WORD_PATTERN.test(nextWord.text)) {
    return BREAK_COSTS.beforeLinkingWord;
  }
  return nextWord && nextWord.startMs - word.endMs >= SHORT_PAUSE_MS
    ? BREAK_COSTS.atShortPause
    : 0;
};

/** A correction can hold several words, which then share the spoken time equally. */
const createTokens = (span, nextWord, {font, isUppercase, wrapping}) => {
  const {text, startMs, endMs, cutEndMs, pause} = span.word;
  const mapTime = timeMs => mapSourceFrame(span, convertMsToFrames(timeMs));
  const endFrame = pause ? mapTime(cutEndMs) : getEndFrame(span);
  const words = measureWords(
    isUppercase ? text.toUpperCase() : text,
    font,
    wrapping.maxWidthEm * MAX_WORD_OVERFLOW,
  );
  const getSpokenFrame = index =>
    mapTime(startMs + ((endMs - startMs) * index) / words.length);
  return words.map(({runs, widthEm}, index) => ({
    runs,
    widthEm,
    breakCost:
      index === words.length - 1 ? getBreakCost(span.word, nextWord) : 0,
    isKept: !span.word.isDeleted,
    startFrame: index === 0 ? span.startFrame : getSpokenFrame(index),
    spokenFrame: getSpokenFrame(index),
    endFrame: index === words.length - 1 ? endFrame : getSpokenFrame(index + 1),
  }));
};

const isPhraseEnd = (word, nextWord) =>
  !nextWord ||
  nextWord.startMs - word.endMs >= PHRASE_PAUSE_MS ||
  PHRASE_END_PATTERN.test(word.text);

/** Squaring the fill makes even pages cheaper than a full page and a remainder. */
const getPageCost = (page, {style, wrapping}) => {
  const fillRatio =
    getLineWidthEm(page, wrapping.gapEm) /
    (style.maxLineCount * wrapping.maxWidthEm);
  return (
    1 +
    fillRatio ** 2 +
    page[page.length - 1].breakCost +
    (page.length === 1 ? LONE_WORD_COST : 0)
  );
};

const getFullestPage = (tokens, startIndex, {style, wrapping}) =>
  wrapGreedily(
    tokens.slice(
      startIndex,
      startIndex + style.maxLineCount * style.maxWordsPerLine,
    ),
    wrapping.maxWidthEm,
    wrapping,
  )
    .slice(0, style.maxLineCount)
    .flat();

/** Returns the pages with the lowest total cost, by dynamic programming from the last token. */
const paginatePhrase = (tokens, format) => {
  // At each index: the best first page of the tokens from there on, and the cost of them all.
  const choices = Array(tokens.length + 1).fill({cost: 0});
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    choices[index] = getFullestPage(tokens, index, format)
      .map((_, lastOffset) => tokens.slice(index, index + lastOffset + 1))
      .map(page => ({
        page,
        cost: getPageCost(page, format) + choices[index + page.length].cost,
      }))
      .reduce((best, choice) => (choice.cost < best.cost ? choice : best));
  }
  const pages = [];
  for (
    let index = 0;
    index < tokens.length;
    index += choices[index].page.length
  ) {
    pages.push(choices[index].page);
  }
  return pages;
};

/**
 * Returns the pages of one sentence, each as its list of tokens. Deleted words take part in
 * choosing the breaks and are dropped afterwards, so that a deletion changes only its own page.
 */
export const paginateCaptions = (spans, format) => {
  const pages = [];
  let phrase = [];
  spans.forEach((span, index) => {
    const nextWord = spans[index + 1]?.word;
    phrase.push(...createTokens(span, nextWord, format));
    if (isPhraseEnd(span.word, nextWord)) {
      pages.push(...paginatePhrase(phrase, format));
      phrase = [];
    }
  });
  return pages
    .map(page => page.filter(token => token.isKept))
    .filter(
      page =>
        page.length > 0 && page[0].startFrame < page[page.length - 1].endFrame,
    );
};
