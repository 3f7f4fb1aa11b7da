import {fontFaces} from '../constants/theme';
import {
  advanceProgress,
  getLinesPerSecond,
  wrapScript,
} from '../tools/recording/teleprompter';

const wrapAtWidth = (script, maxWidthEm) =>
  wrapScript({script, fontFace: fontFaces.bold, maxWidthEm});

test.each([
  ['smallest', 15.5],
  ['largest', 8.5],
])('140 words at 140 wpm take 60 s in the %s text size', (_size, widthEm) => {
  const lineCount = wrapAtWidth('fresh sourdough '.repeat(70), widthEm).length;

  const rate = getLinesPerSecond({paceWpm: 140, wordCount: 140, lineCount});

  expect(lineCount / rate).toBeCloseTo(60);
});

test('a script without words does not scroll', () => {
  expect(getLinesPerSecond({paceWpm: 140, wordCount: 0, lineCount: 1})).toBe(0);
});

test('each script line starts a displayed line', () => {
  expect(wrapAtWidth('Hello.\nCome in.', 15)).toEqual(['Hello.', 'Come in.']);
});

test('a word wider than the screen is broken and loses no letter', () => {
  const word = 'www.the-neighbourhood-bakery.example.com';

  const lines = wrapAtWidth(word, 8.5);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join('')).toBe(word);
});

test('scrolling stops at the first line', () => {
  expect(advanceProgress(0.1, -5, 10)).toBe(0);
});

test('scrolling stops after the last line', () => {
  expect(advanceProgress(0.9, 5, 10)).toBe(1);
});
