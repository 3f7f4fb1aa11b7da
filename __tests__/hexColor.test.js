import {parseHexColor} from '../tools/hexColor';

test.each([
  ['#f4b23e', '#F4B23E'],
  [' F4B23E\n', '#F4B23E'],
  ['#0af', '#00AAFF'],
])('%j is read as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test.each(['', 'orange', '#12345', '#F4B23E80'])('%j is rejected', text => {
  expect(parseHexColor(text)).toBeNull();
});
