// A token is one measured caption word. It shows from `startFrame` to `endFrame`, and is
// spoken from `spokenFrame`.
import {convertMsToFrames, getEndFrame, hasFrames} from '../frames';
import {mapSourceFrame} from '../timeMapping';
import {measureWords, wrapWords} from './text';

const PHRASE_PAUSE_MS = 350;
const PHRASE_END_PATTERN = /[.,!?;:…—]["'”’)]*$/;
// These lead into the next word, so a page that ends on one reads as cut off.
const LINKING_WORD_PATTERN =
  /^(an?|the|to|of|and|or|but|for|with|at|my|our|your|i|we)$/i;
// A longer word is broken, because shrinking its page further would make it hard to read.
const MAX_WORD_OVERFLOW = 1.8;

/** A correction can hold several words, which then share the spoken time equally. */
const createTokens = (span, {font, isUppercase, wrapping}) => {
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
    isLinkingWord: LINKING_WORD_PATTERN.test(text),
    isKept: hasFrames(span),
    startFrame: index === 0 ? span.startFrame : getSpokenFrame(index),
    spokenFrame: getSpokenFrame(index),
    endFrame: index === words.length - 1 ? endFrame : getSpokenFrame(index + 1),
  }));
};

const isPhraseEnd = (word, nextWord) =>
  !nextWord ||
  nextWord.startMs - word.endMs >= PHRASE_PAUSE_MS ||
  PHRASE_END_PATTERN.test(word.text);

const paginatePhrase = (tokens, format) => {
  const lines = wrapWords(tokens, format.wrapping);
  if (lines.length <= format.style.maxLineCount) {
    return [tokens];
  }
  const page = lines.slice(0, format.style.maxLineCount).flat();
  while (page.length > 2 && page[page.length - 1].isLinkingWord) {
    page.pop();
  }
  return [page, ...paginatePhrase(tokens.slice(page.length), format)];
};

/**
 * Returns the pages of one sentence, each as its list of tokens. Deleted words take part in
 * choosing the breaks and are dropped afterwards, so that a deletion changes only its own page.
 */
export const paginateCaptions = (spans, format) => {
  const pages = [];
  let phrase = [];
  spans.forEach((span, index) => {
    phrase.push(...createTokens(span, format));
    if (isPhraseEnd(span.word, spans[index + 1]?.word)) {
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
