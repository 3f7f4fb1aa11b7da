// A token is one measured caption word. It shows from `startFrame` to `endFrame`, and is
// spoken from `spokenFrame`.
import {convertMsToFrames, getEndFrame, hasFrames} from '../frames';
import {mapSourceFrame} from '../timeMapping';
import {measureWords, wrapWords} from './text';

const PHRASE_PAUSE_MS = 350;
const PHRASE_END_PATTERN = /[.,!?;:…—]["'”’)]*$/;
// A longer word is broken, because shrinking its page further would make it hard to read.
const MAX_WORD_OVERFLOW = 1.8;

/** A correction can hold several words, which then share the spoken time equally. */
const createTokens = (span, {font, style, wrapping}) => {
  const {text, startMs, endMs, cutEndMs, pause} = span.word;
  const mapTime = timeMs => mapSourceFrame(span, convertMsToFrames(timeMs));
  const endFrame = pause ? mapTime(cutEndMs) : getEndFrame(span);
  const words = measureWords(
    style.isUppercase ? text.toUpperCase() : text,
    font,
    wrapping.maxWidthEm * MAX_WORD_OVERFLOW,
  );
  const getSpokenFrame = index =>
    mapTime(startMs + ((endMs - startMs) * index) / words.length);
  return words.map(({runs, widthEm}, index) => ({
    runs,
    widthEm,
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

/**
 * Returns the pages of one sentence, each as its list of tokens. Deleted words take part in
 * choosing the breaks and are dropped afterwards, so that a deletion changes only its own page.
 */
export const paginateCaptions = (spans, format) => {
  const {maxLineCount} = format.style;
  const pages = [];
  let phrase = [];
  spans.forEach((span, index) => {
    phrase.push(...createTokens(span, format));
    if (isPhraseEnd(span.word, spans[index + 1]?.word)) {
      const lines = wrapWords(phrase, format.wrapping);
      while (lines.length > 0) {
        pages.push(
          []
            .concat(...lines.splice(0, maxLineCount))
            .filter(token => token.isKept),
        );
      }
      phrase = [];
    }
  });
  return pages.filter(
    page =>
      page.length > 0 && page[0].startFrame < page[page.length - 1].endFrame,
  );
};
