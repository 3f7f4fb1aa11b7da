import {createRange, getEndFrame, hasOverlap} from '../frames';
import {groupConsecutive} from '../sentences';
import {createFormat, drawPage} from './captionDrawing';
import {paginateCaptions} from './captionPages';

const MIN_AREA_HEIGHT = 190;

/** Returns the part of `area` on the same side of `textCard` as `centerY`, if a page fits there. */
const getAreaBesideCard = (area, textCard, centerY) => {
  const above = {top: area.top, bottom: textCard.top};
  const below = {top: textCard.bottom, bottom: area.bottom};
  const [near, far] =
    centerY < (textCard.top + textCard.bottom) / 2
      ? [above, below]
      : [below, above];
  return near.bottom - near.top >=
    Math.min(MIN_AREA_HEIGHT, far.bottom - far.top)
    ? near
    : far;
};

/** Returns one graphic for each caption page. Pages keep clear of the text card while it shows. */
export const buildCaptions = ({
  spans,
  captions,
  kit,
  freeArea,
  textCard,
  memoize,
}) => {
  const format = createFormat(captions, kit);
  const isDuringCard = range =>
    textCard !== null && hasOverlap(textCard, range);

  const drawSentence = sentenceSpans =>
    paginateCaptions(sentenceSpans, format).map(tokens => {
      const range = createRange(
        tokens[0].startFrame,
        tokens[tokens.length - 1].endFrame,
      );
      const area = isDuringCard(range)
        ? getAreaBesideCard(freeArea, textCard, captions.centerY)
        : freeArea;
      return {
        offsetFrames: range.startFrame - sentenceSpans[0].startFrame,
        frameCount: range.frameCount,
        elements: drawPage(
          {tokens, range, centerY: captions.centerY, area},
          format,
        ),
      };
    });

  const wordSpans = spans.filter(span => span.word);
  return groupConsecutive(wordSpans, span => span.word.sentenceId).flatMap(
    sentenceSpans => {
      const {word, startFrame, sourceStartFrame} = sentenceSpans[0];
      const range = createRange(
        startFrame,
        getEndFrame(sentenceSpans[sentenceSpans.length - 1]),
      );
      const dependencies = [
        captions,
        kit,
        freeArea.top,
        freeArea.bottom,
        isDuringCard(range) && textCard,
        sourceStartFrame,
        range.frameCount,
        ...sentenceSpans.map(span => span.word),
      ];
      return memoize(word, dependencies, () => drawSentence(sentenceSpans)).map(
        ({offsetFrames, frameCount, elements}) => ({
          startFrame: startFrame + offsetFrames,
          frameCount,
          elements,
        }),
      );
    },
  );
};
