import {composeEdit} from '../../tools/timeline/composition';
import {createDefaultEdit} from '../../tools/timeline/edit';
import {convertFramesToMs} from '../../tools/timeline/frames';
import {getVisibleGraphics} from '../../tools/timeline/graphics/elements';
import {createMemoizer} from '../../tools/timeline/memo';
import {setWordsDeleted} from '../../tools/timeline/wordOperations';

const WORD_MS = 400;
const SPEECH_MARGIN_MS = 40;

export const WORD_FRAME_COUNT = 12;

export const BRAND = {
  name: 'Rye & Co',
  colors: ['#F2B33D', '#24423A'],
  headingFont: 'Montserrat',
  bodyFont: 'Roboto',
  logo: {assetId: 'logo', width: 512, height: 512, hasAlpha: true},
};

export const createAsset = (id, overrides) => ({
  id,
  kind: 'video',
  role: 'main',
  isUsable: true,
  isKept: true,
  isArchived: false,
  width: 1080,
  height: 1920,
  durationMs: 60_000,
  hasAlpha: false,
  shotIndex: null,
  look: null,
  ...overrides,
});

/**
 * Each sentence is its text, or {text, pauseBeforeMs, ...word fields}. A word lasts
 * WORD_FRAME_COUNT frames, and its id is `<assetId>:<index>`.
 */
export const createWords = (assetId, sentences) => {
  const words = [];
  let timeMs = 0;
  sentences.forEach((sentence, sentenceIndex) => {
    const {
      text,
      pauseBeforeMs = 0,
      ...fields
    } = typeof sentence === 'string' ? {text: sentence} : sentence;
    timeMs += pauseBeforeMs;
    for (const wordText of text.split(' ')) {
      words.push({
        id: `${assetId}:${words.length}`,
        assetId,
        text: wordText,
        startMs: timeMs + SPEECH_MARGIN_MS,
        endMs: timeMs + WORD_MS - SPEECH_MARGIN_MS,
        cutStartMs: timeMs,
        cutEndMs: timeMs + WORD_MS,
        cutReason: null,
        isFiller: wordText === 'um',
        isUncertain: false,
        sentenceId: `${assetId}:sentence-${sentenceIndex}`,
        attemptGroupId: null,
        scriptLineIndex: sentenceIndex,
        ...fields,
      });
      timeMs += WORD_MS;
    }
  });
  return words;
};

/** Returns the inputs of `composeEdit`, by default for one take that speaks `sentences`. */
export const createInputs = ({
  sentences = ['We bake every morning.', 'Come and taste it.'],
  words = createWords('take', sentences),
  assets = [createAsset('take')],
  shoot,
  brand,
} = {}) => ({
  transcript: {
    assetIds: assets
      .filter(asset => asset.role === 'main')
      .map(asset => asset.id),
    words,
  },
  edit: createDefaultEdit(),
  assets,
  shoot: {isRecap: false, shotList: [], ...shoot},
  brand: {...BRAND, ...brand},
});

/** Each operation takes the latest composition and returns an Edit. Returns the final composition. */
export const applyOperations = (inputs, ...operations) => {
  const memoize = createMemoizer();
  return operations.reduce(
    (composition, operation) =>
      composeEdit({...inputs, edit: operation(composition)}, memoize),
    composeEdit(inputs, memoize),
  );
};

export const deleteWords =
  (...wordIds) =>
  composition =>
    setWordsDeleted(composition, wordIds, true);

/** Returns each range as [startFrame, endFrame]. */
export const listRanges = ranges =>
  ranges.map(range => [range.startFrame, range.startFrame + range.frameCount]);

const isShadow = element =>
  element.outlineWidth > 0 && element.color === element.outlineColor;

/** Leaves out the shadows, which repeat each caption word. */
export const listElementsAt = ({timeline}, frame) =>
  getVisibleGraphics(timeline.graphics, frame)
    .flatMap(graphic => graphic.elements)
    .filter(element => !isShadow(element));

export const getTextAt = (composition, frame) =>
  listElementsAt(composition, frame)
    .flatMap(element => element.text ?? [])
    .join(' ');

/** Returns each clip as [sourceStartFrame, sourceEndFrame]. */
export const listSourceRanges = ({timeline}) =>
  timeline.clips.map(clip => [
    clip.sourceStartFrame,
    clip.sourceStartFrame + clip.frameCount,
  ]);

/** Returns the sound that `clip` plays as [startMs, endMs] in its source. */
export const getAudioRange = clip => [
  Math.round(convertFramesToMs(clip.sourceStartFrame)) +
    (clip.audioStartOffsetMs ?? 0),
  Math.round(convertFramesToMs(clip.sourceStartFrame + clip.frameCount)) +
    (clip.audioEndOffsetMs ?? 0),
];
