import fc from 'fast-check';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {LOGO_POSITIONS, LOGO_SIZE_PX} from '../../constants/brandMark';
import {
  CAPTION_CENTER_Y,
  CAPTION_SIZE_PT,
  CAPTION_STYLES,
} from '../../constants/captionStyles';
import {TEXT_LAYOUTS} from '../../constants/textLayouts';
import {
  addBroll,
  removeBroll,
  trimBrollStart,
  updateBroll,
} from '../../tools/timeline/broll';
import {
  setTextLayout,
  setTextPosition,
  setTextSlot,
  updateCaptions,
  updateLogo,
} from '../../tools/timeline/edit';
import {
  correctWord,
  moveSentence,
  selectAttempt,
  setPauseDeleted,
  setWordsDeleted,
} from '../../tools/timeline/wordOperations';
import {addAutoZooms, addZoom, updateZoom} from '../../tools/timeline/zooms';
import {
  applyOperations,
  createAsset,
  createInputs,
} from '../support/timelineFixtures';

const createKeyArbitrary = object => fc.constantFrom(...Object.keys(object));

// Most words in fluent speech have no silence around them.
const silenceArbitrary = fc.oneof(fc.constant(0), fc.nat(120));

const wordTimingArbitrary = fc.record({
  gapMs: fc.oneof(
    {arbitrary: fc.constant(0), weight: 4},
    fc.nat(100),
    fc.nat(2000),
  ),
  leadMs: silenceArbitrary,
  speechMs: fc.integer({min: 60, max: 600}),
  tailMs: silenceArbitrary,
});

/** Each word's text is unique, so a caption can be traced to its word. Sentences pair up as attempts. */
const createTake = (timings, takeIndex) => {
  const assetId = `take${takeIndex}`;
  let timeMs = 0;
  const words = timings.map(({gapMs, leadMs, speechMs, tailMs}, index) => {
    const cutStartMs = timeMs + gapMs;
    const sentenceIndex = Math.floor(index / 4);
    timeMs = cutStartMs + leadMs + speechMs + tailMs;
    return {
      id: `${assetId}:${index}`,
      assetId,
      text: `T${takeIndex}W${index}`,
      cutStartMs,
      startMs: cutStartMs + leadMs,
      endMs: timeMs - tailMs,
      cutEndMs: timeMs,
      cutReason: sentenceIndex === 1 ? 'retake' : null,
      sentenceId: `${assetId}:sentence-${sentenceIndex}`,
      attemptGroupId: [1, 2].includes(sentenceIndex) ? assetId : null,
      scriptLineIndex: sentenceIndex,
    };
  });
  return {words, asset: createAsset(assetId, {durationMs: timeMs})};
};

const inputsArbitrary = fc
  .array(
    fc.array(wordTimingArbitrary, {minLength: 1, maxLength: 24, size: 'max'}),
    {minLength: 1, maxLength: 3},
  )
  .map(timingsByTake => {
    const takes = timingsByTake.map(createTake);
    return createInputs({
      words: takes.flatMap(take => take.words),
      assets: [
        ...takes.map(take => take.asset),
        createAsset('clip', {
          role: 'broll',
          width: 1280,
          height: 720,
          durationMs: 4100,
          shotIndex: 0,
        }),
        createAsset('photo', {role: 'broll', kind: 'photo'}),
        createAsset('sticker', {role: 'broll', kind: 'photo', hasAlpha: true}),
      ],
      shoot: {shotList: [{kind: 'broll', scriptLineIndex: 2}]},
    });
  });

/** Each entry names the composition's list that it picks an item from, and the operation on that item. */
const OPERATIONS = {
  toggleWord: [
    'words',
    (composition, word) =>
      setWordsDeleted(composition, [word.id], !word.isDeleted),
  ],
  toggleSentence: [
    'sentences',
    (composition, {words, isDeleted}) =>
      setWordsDeleted(
        composition,
        words.map(word => word.id),
        !isDeleted,
      ),
  ],
  restorePause: ['words', ({edit}, {id}) => setPauseDeleted(edit, id, false)],
  moveSentence: [
    'sentences',
    (composition, {id}, frame) =>
      moveSentence(composition, id, frame % 2 ? 1 : -1),
  ],
  selectAttempt: [
    'sentences',
    (composition, {id}) => selectAttempt(composition, id),
  ],
  addZoom: [
    'clips',
    (composition, _, startFrame) =>
      addZoom(composition, {id: `zoom-${startFrame}`, startFrame}),
  ],
  addAutoZooms: ['clips', composition => addAutoZooms(composition)],
  moveZoom: [
    'zooms',
    (composition, {id}, startFrame) =>
      updateZoom(composition, id, {startFrame}),
  ],
  trimZoom: [
    'zooms',
    (composition, {id}, frameCount) =>
      updateZoom(composition, id, {frameCount}),
  ],
  addBroll: [
    'brollAssets',
    (composition, {id}, startFrame) =>
      addBroll(composition, {
        id: `${id}-${startFrame}`,
        assetId: id,
        startFrame,
      }),
  ],
  moveBroll: [
    'broll',
    (composition, {id}, startFrame) =>
      updateBroll(composition, id, {startFrame}),
  ],
  trimBrollEnd: [
    'broll',
    (composition, {id}, frameCount) =>
      updateBroll(composition, id, {frameCount}),
  ],
  trimBrollStart: [
    'broll',
    (composition, {id}, startFrame) =>
      trimBrollStart(composition, id, startFrame),
  ],
  removeBroll: ['broll', ({edit}, {id}) => removeBroll(edit, id)],
};

const createOperation =
  ({name, itemIndex, frame}) =>
  composition => {
    const [listName, applyOperation] = OPERATIONS[name];
    const items = composition[listName];
    return items.length > 0
      ? applyOperation(composition, items[itemIndex % items.length], frame)
      : composition.edit;
  };

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constant('toggleWord'), {
    arbitrary: createKeyArbitrary(OPERATIONS),
    weight: 3,
  }),
  itemIndex: fc.nat(100),
  frame: fc.integer({min: -10, max: 500}),
});

/** A composition, with its `inputs`, after a random series of cuts, moves, zooms and b-roll changes. */
export const editedCompositionArbitrary = fc
  .tuple(inputsArbitrary, fc.array(stepArbitrary, {maxLength: 30, size: 'max'}))
  .map(([inputs, steps]) => ({
    inputs,
    ...applyOperations(inputs, ...steps.map(createOperation)),
  }))
  .filter(composition => composition.timeline !== null);

export const colorsArbitrary = fc.array(
  fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`),
  {maxLength: 5},
);

const textArbitrary = fc.oneof(
  fc.lorem({maxCount: 20}),
  fc.string({unit: 'binary', maxLength: 60, size: 'max'}),
  fc
    .tuple(
      fc.constantFrom('W', 'i', '. ', '🍞', 'a🍞', '麺', 'WWWWWWWW '),
      fc.nat(120),
    )
    .map(([unit, count]) => unit.repeat(count)),
);

const lengthArbitrary = fc.integer({min: 1, max: 4000});

const designArbitrary = fc.record({
  brand: fc.record({
    name: textArbitrary.map(text => `A${text}`.slice(0, 60)),
    colors: colorsArbitrary,
    headingFont: createKeyArbitrary(BRAND_FONTS),
    bodyFont: createKeyArbitrary(BRAND_FONTS),
    logo: fc.option(
      fc.record({
        assetId: fc.constant('logo'),
        width: lengthArbitrary,
        height: lengthArbitrary,
      }),
      {freq: 2},
    ),
  }),
  captions: fc.record({
    style: createKeyArbitrary(CAPTION_STYLES),
    sizePt: fc.integer(CAPTION_SIZE_PT),
    centerY: fc.integer(CAPTION_CENTER_Y),
  }),
  logo: fc.record({
    position: createKeyArbitrary(LOGO_POSITIONS),
    sizePx: fc.integer(LOGO_SIZE_PX),
  }),
  layout: createKeyArbitrary(TEXT_LAYOUTS),
  textPosition: fc.nat(10).map(tenths => tenths / 10),
  texts: fc.tuple(textArbitrary, textArbitrary, textArbitrary),
});

/** A composition with a random brand, caption style, logo placement, text card and correction. */
export const styledCompositionArbitrary = designArbitrary.map(
  ({brand, captions, logo, layout, textPosition, texts}) =>
    applyOperations(
      createInputs({brand, sentences: ['We bake every morning.']}),
      ({edit}) =>
        setTextLayout(updateLogo(updateCaptions(edit, captions), logo), layout),
      ({edit}) => setTextSlot(setTextSlot(edit, 0, texts[0]), 1, texts[1]),
      ({edit}) => setTextPosition(edit, textPosition),
      ({edit}) => correctWord(edit, 'take:1', texts[2]),
    ),
);
