import {getZoomTransform} from '../../tools/playback/zoomTransform';
import {addBroll} from '../../tools/timeline/broll';
import {composeEdit} from '../../tools/timeline/composition';
import {
  moveSentence,
  setWordsDeleted,
} from '../../tools/timeline/wordOperations';
import {
  addAutoZooms,
  addZoom,
  getAutoZoomDisabledReason,
  getZoomDisabledReason,
  updateZoom,
} from '../../tools/timeline/zooms';
import {
  applyOperations,
  createAsset,
  createInputs,
  createWords,
  deleteWords,
  listRanges,
} from '../support/timelineFixtures';

const addZoomAt = (startFrame, frameCount, id = 'zoom') => [
  composition => addZoom(composition, {id, startFrame}),
  composition => updateZoom(composition, id, {frameCount}),
];

const composeWithBroll = height =>
  applyOperations(
    createInputs({
      assets: [
        createAsset('take', {height}),
        createAsset('shot', {role: 'broll', durationMs: 1000}),
      ],
    }),
    composition =>
      addBroll(composition, {id: 'broll', assetId: 'shot', startFrame: 30}),
  );

test.each([
  [29, null],
  [30, 'B-roll covers this moment'],
  [59, 'B-roll covers this moment'],
  [60, null],
])(
  'with b-roll on frames 30 to 60, the reason at frame %i is %p',
  (frame, expected) => {
    expect(getZoomDisabledReason(composeWithBroll(1920), frame)).toBe(expected);
  },
);

test.each([
  [1745, 'Footage too small to zoom'],
  [1746, null],
])('for footage %i pixels high, the reason is %p', (height, expected) => {
  expect(getZoomDisabledReason(composeWithBroll(height), 0)).toBe(expected);
});

test('the b-roll reason wins when both apply', () => {
  expect(getZoomDisabledReason(composeWithBroll(720), 30)).toBe(
    'B-roll covers this moment',
  );
});

test('a zoom stays with its words when an earlier word is cut', () => {
  const {zooms} = applyOperations(
    createInputs(),
    ...addZoomAt(48, 24),
    deleteWords('take:0'),
  );

  expect(listRanges(zooms)).toEqual([[36, 60]]);
});

test('a zoom that starts in a cut word moves to the next kept frame', () => {
  const {zooms} = applyOperations(
    createInputs(),
    ...addZoomAt(18, 30),
    deleteWords('take:1'),
  );

  expect(listRanges(zooms)).toEqual([[12, 36]]);
});

test('a zoom disappears with its words and returns with them', () => {
  const inputs = createInputs();
  const cut = applyOperations(
    inputs,
    ...addZoomAt(12, 12),
    deleteWords('take:1'),
  );
  const restored = composeEdit({
    ...inputs,
    edit: setWordsDeleted(cut, ['take:1'], false),
  });

  expect(listRanges(cut.zooms)).toEqual([]);
  expect(listRanges(restored.zooms)).toEqual([[12, 24]]);
});

test('a zoom whose end moves before its start stops at the next cut', () => {
  const {zooms} = applyOperations(
    createInputs(),
    ...addZoomAt(36, 24),
    composition => moveSentence(composition, 'take:sentence-0', 1),
  );

  expect(listRanges(zooms)).toEqual([[84, 96]]);
});

test('a zoom stays with its line when a new take replaces the line', () => {
  const line = {text: 'We bake every morning.', attemptGroupId: 'line'};
  const {edit} = applyOperations(
    createInputs({sentences: [line]}),
    ...addZoomAt(12, 24),
  );
  const inputs = createInputs({
    assets: [createAsset('take'), createAsset('second')],
    words: [
      ...createWords('take', [{...line, cutReason: 'retake'}]),
      ...createWords('second', [line]),
    ],
  });

  expect(listRanges(composeEdit({...inputs, edit}).zooms)).toEqual([[12, 36]]);
});

test('a moved zoom stops at its neighbour and keeps its length', () => {
  const {zooms} = applyOperations(
    createInputs(),
    ...addZoomAt(60, 20, 'later'),
    ...addZoomAt(0, 20),
    composition => updateZoom(composition, 'zoom', {startFrame: 55}),
  );

  expect(listRanges(zooms)).toEqual([
    [40, 60],
    [60, 80],
  ]);
});

test('a zoom added on the last frame gets the minimum length', () => {
  const {zooms} = applyOperations(createInputs(), composition =>
    addZoom(composition, {id: 'zoom', startFrame: 95}),
  );

  expect(listRanges(zooms)).toEqual([[86, 96]]);
});

test('the scale is limited to 3', () => {
  const {zooms} = applyOperations(
    createInputs(),
    ...addZoomAt(0, 30),
    composition => updateZoom(composition, 'zoom', {scale: 9}),
  );

  expect(zooms[0].scale).toBe(3);
});

test('a zoom eases in from 1 to its scale', () => {
  const {timeline} = applyOperations(createInputs(), ...addZoomAt(0, 30));

  expect(
    [0, 3, 9, 30].map(frame => getZoomTransform(timeline.zooms, frame).scale),
  ).toEqual([1, expect.closeTo(1.078), 1.3, 1]);
});

test('automatic zooms cover every other clip, however often they are added', () => {
  const {zooms} = applyOperations(
    createInputs(),
    deleteWords('take:1', 'take:3', 'take:5'),
    addAutoZooms,
    addAutoZooms,
  );

  expect(listRanges(zooms)).toEqual([
    [12, 24],
    [36, 60],
  ]);
});

test('an automatic zoom anchored one frame inside its clip covers the clip', () => {
  const zoom = {
    id: 'auto-0',
    scale: 1.15,
    isAuto: true,
    firstAnchor: {assetId: 'take', sourceFrame: 25},
    lastAnchor: {assetId: 'take', sourceFrame: 34},
  };

  const {zooms} = applyOperations(
    createInputs(),
    deleteWords('take:1', 'take:3'),
    ({edit}) => ({...edit, zooms: [zoom]}),
  );

  expect(listRanges(zooms)).toEqual([[12, 24]]);
});

test('automatic zooms are disabled without a jump cut', () => {
  expect(getAutoZoomDisabledReason(composeEdit(createInputs()))).toBe(
    'No jump cuts to hide',
  );
});
