// A span is the footage of one word, or of one whole asset without speech:
// {asset, word, sourceStartFrame, startFrame, frameCount}. A deleted word's span has no frames.
import {convertMsToFrames, getAssetFrameCount, hasFrames} from './frames';
import {getFraming} from './framing';

const isContinuous = (word, nextWord) =>
  Boolean(word && nextWord) &&
  word.sourceNext?.id === nextWord.id &&
  !word.isDeleted &&
  !nextWord.isDeleted &&
  !word.pause?.isDeleted;

// At a cut, rounding to a frame must not reach into the neighbouring word's speech.
const getCutInFrame = word =>
  Math.max(
    convertMsToFrames(word.cutStartMs),
    convertMsToFrames(word.sourcePrevious?.endMs ?? 0, Math.ceil),
  );

const getCutOutFrame = word => {
  const keptPauseMs =
    word.pause?.isDeleted === false ? word.pause.durationMs : 0;
  return Math.min(
    convertMsToFrames(word.cutEndMs + keptPauseMs),
    convertMsToFrames(word.sourceNext?.startMs ?? Infinity, Math.floor),
  );
};

const createSpan = (asset, word, sourceStartFrame, sourceEndFrame) => ({
  asset,
  word,
  sourceStartFrame,
  startFrame: 0,
  frameCount: word?.isDeleted
    ? 0
    : Math.max(
        0,
        Math.min(sourceEndFrame, getAssetFrameCount(asset)) - sourceStartFrame,
      ),
});

const createWordSpans = (words, assetsById) =>
  words.map((word, index) =>
    createSpan(
      assetsById.get(word.assetId),
      word,
      isContinuous(words[index - 1], word)
        ? convertMsToFrames(word.cutStartMs)
        : getCutInFrame(word),
      isContinuous(word, words[index + 1])
        ? convertMsToFrames(word.sourceNext.cutStartMs)
        : getCutOutFrame(word),
    ),
  );

/** Footage without speech plays whole, after all footage that precedes it in the shoot. */
const createSpans = (words, mainAssets) => {
  const assetsById = new Map(mainAssets.map(asset => [asset.id, asset]));
  const spans = createWordSpans(words, assetsById);
  let insertIndex = 0;
  for (const asset of mainAssets) {
    const lastIndex = spans.findLastIndex(span => span.asset === asset);
    if (lastIndex === -1) {
      spans.splice(insertIndex, 0, createSpan(asset, null, 0, Infinity));
      insertIndex += 1;
    } else {
      insertIndex = Math.max(insertIndex, lastIndex + 1);
    }
  }
  return spans;
};

const joinSpans = (spans, edit) => {
  const clips = [];
  for (const span of spans.filter(hasFrames)) {
    const {asset, sourceStartFrame, startFrame, frameCount} = span;
    const clip = clips[clips.length - 1];
    if (
      clip?.asset === asset &&
      clip.sourceStartFrame + clip.frameCount === sourceStartFrame
    ) {
      clip.frameCount += frameCount;
    } else {
      const framing = getFraming(edit, asset);
      clips.push({asset, sourceStartFrame, startFrame, frameCount, framing});
    }
  }
  return clips;
};

/** Maps each asset id to its spans in source order. */
const indexSpans = (spans, mainAssets) => {
  const spansByAssetId = new Map(mainAssets.map(asset => [asset.id, []]));
  spans.forEach(span => spansByAssetId.get(span.asset.id).push(span));
  spansByAssetId.forEach(assetSpans =>
    assetSpans.sort(
      (first, second) => first.sourceStartFrame - second.sourceStartFrame,
    ),
  );
  return spansByAssetId;
};

/** Lays the kept footage end to end. `words` are in play order. */
export const buildMainTrack = (words, mainAssets, edit) => {
  const spans = createSpans(words, mainAssets);
  let mainFrameCount = 0;
  for (const span of spans) {
    span.startFrame = mainFrameCount;
    mainFrameCount += span.frameCount;
  }
  return {
    spans,
    spansByAssetId: indexSpans(spans, mainAssets),
    clips: joinSpans(spans, edit),
    mainFrameCount,
  };
};
