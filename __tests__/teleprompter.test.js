import {getScrollRate, moveScrollOffset} from '../tools/recording/teleprompter';

test.each([
  ['smallest', 31, 24],
  ['largest', 56, 47],
])(
  '140 words at 140 wpm take 60 s in the %s text size',
  (_size, lineHeight, lineCount) => {
    const textHeight = lineHeight * lineCount;

    const rate = getScrollRate({
      paceWpm: 140,
      wordCount: 140,
      textHeight,
      lineHeight,
    });

    expect(textHeight / rate).toBeCloseTo(60);
  },
);

test('a script without words does not scroll', () => {
  expect(
    getScrollRate({paceWpm: 140, wordCount: 0, textHeight: 30, lineHeight: 30}),
  ).toBe(0);
});

test('the offset stops at the first line', () => {
  expect(moveScrollOffset(10, -50, 300)).toBe(0);
});

test('the offset stops after the last line', () => {
  expect(moveScrollOffset(290, 50, 300)).toBe(300);
});
