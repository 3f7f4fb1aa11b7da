// A shorter gap between two kept words is played.
const MIN_PAUSE_MS = 80;

/** Groups consecutive `items` for which `getKey` returns the same value. */
export const groupConsecutive = (items, getKey) => {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && getKey(item) === getKey(items[index - 1])) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
};

const compareSourceTimes = (first, second) => {
  if (first.assetId === second.assetId) {
    return first.startMs - second.startMs;
  }
  return first.assetId < second.assetId ? -1 : 1;
};

/** Maps each transcript word to the words spoken just before and after it in its asset. */
const findSourceNeighbors = transcriptWords => {
  const neighbors = new Map();
  [...transcriptWords]
    .sort(compareSourceTimes)
    .forEach((word, index, words) => {
      const getNeighbor = offset =>
        words[index + offset]?.assetId === word.assetId
          ? words[index + offset]
          : null;
      neighbors.set(word, {previous: getNeighbor(-1), next: getNeighbor(1)});
    });
  return neighbors;
};

const deriveWord = (word, {previous, next}, override) => {
  const isDeleted = override?.isDeleted ?? word.cutReason !== null;
  const gapMs = next ? next.cutStartMs - word.cutEndMs : 0;
  return {
    id: word.id,
    assetId: word.assetId,
    sentenceId: word.sentenceId,
    text: override?.text ?? word.text,
    originalText: word.text,
    startMs: word.startMs,
    endMs: word.endMs,
    cutStartMs: word.cutStartMs,
    cutEndMs: word.cutEndMs,
    cutReason: word.cutReason,
    isFiller: word.isFiller,
    isUncertain: word.isUncertain && override?.text === undefined,
    scriptLineIndex: word.scriptLineIndex,
    isDeleted,
    pause:
      isDeleted || gapMs < MIN_PAUSE_MS
        ? null
        : {durationMs: gapMs, isDeleted: override?.isPauseDeleted ?? true},
    sourcePrevious: previous,
    sourceNext: next,
  };
};

/** Attempts at one line form a group and move together. Any other sentence is a group of one. */
export const groupAttempts = sentences =>
  groupConsecutive(sentences, sentence => sentence.attemptGroupId ?? sentence);

/** A group that `sentenceOrder` does not name, such as a new take's, follows its default predecessor. */
const sortSentences = (sentences, sentenceOrder) => {
  const ranks = new Map(sentenceOrder.map((wordId, rank) => [wordId, rank]));
  let rank = -1;
  return groupAttempts(sentences)
    .map(group => {
      const rankedWord = group
        .flatMap(sentence => sentence.words)
        .find(word => ranks.has(word.id));
      rank = rankedWord ? ranks.get(rankedWord.id) : rank;
      return {group, rank};
    })
    .sort((first, second) => first.rank - second.rank)
    .flatMap(({group}) => group);
};

const deriveSentence = (transcriptWords, overrides, neighbors, memoize) => {
  const words = transcriptWords.map((word, index) =>
    memoize(word, [neighbors, overrides[index]], () =>
      deriveWord(word, neighbors.get(word), overrides[index]),
    ),
  );
  const {sentenceId, attemptGroupId, cutReason} = transcriptWords[0];
  return {
    id: sentenceId,
    attemptGroupId,
    cutReason: words.every(word => word.cutReason) ? cutReason : null,
    isDeleted: words.every(word => word.isDeleted),
    words,
  };
};

/** A restored word follows the auto-cut again once a newer attempt has replaced its line. */
const expireOverride = (override, autoCutWordIds) =>
  override?.isDeleted === false && autoCutWordIds.has(override.autoKeptWordId)
    ? {...override, isDeleted: undefined}
    : override;

const indexTranscript = transcriptWords => ({
  wordGroups: groupConsecutive(transcriptWords, word => word.sentenceId),
  neighbors: findSourceNeighbors(transcriptWords),
  autoCutWordIds: new Set(
    transcriptWords.filter(word => word.cutReason).map(word => word.id),
  ),
});

/** Applies the Edit's overrides to the transcript, and returns the sentences of `mainAssets` in play order. */
export const deriveSentences = (
  {transcriptWords, mainAssets, edit},
  memoize,
) => {
  const {wordGroups, neighbors, autoCutWordIds} = memoize(
    transcriptWords,
    [],
    () => indexTranscript(transcriptWords),
  );
  const mainAssetIds = new Set(mainAssets.map(asset => asset.id));
  const sentences = wordGroups
    .filter(words => mainAssetIds.has(words[0].assetId))
    .map(words => {
      const overrides = words.map(word =>
        expireOverride(edit.words[word.id], autoCutWordIds),
      );
      return memoize(words, overrides, () =>
        deriveSentence(words, overrides, neighbors, memoize),
      );
    });
  return edit.sentenceOrder.length > 0
    ? sortSentences(sentences, edit.sentenceOrder)
    : sentences;
};
