// A span is the footage of one word, or of one whole asset without speech:
// {asset, word, sourceStartFrame, startFrame, frameCount}. A deleted word's span has no frames.
import {
  getAudioEndOffset,
  getAudioStartOffset,
  getCutOutMs,
  getOpeningFrame,
} from './cutPoints';
import {
  convertMsToFrames,
  getAssetFrameCount,
  getEndFrame,
  hasFrames,
} from './frames';
import {getFraming} from './framing';

const isContinuous = (word, nextWord) =>
  Boolean(word && nextWord) &&
  word.sourceNext?.id === nextWord.id &&
  !word.isDeleted &&
  !nextWord.isDeleted &&
  !word.pause?.isDeleted;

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

const createWordSpans = (words, assetsById) => {
  const firstKeptIndex = words.findIndex(word => !word.isDeleted);
  return words.map((word, index) =>
    createSpan(
      assetsById.get(word.assetId),
      word,
      index === firstKeptIndex
        ? getOpeningFrame(word, words[index - 1])
        : convertMsToFrames(word.cutStartMs),
      convertMsToFrames(
        isContinuous(word, words[index + 1])
          ? word.sourceNext.cutStartMs
          : getCutOutMs(word),
      ),
    ),
  );
};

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

/** A deleted word that is shorter than a frame may cut only the sound, which still ends the clip. */
const isSameClip = (span, nextSpan) =>
  span.asset === nextSpan.asset &&
  span.sourceStartFrame + span.frameCount === nextSpan.sourceStartFrame &&
  span.word.sourceNext?.id === nextSpan.word.id;

const createClip = (firstSpan, lastSpan, edit) => {
  const {asset, word, sourceStartFrame, startFrame} = firstSpan;
  return {
    asset,
    sourceStartFrame,
    startFrame,
    frameCount: getEndFrame(lastSpan) - startFrame,
    framing: getFraming(edit, asset),
    audioStartOffsetMs: word
      ? getAudioStartOffset(word, sourceStartFrame)
      : undefined,
    audioEndOffsetMs: word ? getAudioEndOffset(lastSpan.word) : undefined,
  };
};

const joinSpans = (spans, edit) => {
  const keptSpans = spans.filter(span => !span.word?.isDeleted);
  const clips = [];
  let firstSpan = keptSpans[0];
  keptSpans.forEach((span, index) => {
    const nextSpan = keptSpans[index + 1];
    if (!nextSpan || !isSameClip(span, nextSpan)) {
      clips.push(createClip(firstSpan, span, edit));
      firstSpan = nextSpan;
    }
  });
  return clips.filter(hasFrames);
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
