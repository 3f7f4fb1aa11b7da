import {getCapacityError, getFileError} from '../../tools/uploads/limits';

const LARGEST_VIDEO = {
  kind: 'video',
  durationMs: 1_200_000,
  sizeBytes: 4 * 1024 ** 3,
  width: 4320,
  height: 8192,
};
const LARGEST_PHOTO = {
  kind: 'photo',
  sizeBytes: 100 * 1024 ** 2,
  width: 21_000,
  height: 10_000,
};

test.each([LARGEST_VIDEO, LARGEST_PHOTO])(
  'a $kind at every limit is accepted',
  file => {
    expect(getFileError(file)).toBeNull();
  },
);

test.each([
  ['20 minutes', LARGEST_VIDEO, 'durationMs'],
  ['4 GB', LARGEST_VIDEO, 'sizeBytes'],
  ['8K', LARGEST_VIDEO, 'height'],
  ['100 MB', LARGEST_PHOTO, 'sizeBytes'],
  ['210 megapixels', LARGEST_PHOTO, 'width'],
])('a file just over %s is rejected with that limit', (limit, file, field) => {
  expect(getFileError({...file, [field]: file[field] + 1})).toContain(limit);
});

describe('a shoot with 60 minutes of main footage', () => {
  const assets = Array(3).fill({role: 'main', durationMs: 1_200_000});

  test('rejects more main footage', () => {
    expect(
      getCapacityError([...assets, {role: 'main', durationMs: 1}]),
    ).toContain('60 minutes');
  });

  test('accepts b-roll', () => {
    expect(
      getCapacityError([...assets, {role: 'broll', durationMs: 1}]),
    ).toBeNull();
  });
});
