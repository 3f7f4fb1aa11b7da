import {composeEdit} from '../../tools/timeline/composition';
import {findSpokenWordId, getWordFrame} from '../../tools/timeline/timeMapping';
import {
  canMoveSentence,
  correctWord,
  moveSentence,
  removeFillers,
  selectAttempt,
  setPauseDeleted,
  setWordsDeleted,
  summarizeAutoCut,
} from '../../tools/timeline/wordOperations';
import {
  applyOperations,
  createAsset,
  createInputs,
  createWords,
  deleteWords,
  getTextAt,
  listSourceRanges,
} from '../support/timelineFixtures';

const createInputsWithGap = pauseBeforeMs =>
  createInputs({sentences: ['Hello.', {text: 'Welcome.', pauseBeforeMs}]});

const restoreWord = wordId => composition =>
  setWordsDeleted(composition, [wordId], false);

const RETAKE_INPUTS = createInputs({
  sentences: [
    {text: 'We bake.', attemptGroupId: 'line', cutReason: 'retake'},
    {text: 'We bake.', attemptGroupId: 'line'},
    {text: 'Come in.', pauseBeforeMs: 1000},
  ],
});

test('continuous speech is one clip', () => {
  expect(listSourceRanges(composeEdit(createInputs()))).toEqual([[0, 96]]);
});

test('a deleted word leaves the audio', () => {
  const composition = applyOperations(createInputs(), deleteWords('take:2'));

  expect(listSourceRanges(composition)).toEqual([
    [0, 24],
    [36, 96],
  ]);
});

test('restoring a word gives back the original timeline', () => {
  const restored = applyOperations(
    createInputs(),
    deleteWords('take:2'),
    restoreWord('take:2'),
  );

  expect(restored.timeline).toEqual(composeEdit(createInputs()).timeline);
});

test('a gap of 79 ms is played', () => {
  expect(listSourceRanges(composeEdit(createInputsWithGap(79)))).toEqual([
    [0, 26],
  ]);
});

test('a gap of 80 ms is cut', () => {
  expect(listSourceRanges(composeEdit(createInputsWithGap(80)))).toEqual([
    [0, 12],
    [14, 26],
  ]);
});

test('the 80 ms merge does not bridge a deleted word', () => {
  const [first, short, last] = createWords('take', ['Take a seat']);
  const words = [
    first,
    {...short, cutStartMs: 400, startMs: 400, endMs: 450, cutEndMs: 450},
    {...last, cutStartMs: 450},
  ];

  const composition = applyOperations(
    createInputs({words}),
    deleteWords(short.id),
  );

  expect(listSourceRanges(composition)).toEqual([
    [0, 12],
    [14, 36],
  ]);
});

test('a clip ends with its asset', () => {
  const assets = [createAsset('take', {durationMs: 3180})];

  expect(listSourceRanges(composeEdit(createInputs({assets})))).toEqual([
    [0, 95],
  ]);
});

test('a restored pause plays', () => {
  const composition = applyOperations(createInputsWithGap(1000), ({edit}) =>
    setPauseDeleted(edit, 'take:0', false),
  );

  expect(listSourceRanges(composition)).toEqual([[0, 54]]);
});

test('a correction changes the caption and not the audio', () => {
  const composition = applyOperations(createInputs(), ({edit}) =>
    correctWord(edit, 'take:1', ' bake\n rye '),
  );

  expect(getTextAt(composition, 12)).toContain('We bake rye');
  expect(listSourceRanges(composition)).toEqual([[0, 96]]);
});

test('removing fillers cuts each of them', () => {
  const inputs = createInputs({sentences: ['um we um bake']});

  expect(listSourceRanges(applyOperations(inputs, removeFillers))).toEqual([
    [12, 24],
    [36, 48],
  ]);
});

test('selecting an earlier attempt cuts the later one', () => {
  const composition = applyOperations(RETAKE_INPUTS, current =>
    selectAttempt(current, 'take:sentence-0'),
  );

  expect(listSourceRanges(composition)).toEqual([
    [0, 24],
    [78, 102],
  ]);
});

test('the summary counts automatic cuts', () => {
  expect(summarizeAutoCut(composeEdit(RETAKE_INPUTS))).toEqual({
    removedMs: 1800,
    retakeCount: 1,
    pauseCount: 1,
  });
});

test('a sentence moves past all attempts at a line in one step', () => {
  const composition = applyOperations(RETAKE_INPUTS, current =>
    moveSentence(current, 'take:sentence-2', -1),
  );

  expect(listSourceRanges(composition)).toEqual([
    [78, 102],
    [24, 48],
  ]);
});

test('the first line cannot move earlier', () => {
  expect(
    canMoveSentence(composeEdit(RETAKE_INPUTS), 'take:sentence-1', -1),
  ).toBe(false);
});

test('a new take adds its words and keeps earlier changes', () => {
  const before = createInputs({sentences: ['One um.', 'Two.']});
  const {edit} = applyOperations(before, deleteWords('take:1'), current =>
    moveSentence(current, 'take:sentence-1', -1),
  );
  const after = createInputs({
    assets: [createAsset('take'), createAsset('second')],
    words: [...before.transcript.words, ...createWords('second', ['Three.'])],
  });

  const keptWords = composeEdit({...after, edit}).words.filter(
    word => !word.isDeleted,
  );

  expect(keptWords.map(word => word.text)).toEqual(['Two.', 'Three.', 'One']);
});

describe('a line that is recorded again plays once', () => {
  const line = {text: 'We bake.', attemptGroupId: 'line'};
  const retake = {...line, cutReason: 'retake'};
  const inputsBefore = createInputs({sentences: [retake, line]});
  const inputsAfter = createInputs({
    assets: [createAsset('take'), createAsset('second')],
    words: [
      ...createWords('take', [retake, retake]),
      ...createWords('second', [line]),
    ],
  });
  const listKeptWordIds = (...operations) => {
    const {edit} = applyOperations(inputsBefore, ...operations);
    return composeEdit({...inputsAfter, edit})
      .words.filter(word => !word.isDeleted)
      .map(word => word.id);
  };

  test('after one of its words was cut and restored', () => {
    expect(
      listKeptWordIds(deleteWords('take:3'), restoreWord('take:3')),
    ).toEqual(['second:0', 'second:1']);
  });

  test('after an earlier attempt was selected', () => {
    expect(
      listKeptWordIds(current => selectAttempt(current, 'take:sentence-0')),
    ).toEqual(['second:0', 'second:1']);
  });
});

test('the spoken word changes on the first frame of the next word', () => {
  const composition = applyOperations(createInputs(), deleteWords('take:1'));

  expect([11, 12].map(frame => findSpokenWordId(composition, frame))).toEqual([
    'take:0',
    'take:2',
  ]);
});

test('a deleted word maps to the frame after its cut', () => {
  const composition = applyOperations(
    createInputs(),
    deleteWords('take:0', 'take:2'),
  );

  expect(getWordFrame(composition, 'take:2')).toBe(12);
});

test('export is disabled when every word is cut', () => {
  const composition = applyOperations(
    createInputs({sentences: ['Hello']}),
    deleteWords('take:0'),
  );

  expect(composition).toMatchObject({
    timeline: null,
    exportDisabledReason: expect.stringContaining('Every word is cut'),
  });
});
