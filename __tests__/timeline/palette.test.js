import {createPalette} from '../../tools/timeline/graphics/palette';

test('a vivid brand colour highlights words unchanged, even when it is not the first', () => {
  expect(createPalette(['#24423A', '#F2B33D']).bright).toBe('#F2B33D');
});

test('a pastel is deepened until it stands out among white words', () => {
  expect(createPalette(['#FFD6E0']).bright).toBe('#FF9BB3');
});

test('a navy pill is brightened on footage and kept on a white plate', () => {
  const {lightAccent, darkAccent, bright} = createPalette(['#14284B']);

  expect([lightAccent, darkAccent]).toEqual([bright, '#14284B']);
});

test('a white brand gets a dark pill on a white plate', () => {
  const {darkAccent, dark} = createPalette(['#FFFFFF']);

  expect(darkAccent).toBe(dark);
});

test('a black brand highlights in white and dims the other words', () => {
  const {bright, resting, light} = createPalette(['#000000']);

  expect(bright).toBe(light);
  expect(resting).not.toBe(light);
});
