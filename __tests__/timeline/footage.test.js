import {FULL_FRAME} from '../../constants/video';
import {
  addBroll,
  removeBroll,
  trimBrollStart,
  updateBroll,
} from '../../tools/timeline/broll';
import {composeEdit} from '../../tools/timeline/composition';
import {setCoverFrame, updateFraming} from '../../tools/timeline/edit';
import {selectAttempt} from '../../tools/timeline/wordOperations';
import {
  applyOperations,
  createAsset,
  createInputs,
  deleteWords,
  listRanges,
} from '../support/timelineFixtures';

const HORIZONTAL = {width: 1920, height: 1080};
const TAKE = createAsset('take');
const SHOT = createAsset('shot', {
  ...HORIZONTAL,
  role: 'broll',
  durationMs: 2000,
});
const INPUTS = createInputs({assets: [TAKE, SHOT]});

const addShotAt =
  (startFrame, id = 'broll') =>
  composition =>
    addBroll(composition, {id, assetId: 'shot', startFrame});

const changeShot = changes => composition =>
  updateBroll(composition, 'broll', changes);

describe('planned b-roll', () => {
  const shoot = {
    shotList: [
      {kind: 'main'},
      {kind: 'broll', scriptLineIndex: 1},
      {kind: 'broll', scriptLineIndex: 1},
    ],
  };
  const inputs = createInputs({assets: [TAKE, {...SHOT, shotIndex: 1}], shoot});

  test('a shot covers its script line without any edit', () => {
    expect(listRanges(composeEdit(inputs).broll)).toEqual([[48, 96]]);
  });

  test('a shot that arrives after editing began is placed', () => {
    const {edit} = applyOperations(
      createInputs({shoot}),
      deleteWords('take:0'),
    );

    expect(listRanges(composeEdit({...inputs, edit}).broll)).toEqual([
      [36, 84],
    ]);
  });

  test('two shots share one line', () => {
    const assets = [...inputs.assets, {...SHOT, id: 'second', shotIndex: 2}];

    expect(listRanges(composeEdit({...inputs, assets}).broll)).toEqual([
      [48, 72],
      [72, 96],
    ]);
  });

  test('a moved shot is not placed a second time', () => {
    const {broll} = applyOperations(inputs, composition =>
      updateBroll(composition, composition.broll[0].id, {startFrame: 0}),
    );

    expect(listRanges(broll)).toEqual([[0, 48]]);
  });

  test('a removed shot stays removed', () => {
    expect(
      applyOperations(inputs, ({edit, broll}) => removeBroll(edit, broll[0].id))
        .broll,
    ).toEqual([]);
  });
});

describe('placed b-roll', () => {
  test('it extends the video past the last word', () => {
    expect(applyOperations(INPUTS, addShotAt(90)).timeline.frameCount).toBe(
      150,
    );
  });

  test('it cannot start after the end of the video', () => {
    expect(listRanges(applyOperations(INPUTS, addShotAt(500)).broll)).toEqual([
      [96, 156],
    ]);
  });

  test('past the end, it follows the end when a word is cut', () => {
    expect(
      listRanges(
        applyOperations(INPUTS, addShotAt(96), deleteWords('take:3')).broll,
      ),
    ).toEqual([[84, 144]]);
  });

  test('it plays alone when every word is cut', () => {
    const wordIds = INPUTS.transcript.words.map(word => word.id);

    const composition = applyOperations(
      INPUTS,
      addShotAt(20),
      deleteWords(...wordIds),
    );

    expect(composition).toMatchObject({
      exportDisabledReason: null,
      timeline: {frameCount: 60, clips: []},
    });
  });

  test('it stays with its line when another attempt is selected', () => {
    const sentences = [
      {text: 'We bake.', attemptGroupId: 'line', cutReason: 'retake'},
      {text: 'We bake.', attemptGroupId: 'line'},
    ];

    const {broll} = applyOperations(
      createInputs({sentences, assets: [TAKE, SHOT]}),
      addShotAt(5),
      composition => selectAttempt(composition, 'take:sentence-0'),
    );

    expect(broll[0].startFrame).toBe(5);
  });

  test('it is no longer than its source', () => {
    expect(
      applyOperations(INPUTS, addShotAt(0), changeShot({frameCount: 61}))
        .broll[0].frameCount,
    ).toBe(60);
  });

  test('its source start leaves room for its length', () => {
    const {broll} = applyOperations(
      INPUTS,
      addShotAt(0),
      changeShot({frameCount: 40}),
      changeShot({sourceStartFrame: 21}),
    );

    expect(broll[0]).toMatchObject({sourceStartFrame: 20, frameCount: 40});
  });

  test('trimming its start leaves the other frames in position', () => {
    const {broll} = applyOperations(INPUTS, addShotAt(10), composition =>
      trimBrollStart(composition, 'broll', 25),
    );

    expect(broll[0]).toMatchObject({
      startFrame: 25,
      sourceStartFrame: 15,
      frameCount: 45,
    });
  });

  test('at the largest scale, a horizontal clip fills the frame, centred', () => {
    const {timeline} = applyOperations(
      INPUTS,
      addShotAt(0),
      changeShot({scale: 99}),
    );

    expect(timeline.broll[0].rect).toEqual({
      x: -1166,
      y: 0,
      width: 3414,
      height: 1920,
    });
  });

  test('at the smallest scale, it sits on the darkest brand colour', () => {
    const {timeline} = applyOperations(
      INPUTS,
      addShotAt(0),
      changeShot({scale: 1}),
    );

    expect(timeline.broll[0]).toMatchObject({
      rect: {x: 0, y: 656, width: 1080, height: 608},
      backgroundColor: '#24423A',
    });
  });

  test('it resumes in time after a later entry covers it', () => {
    const {timeline} = applyOperations(
      INPUTS,
      addShotAt(0, 'under'),
      addShotAt(20),
      changeShot({frameCount: 10}),
    );

    expect(listRanges(timeline.broll)).toEqual([
      [0, 20],
      [20, 30],
      [30, 60],
    ]);
    expect(timeline.broll[2].sourceStartFrame).toBe(30);
  });

  test('a transparent photo has no background', () => {
    const assets = [TAKE, {...SHOT, kind: 'photo', hasAlpha: true}];

    expect(
      applyOperations(createInputs({assets}), addShotAt(0)).timeline.broll[0]
        .backgroundColor,
    ).toBeNull();
  });
});

describe('main footage', () => {
  const listAssetIds = inputs =>
    composeEdit(inputs).timeline.clips.map(clip => clip.assetId);

  test('a vertical take fills the frame', () => {
    expect(composeEdit(INPUTS).timeline.clips[0].rect).toEqual(FULL_FRAME);
  });

  test('position 1 shows the right edge of a horizontal take', () => {
    const inputs = createInputs({assets: [createAsset('take', HORIZONTAL)]});

    const {rect} = applyOperations(inputs, ({edit}) =>
      updateFraming(edit, 'take', {position: 1}),
    ).timeline.clips[0];

    expect(rect.x + rect.width).toBe(1080);
  });

  test('the background skips a black brand colour', () => {
    const inputs = createInputs({brand: {colors: ['#000000', '#AA3322']}});

    expect(composeEdit(inputs).timeline.backgroundColor).toBe('#AA3322');
  });

  test('footage without speech plays in shoot order', () => {
    const assets = [createAsset('intro'), TAKE, createAsset('outro')];

    expect(listAssetIds(createInputs({assets}))).toEqual([
      'intro',
      'take',
      'outro',
    ]);
  });

  test('a take that the transcript does not list yet is left out', () => {
    expect(
      listAssetIds({...INPUTS, assets: [TAKE, createAsset('new')]}),
    ).toEqual(['take']);
  });

  test('a recap shows its photos in order for 3 s each', () => {
    const assets = ['second', 'first'].map(id =>
      createAsset(id, {kind: 'photo', role: 'broll'}),
    );

    const {timeline} = composeEdit({
      ...createInputs({assets, shoot: {isRecap: true}}),
      transcript: null,
    });

    expect(timeline.clips).toMatchObject([
      {assetId: 'second', frameCount: 90},
      {assetId: 'first', frameCount: 90},
    ]);
  });

  test.each([
    [600_000, null],
    [600_034, expect.stringContaining('longer than 10 minutes')],
  ])('%i ms of footage gives the export reason %p', (durationMs, expected) => {
    const inputs = createInputs({
      words: [],
      assets: [createAsset('take', {durationMs})],
    });

    expect(composeEdit(inputs).exportDisabledReason).toEqual(expected);
  });

  test('the cover frame stays on its picture when an earlier word is cut', () => {
    expect(
      applyOperations(
        INPUTS,
        composition => setCoverFrame(composition, 50),
        deleteWords('take:0'),
      ).coverFrame,
    ).toBe(38);
  });
});
