import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useMemo, useState} from 'react';
import {Modal} from 'react-native';

import {EditorContext} from '../../components/Editor/EditorContext';
import WordsTab from '../../components/Editor/WordsTab';
import Word from '../../components/Editor/WordsTab/Word';
import {usePreviewPlayback} from '../../components/Preview/usePreviewPlayback';
import {useComposition} from '../../tools/timeline/useComposition';
import {
  createAsset,
  createInputs,
  WORD_FRAME_COUNT,
} from '../support/timelineFixtures';

// Jest has no layout, so the list is 400 points high and each row 80.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 400}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 400}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 80}),
}));
jest.mock('../../components/Editor/WordsTab/Word', () => {
  const actual = jest.requireActual('../../components/Editor/WordsTab/Word');
  return {...actual, __esModule: true, default: jest.fn(actual.default)};
});

let editor;
let latestComposition;

const TestEditor = ({inputs}) => {
  const [edit, setEdit] = useState(inputs.edit);
  const composition = useComposition({...inputs, edit});
  latestComposition = composition;
  const playback = usePreviewPlayback(composition.timeline);
  editor = useMemo(
    () => ({
      playback,
      applyChange: operation => setEdit(operation(latestComposition)),
    }),
    [playback],
  );
  return (
    <EditorContext value={editor}>
      <WordsTab shoot={{assets: inputs.assets}} composition={composition} />
    </EditorContext>
  );
};

const renderWords = sentences => {
  const assets = [createAsset('take', {durationMs: 1_200_000})];
  render(<TestEditor inputs={createInputs({sentences, assets})} />, {
    wrapper: NavigationContainer,
  });
  return act(() => jest.runOnlyPendingTimersAsync());
};

/** Renders 300 sentences of 10 words. A word's text is `<sentenceIndex>-<wordIndex>`. */
const renderLongTranscript = () =>
  renderWords(
    Array.from({length: 300}, (_sentence, sentenceIndex) =>
      Array.from(
        {length: 10},
        (_word, wordIndex) => `${sentenceIndex}-${wordIndex}`,
      ).join(' '),
    ),
  );

const listRenderedSentenceIds = () => [
  ...new Set(Word.mock.calls.map(([{word}]) => word.sentenceId)),
];

const pressButton = label =>
  fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a transcript of 3,000 words', () => {
  beforeEach(async () => {
    Word.mockClear();
    await renderLongTranscript();
  });

  test('renders only the sentences near the screen', () => {
    expect(listRenderedSentenceIds().length).toBeLessThan(20);
  });

  test('renders one sentence again when a word is cut', () => {
    act(() => editor.playback.seek(20 * WORD_FRAME_COUNT));
    Word.mockClear();

    pressButton('2-4');

    expect(listRenderedSentenceIds()).toEqual(['take:sentence-2']);
  });

  test('renders nothing again while the playhead stays in one word', () => {
    Word.mockClear();

    act(() => editor.playback.seek(WORD_FRAME_COUNT - 1));

    expect(Word).not.toHaveBeenCalled();
  });
});

test('a second tap restores a cut word', async () => {
  await renderWords(['We bake daily.']);
  pressButton('bake');

  pressButton('bake, cut');

  expect(screen.queryByLabelText('bake, cut')).toBeNull();
});

test('one tap cuts every filler', async () => {
  await renderWords(['We um bake um daily.']);

  pressButton('Cut 2 fillers');

  expect(screen.getAllByLabelText('um, cut')).toHaveLength(2);
});

test('a removed pause can be restored', async () => {
  await renderWords(['We bake.', {text: 'Come in.', pauseBeforeMs: 2000}]);

  pressButton('Pause of 2.0 s, cut');

  expect(screen.getByLabelText('Pause of 2.0 s, kept')).toBeOnTheScreen();
});

test('a whole sentence can be cut', async () => {
  await renderWords(['We bake.', 'Come in today.']);
  pressButton('Options for “We bake.”');

  pressButton('Cut sentence');

  expect(screen.getAllByLabelText(/, cut$/)).toHaveLength(2);
});

test('a sentence can be moved down', async () => {
  await renderWords(['First.', 'Second.']);
  pressButton('Options for “First.”');

  pressButton('Move down');

  expect(latestComposition.words.map(word => word.text)).toEqual([
    'Second.',
    'First.',
  ]);
});

test('choosing an earlier attempt cuts the later one', async () => {
  await renderWords([
    {text: 'Earlier', attemptGroupId: 'line', cutReason: 'retake'},
    {text: 'Later', attemptGroupId: 'line'},
  ]);
  pressButton('Retake');

  pressButton('Use this attempt instead');

  expect(screen.getByLabelText(/, cut$/)).toHaveTextContent('Later');
});

test('Check next confirms an uncertain word and opens the next one', async () => {
  await renderWords([{text: 'Rye boule', isUncertain: true}]);
  pressButton('Check 2 words');

  pressButton('Check next');

  expect(screen.getByLabelText('Caption text')).toHaveDisplayValue('boule');
  expect(screen.getByText('Check 1 word')).toBeOnTheScreen();
});

test('closing the correction sheet keeps the typed text', async () => {
  await renderWords(['We bake daily.']);
  fireEvent(screen.getByLabelText('bake'), 'longPress');
  fireEvent.changeText(screen.getByLabelText('Caption text'), 'make');

  pressButton('Close');

  expect(screen.getByLabelText('make')).toBeOnTheScreen();
});

test('a word is a full touch target high', async () => {
  await renderWords(['We bake daily.']);

  expect(screen.getByLabelText('bake')).toHaveStyle({minHeight: 44});
});

test("the correction sheet replaces the menu's Modal, as iOS requires", async () => {
  await renderWords(['We bake.']);
  pressButton('Options for “We bake.”');

  pressButton('Correct a word');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByLabelText('Caption text')).toBeOnTheScreen();
});

test("a sentence's menu closes when the sentence leaves the transcript", async () => {
  await renderWords(['We bake.', 'Come in.']);
  pressButton('Options for “Come in.”');

  screen.rerender(
    <TestEditor inputs={createInputs({sentences: ['We bake.']})} />,
  );

  expect(screen.queryByText('Play from here')).toBeNull();
});
