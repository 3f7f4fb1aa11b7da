import {createRange, getEndFrame, hasFrames} from '../timeline/frames';
import {groupConsecutive} from '../timeline/sentences';
import {getSentenceText} from './labels';

/** Lists the output range and the kept `text` of each sentence that plays. */
export const listSentenceRanges = spans =>
  groupConsecutive(
    spans.filter(span => span.word && hasFrames(span)),
    span => span.word.sentenceId,
  ).map(group => ({
    ...createRange(group[0].startFrame, getEndFrame(group.at(-1))),
    text: getSentenceText({words: group.map(span => span.word)}),
  }));
