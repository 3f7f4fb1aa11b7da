import {getRecordingLimits} from '../tools/recording/limits';

test('ample storage allows a take of just under 20 minutes', () => {
  expect(getRecordingLimits(64e9)).toMatchObject({
    maxDurationSeconds: 1195,
    isStorageLow: false,
  });
});

test('low storage shortens the take', () => {
  expect(getRecordingLimits(250e6)).toMatchObject({
    maxDurationSeconds: 120,
    isStorageLow: true,
  });
});

test('storage within the reserve counts as full', () => {
  expect(getRecordingLimits(50e6).isStorageFull).toBe(true);
});
