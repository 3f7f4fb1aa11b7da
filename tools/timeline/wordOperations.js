import {normalizeText, truncateText} from './graphics/text';
import {groupAttempts} from './sentences';

export const MAX_CORRECTION_LENGTH = 120;

const overrideWords = (edit, wordIds, override) => {
  const words = {...edit.words};
  for (const wordId of wordIds) {
    words[wordId] = {...words[wordId], ...override};
  }
  return {...edit, words};
};

const getIds = words => words.map(word => word.id);

/** Lists the words of every attempt at the line that holds `wordId`. */
const listLineWords = (sentences, wordId) =>
  groupAttempts(sentences)
    .find(attempts =>
      attempts.some(({words}) => words.some(word => word.id === wordId)),
    )
    .flatMap(attempt => attempt.words);

const deleteWords = (edit, wordIds) =>
  overrideWords(edit, wordIds, {isDeleted: true});

/** `autoKeptWordId` names the attempt that the auto-cut keeps now, so that a newer one can be detected. */
const restoreWords = ({edit, sentences}, wordIds) => {
  const autoKeptWord = listLineWords(sentences, wordIds[0]).find(
    word => word.cutReason === null,
  );
  return overrideWords(edit, wordIds, {
    isDeleted: false,
    autoKeptWordId: autoKeptWord?.id ?? null,
  });
};

/** Cuts or restores words of one sentence. */
export const setWordsDeleted = (composition, wordIds, isDeleted) =>
  isDeleted
    ? deleteWords(composition.edit, wordIds)
    : restoreWords(composition, wordIds);

/** Cuts or restores the pause that follows the word. */
export const setPauseDeleted = (edit, wordId, isDeleted) =>
  overrideWords(edit, [wordId], {isPauseDeleted: isDeleted});

/** Changes the caption and not the audio. An empty `text` leaves the word uncaptioned. */
export const correctWord = (edit, wordId, text) =>
  overrideWords(edit, [wordId], {
    text: normalizeText(truncateText(text, MAX_CORRECTION_LENGTH)),
  });

export const shouldCheckWord = word => word.isUncertain && !word.isDeleted;

export const listKeptFillers = composition =>
  composition.words.filter(word => word.isFiller && !word.isDeleted);

export const removeFillers = composition =>
  deleteWords(composition.edit, getIds(listKeptFillers(composition)));

/** Plays this attempt at its line instead of the others. */
export const selectAttempt = ({edit, sentences}, sentenceId) => {
  const {words} = sentences.find(sentence => sentence.id === sentenceId);
  const lineWordIds = getIds(listLineWords(sentences, words[0].id));
  return restoreWords(
    {edit: deleteWords(edit, lineWordIds), sentences},
    getIds(words),
  );
};

/** `direction` is -1 for earlier or 1 for later. At either end, the Edit is returned unchanged. */
export const moveSentence = ({edit, sentences}, sentenceId, direction) => {
  const groups = groupAttempts(sentences);
  const index = groups.findIndex(group =>
    group.some(sentence => sentence.id === sentenceId),
  );
  if (!groups[index + direction]) {
    return edit;
  }
  const [movedGroup] = groups.splice(index, 1);
  groups.splice(index + direction, 0, movedGroup);
  return {
    ...edit,
    sentenceOrder: groups.flat().map(sentence => sentence.words[0].id),
  };
};

export const canMoveSentence = (composition, sentenceId, direction) =>
  moveSentence(composition, sentenceId, direction) !== composition.edit;

/** Counts the automatic cuts that the owner has not restored. */
export const summarizeAutoCut = ({sentences, words}) => {
  const isAutoCut = word => word.isDeleted && word.cutReason !== null;
  const pauses = words
    .map(word => word.pause)
    .filter(pause => pause?.isDeleted);
  const durationsMs = [
    ...words.filter(isAutoCut).map(word => word.cutEndMs - word.cutStartMs),
    ...pauses.map(pause => pause.durationMs),
  ];
  return {
    removedMs: durationsMs.reduce((sum, durationMs) => sum + durationMs, 0),
    retakeCount: sentences.filter(sentence => sentence.words.some(isAutoCut))
      .length,
    pauseCount: pauses.length,
  };
};
