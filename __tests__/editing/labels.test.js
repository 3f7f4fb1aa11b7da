import {getVideoFileName} from '../../tools/editing/labels';

test.each([
  ['Three-day sourdough', 'Three-day sourdough.mp4'],
  ['../50% off: rye/wheat #1?', '50 off rye wheat 1.mp4'],
  ['Crème brûlée', 'Crème brûlée.mp4'],
  ['🥖🥖', 'Video.mp4'],
])('the title %s gives the file name %s', (title, expectedFileName) => {
  expect(getVideoFileName(title)).toBe(expectedFileName);
});
