// The picture is cut at the frame boundary nearest to a word's cut bound. Where that boundary
// lies in speech, an audio offset moves the cut of the sound to the cut bound itself.
import {convertFramesToMs, convertMsToFrames} from './frames';

/** Returns undefined if `frame` starts in the pause between the words. Either may be null. */
const getAudioOffset = (cutMs, frame, wordBefore, wordAfter) => {
  const frameMs = convertFramesToMs(frame);
  const isInSpeech =
    frameMs <= (wordBefore?.endMs ?? -Infinity) ||
    frameMs >= (wordAfter?.startMs ?? Infinity);
  return isInSpeech ? cutMs - Math.round(frameMs) : undefined;
};

/** Returns where a clip that ends with `word` is cut: after its pause, if that is restored. */
export const getCutOutMs = word =>
  word.cutEndMs + (word.pause?.isDeleted === false ? word.pause.durationMs : 0);

export const getAudioStartOffset = (word, sourceStartFrame) =>
  getAudioOffset(word.cutStartMs, sourceStartFrame, word.sourcePrevious, word);

export const getAudioEndOffset = word => {
  const cutMs = getCutOutMs(word);
  return getAudioOffset(cutMs, convertMsToFrames(cutMs), word, word.sourceNext);
};

/**
 * Returns the source start frame of the first kept word. Its sound cannot start before the video,
 * so it takes a frame from `precedingWord` instead, if that deleted word was spoken just before it.
 */
export const getOpeningFrame = (word, precedingWord) => {
  const frame = convertMsToFrames(word.cutStartMs);
  const shouldStartEarlier =
    precedingWord?.sourceNext?.id === word.id &&
    getAudioStartOffset(word, frame) < 0;
  return shouldStartEarlier ? frame - 1 : frame;
};
