import {countWords, splitPastedScript} from '../../tools/shoots/script';
import {applyScriptEdit} from '../../tools/shoots/scriptEdit';

describe('splitPastedScript', () => {
  test.each([
    ['Windows line ends', 'We bake.\r\nYou eat.\r\n'],
    ['blank lines', '\n\nWe bake.\n \t\n\nYou eat.'],
    ['paragraph separators', 'We bake.\u2029You eat.'],
    ['bullets', '• We bake.\n  - You eat.'],
    ["Word's bullets", '\uF0B7\tWe bake.\v\uF0B7\tYou eat.'],
    ['list numbers', '1. We bake.\n2) You eat.'],
    ['Markdown', '## We **bake**.\n---\n> You eat.'],
    [
      'invisible characters',
      '\uFEFFWe\u00A0 ba\u00ADke.\u200B\nYou eat.\0\uD83D',
    ],
  ])('removes %s', (form, text) => {
    expect(splitPastedScript(text)).toEqual(['We bake.', 'You eat.']);
  });

  test.each([
    '“It’s worth the wait,” she said.',
    '-5 degrees outside, and 4.50 a loaf',
    '#1 bakery in town 👩‍🍳',
    'Three days. One loaf.',
  ])('keeps the line: %s', line => {
    expect(splitPastedScript(line)).toEqual([line]);
  });

  test('splits a long paragraph at sentence ends only', () => {
    const sentences = [
      'Dr. J. Okafor comes in at 7 a.m. Monday to Friday.',
      'She asks, “Is the rye ready?”',
      'Loaves are $4.50 until 11!',
      '20 are left by noon.',
    ];

    expect(splitPastedScript(sentences.join(' '))).toEqual(sentences);
  });

  test('wraps dictated text that has no punctuation', () => {
    const text = Array(100).fill('bread').join(' ');

    const lines = splitPastedScript(text);

    expect(lines.map(countWords)).toEqual([34, 34, 32]);
  });
});

test('countWords ignores dashes and emoji', () => {
  expect(countWords('Rye & Rise — open at 7 🥖\nCome in')).toBe(8);
});

describe('applyScriptEdit', () => {
  const shoot = {
    script: 'Feed.\nMix.\nBake.',
    shotList: [{kind: 'broll', description: 'Mixing', scriptLineIndex: 1}],
  };

  test.each([
    ['a line is added above', 'Hello.\nFeed.\nMix.\nBake.', 2],
    ['a line is removed above', 'Mix.\nBake.', 0],
    ['its line is moved', 'Feed.\nBake.\nMix.', 2],
    ['its line is reworded', 'Hello.\nFeed.\nMix well.\nBake.', 2],
    ['the script is cut short', 'Feed.', 0],
    ['the script is cleared', '', null],
  ])('a shot follows its line when %s', (change, text, expectedIndex) => {
    const {shotList} = applyScriptEdit(shoot, text);

    expect(shotList[0].scriptLineIndex).toBe(expectedIndex);
  });

  test('an untouched long line is not split', () => {
    const script = 'This is a sentence. '.repeat(8).trim();

    expect(
      applyScriptEdit({script, shotList: []}, `${script}\nMore.`).script,
    ).toBe(`${script}\nMore.`);
  });
});
